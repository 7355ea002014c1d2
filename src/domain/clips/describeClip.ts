import formatDuration from "format-duration";
import truncate from "lodash/truncate";

import type { Clip } from "@/src/data/clip";
import type { CueContent } from "@/src/data/cue";

import { CLIP_DURATION_MS, getDurationMs } from "./clipRange";
import { createSafeFileName } from "../export/createSafeFileName";
import type { MediaRange } from "../playback/cueRange";

const MAXIMUM_EXCERPT_LENGTH = 160;

/** Rounds up, so a range just over the limit never reads as the limit. */
export const formatClipDuration = (range: MediaRange): string => {
  const durationMs = getDurationMs(range);
  return durationMs < 2 * CLIP_DURATION_MS.maximum
    ? `${(Math.ceil(durationMs / 100) / 10).toFixed(1)} s`
    : `${Math.ceil(durationMs / 60_000)} min`;
};

export const createExcerpt = (cues: readonly CueContent[]): string =>
  truncate(
    cues
      .map((cue) => cue.text)
      .join(" ")
      .replace(/\s+/g, " "),
    { length: MAXIMUM_EXCERPT_LENGTH, omission: "…" },
  );

/** Names a clip or an audio extract after its media item and its start, as in `Film 1.02.05.mp4`. */
export const createSharedFileName = (
  title: string,
  startMs: number,
  extension: string,
): string =>
  createSafeFileName(
    `${title} ${formatDuration(startMs).replaceAll(":", ".")}`,
    extension,
  );

export const listClipFileUris = ({ fileUri, thumbnailUri }: Clip): string[] =>
  thumbnailUri ? [fileUri, thumbnailUri] : [fileUri];
