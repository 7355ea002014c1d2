import { z } from "zod";

import type { ChapterMarker } from "@/src/domain/media/chapters";

import type { FfmpegRunner } from "./ffmpegRunner";
import { readFfprobeReport } from "./readFfprobeReport";

const reportSchema = z.object({
  chapters: z.array(
    z.object({
      start_time: z.coerce.number(),
      tags: z.object({ title: z.string().optional() }).default({}),
    }),
  ),
});

export const readChaptersWithFfmpeg = async (
  runner: FfmpegRunner,
  sourceUri: string,
  signal?: AbortSignal,
): Promise<ChapterMarker[]> => {
  const { chapters } = await readFfprobeReport(
    runner,
    { sourceUri, options: ["-show_chapters"], schema: reportSchema },
    signal,
  );
  return chapters.map(({ start_time, tags }) => ({
    startMs: start_time * 1000,
    title: tags.title,
  }));
};
