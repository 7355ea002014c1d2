import type { MediaItem } from "@/src/data/mediaItem";

/** Players and containers disagree slightly on the duration. */
const END_TOLERANCE_MS = 500;

type Progress = Pick<MediaItem, "lastPositionMs" | "durationMs">;

export const isItemFinished = ({
  lastPositionMs,
  durationMs,
}: Progress): boolean =>
  durationMs > 0 && lastPositionMs >= durationMs - END_TOLERANCE_MS;

export const getResumePositionMs = (item: Progress): number =>
  isItemFinished(item) ? 0 : item.lastPositionMs;
