import type { SpeechModel } from "@/src/data/speechModel";
import { UserFacingError } from "@/src/domain/errors";
import { isJobActive } from "@/src/domain/speech/jobState";

import type { AppContext } from "../appContext";

export const deleteSpeechModel = async (
  { database, services }: AppContext,
  model: SpeechModel,
): Promise<void> => {
  const isInUse = database
    .listRecords("generationJobs")
    .some((job) => job.model === model && isJobActive(job));
  if (isInUse) {
    throw new UserFacingError(
      "This model is generating subtitles. Wait for it to finish, or cancel it.",
    );
  }
  await services.speechModels.deleteModel(model);
};
