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

/** A series is the local items of one folder whose titles are equal up to their first number. */
export const listSeriesItems = (
  current: MediaItem,
  items: readonly MediaItem[],
): MediaItem[] => {
  const seriesKey = getSeriesKey(current);
  if (current.source !== "local" || seriesKey === undefined) return [];
  return items.filter(
    (item) =>
      item.source === "local" &&
      item.folderId === current.folderId &&
      getSeriesKey(item) === seriesKey,
  );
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
  const playedItems = items.filter((item) => item.lastPlayedAt !== null);
  return maxBy(listSeriesItems(current, playedItems), "lastPlayedAt");
};
