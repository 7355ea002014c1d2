import { estimateClipBytes } from "./clipFormat";
import type { ClipPlan } from "./clipPlan";
import { CLIP_DURATION_MS, getDurationMs } from "./clipRange";
import { StorageFullError, UserFacingError } from "../errors";

const FREE_SPACE_FACTOR = 3;

export class LineOutsideMediaError extends UserFacingError {
  override name = "LineOutsideMediaError";

  constructor() {
    super("This line is outside the recording. Check the subtitle offset.");
  }
}

/** Returns the reason why `plan` cannot be rendered as a clip, or null. */
export const findClipProblem = (
  plan: ClipPlan,
  freeBytes: number,
): UserFacingError | null => {
  const durationMs = getDurationMs(plan.range);
  if (durationMs === 0) return new LineOutsideMediaError();
  if (durationMs < CLIP_DURATION_MS.minimum)
    return new UserFacingError("This recording is too short for a clip.");
  if (durationMs > CLIP_DURATION_MS.maximum)
    return new UserFacingError(
      `Clips can be up to ${CLIP_DURATION_MS.maximum / 1000} seconds long. Choose fewer lines.`,
    );
  if (freeBytes < FREE_SPACE_FACTOR * estimateClipBytes(plan))
    return new StorageFullError();
  return null;
};
