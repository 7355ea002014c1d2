import countBy from "lodash/countBy";
import maxBy from "lodash/maxBy";
import minBy from "lodash/minBy";

import type { MediaItem } from "@/src/data/mediaItem";

import { createNaturalSortKey } from "./naturalSortKey";

/** Release groups, resolutions and checksums, whose digits are not episode numbers. */
const BRACKETED_TAG = /\[[^[\]]*\]/g;
const TEXT_BEFORE_FIRST_NUMBER = /^\D*(?=\d)/;

const getEpisodeKey = ({ title }: MediaItem): string =>
  createNaturalSortKey(title.replace(BRACKETED_TAG, "")).trim();

const getSeriesKey = (item: MediaItem): string | undefined =>
  TEXT_BEFORE_FIRST_NUMBER.exec(getEpisodeKey(item))?.[0];

const getLeadingNumber = (item: MediaItem): number =>
  parseInt(getEpisodeKey(item));

/** Keeps chapter numbers, which are consecutive, and dates, which repeat, but not "300" or "1917". */
const filterNumberedEpisodes = (items: MediaItem[]): MediaItem[] => {
  const counts = countBy(items, getLeadingNumber);
  return items.filter((item) => {
    const number = getLeadingNumber(item);
    return counts[number] > 1 || number - 1 in counts || number + 1 in counts;
  });
};

/** A series is the local items of one folder whose titles are equal up to their first number. */
export const listSeriesItems = (
  current: MediaItem,
  items: readonly MediaItem[],
): MediaItem[] => {
  const seriesKey = getSeriesKey(current);
  if (current.source !== "local" || seriesKey === undefined) return [];
  const candidates = items.filter(
    (item) =>
      item.source === "local" &&
      item.folderId === current.folderId &&
      getSeriesKey(item) === seriesKey,
  );
  if (seriesKey !== "") return candidates;
  const episodes = filterNumberedEpisodes(candidates);
  return episodes.some(({ title }) => title === current.title) ? episodes : [];
};

export const findNextEpisode = (
  current: MediaItem,
  items: readonly MediaItem[],
): MediaItem | undefined => {
  const currentKey = getEpisodeKey(current);
  const laterEpisodes = listSeriesItems(current, items).filter(
    (item) => getEpisodeKey(item) > currentKey,
  );
  return minBy(laterEpisodes, getEpisodeKey);
};

export const findLastPlayedEpisode = (
  current: MediaItem,
  items: readonly MediaItem[],
): MediaItem | undefined => {
  const playedEpisodes = listSeriesItems(current, items).filter(
    (item) => item.lastPlayedAt !== null,
  );
  return maxBy(playedEpisodes, "lastPlayedAt");
};
