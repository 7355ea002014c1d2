import type { GenerationJob } from "@/src/data/generationJob";

import { useRecords } from "../useRecords";

export const useGenerationJob = (mediaId: string): GenerationJob | undefined =>
  useRecords("generationJobs").find((job) => job.mediaId === mediaId);
