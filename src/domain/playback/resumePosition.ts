import type { MediaItem } from "@/src/data/mediaItem";

/** Players and containers disagree slightly on the duration. */
const END_TOLERANCE_MS = 500;

/** Returns where `item` opens: its last position, or the start if it was played to the end. */
export const getResumePositionMs = ({
  lastPositionMs,
  durationMs,
}: Pick<MediaItem, "lastPositionMs" | "durationMs">): number =>
  durationMs > 0 && lastPositionMs >= durationMs - END_TOLERANCE_MS
    ? 0
    : lastPositionMs;
