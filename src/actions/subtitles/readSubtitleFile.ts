import { UserFacingError } from "@/src/domain/errors";
import {
  assertWithinLimit,
  MAX_SUBTITLE_BYTES,
} from "@/src/domain/subtitles/limits";
import { parseSubtitleFile } from "@/src/domain/subtitles/parseSubtitleFile";
import type { ImportedTrack } from "@/src/domain/subtitles/parseSubtitles";
import { parseSubtitleFileName } from "@/src/domain/subtitles/subtitleFileName";
import type { PickedFile } from "@/src/services/filePicker";

import type { AppContext } from "../appContext";

/** Returns the fields for `insertTrack`. `mediaDurationMs` is 0 when unknown. */
export const readSubtitleFile = async (
  { services }: AppContext,
  file: PickedFile,
  mediaDurationMs: number,
): Promise<ImportedTrack> => {
  assertWithinLimit(file.sizeBytes, MAX_SUBTITLE_BYTES);
  const bytes = await services.files
    .readFile(file.uri)
    .catch((cause: unknown) => {
      throw new UserFacingError(
        "Couldn't open that file. Try choosing it again.",
        { cause },
      );
    });
  return {
    ...parseSubtitleFile(bytes, mediaDurationMs),
    origin: "file",
    language: parseSubtitleFileName(file.name).language,
    label: file.name,
  };
};
