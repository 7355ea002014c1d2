import type { z } from "zod";

import { throwIfCancelled } from "@/src/domain/cancellation";
import {
  UnreadableMediaError,
  UnreadableStreamError,
} from "@/src/domain/media/mediaErrors";
import { isRemoteUri } from "@/src/domain/media/remoteUri";

import { buildInputArguments } from "./ffmpegArguments";
import type { FfmpegRunner } from "./ffmpegRunner";

type ReportRequest<Report> = {
  sourceUri: string;
  /** The ffprobe options that select the sections of the report. */
  options: string[];
  schema: z.ZodType<Report>;
};

/** Rejects with UnreadableMediaError or UnreadableStreamError when the output fails `schema`. */
export const readFfprobeReport = async <Report>(
  runner: FfmpegRunner,
  { sourceUri, options, schema }: ReportRequest<Report>,
  signal?: AbortSignal,
): Promise<Report> => {
  const json = await runner.runFfprobe(
    [
      "-v",
      "error",
      "-of",
      "json",
      ...options,
      ...buildInputArguments(sourceUri),
    ],
    signal,
  );
  throwIfCancelled(signal);
  try {
    return schema.parse(JSON.parse(json));
  } catch (cause) {
    throw isRemoteUri(sourceUri)
      ? new UnreadableStreamError({ cause })
      : new UnreadableMediaError({ cause });
  }
};
