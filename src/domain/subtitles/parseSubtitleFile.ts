import { UserFacingError } from "../errors";
import { decodeText } from "./decodeText";
import { assertWithinLimit, MAX_SUBTITLE_BYTES } from "./limits";
import { type ParsedSubtitles, parseSubtitles } from "./parseSubtitles";

/** Throws UserFacingError when the file exceeds a limit or has no valid cue. */
export const parseSubtitleFile = (
  bytes: Uint8Array,
  mediaDurationMs = 0,
): ParsedSubtitles => {
  assertWithinLimit(bytes.length, MAX_SUBTITLE_BYTES);
  const subtitles = parseSubtitles(decodeText(bytes), mediaDurationMs);
  if (subtitles.cues.length === 0)
    throw new UserFacingError("No subtitles found in file");
  return subtitles;
};
