import { UserFacingError } from "../errors";
import { isRemoteUri } from "../media/remoteUri";

const MAX_DURATION_HOURS = 48;
const HOUR_MS = 3_600_000;

export const assertTranscribable = (
  mediaUri: string,
  {
    durationMs,
    audioTracks,
  }: { durationMs: number; audioTracks: readonly unknown[] },
): void => {
  if (audioTracks.length === 0)
    throw new UserFacingError("This item has no sound.");
  if (durationMs === 0 && isRemoteUri(mediaUri))
    throw new UserFacingError(
      "Subtitles can't be generated for a live stream.",
    );
  if (durationMs > MAX_DURATION_HOURS * HOUR_MS) {
    throw new UserFacingError(
      `Subtitles can be generated for up to ${MAX_DURATION_HOURS} hours of sound.`,
    );
  }
};
