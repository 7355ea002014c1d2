import sortBy from "lodash/sortBy";
import sortedUniqBy from "lodash/sortedUniqBy";
import truncate from "lodash/truncate";

import {
  type Chapter,
  MAX_CHAPTER_COUNT,
  MAX_CHAPTER_TITLE_LENGTH,
} from "@/src/data/chapter";

import { countLeading } from "../playback/countLeading";

/** A chapter as its container declares it, before validation. */
export type ChapterMarker = { startMs: number; title?: string };

const normalizeTitle = (title = ""): string =>
  truncate(title.replace(/[\s\p{Cc}]+/gu, " ").trim(), {
    length: MAX_CHAPTER_TITLE_LENGTH,
    omission: "…",
  });

/** Returns the markers inside the media in time order, or none when fewer than two remain. */
export const normalizeChapters = (
  markers: readonly ChapterMarker[],
  durationMs: number,
): Chapter[] => {
  const validMarkers = markers
    .map((marker) => ({ ...marker, startMs: Math.round(marker.startMs) }))
    .filter(({ startMs }) => startMs >= 0 && startMs < durationMs);
  const chapters = sortedUniqBy(sortBy(validMarkers, "startMs"), "startMs")
    .slice(0, MAX_CHAPTER_COUNT)
    .map(({ startMs, title }, index) => ({
      startMs,
      title: normalizeTitle(title) || `Chapter ${index + 1}`,
    }));
  return chapters.length > 1 ? chapters : [];
};

/** A position before the first chapter counts as part of it. */
export const findChapterIndex = (
  chapters: readonly Chapter[],
  positionMs: number,
): number =>
  Math.max(
    0,
    countLeading(chapters, ({ startMs }) => startMs <= positionMs) - 1,
  );

/** Returns Infinity in the last chapter, which ends with the media. */
export const findChapterEndMs = (
  chapters: readonly Chapter[],
  positionMs: number,
): number =>
  chapters.at(findChapterIndex(chapters, positionMs) + 1)?.startMs ?? Infinity;
