import { UserFacingError } from "../errors";

export const MAX_SUBTITLE_BYTES = 20 * 1024 * 1024;
export const MAX_CUE_COUNT = 100_000;
/** Bounds the memory used by a file that consists of line breaks. */
export const MAX_LINE_COUNT = 2_000_000;
/** In UTF-16 code units, ruby readings included. It keeps one cue within a storage page. */
export const MAX_CUE_LENGTH = 10_000;

export class SubtitleLimitError extends UserFacingError {
  override name = "SubtitleLimitError";

  constructor() {
    super("File is too large");
  }
}

export const assertWithinLimit = (value: number, limit: number): void => {
  if (value > limit) throw new SubtitleLimitError();
};
