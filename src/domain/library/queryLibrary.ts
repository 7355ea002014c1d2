import memoize from "lodash/memoize";
import orderBy from "lodash/orderBy";

import type { MediaItem } from "@/src/data/mediaItem";
import type { LibrarySort } from "@/src/data/settings";

import { createNaturalSortKey } from "./naturalSortKey";
import { normalizeSearchText } from "../text/searchText";

export type LibraryQuery = {
  searchText: string;
  /** Null selects the items of all folders. */
  folderId: string | null;
  sort: LibrarySort;
};

// Unicode normalization dominates the cost of a query, and titles rarely change.
const getSortKey = memoize(createNaturalSortKey);
const getSearchKey = memoize(normalizeSearchText);

/** Items are ordered by this value descending, then by title ascending. */
const PRIMARY_SORT_VALUES: Record<
  LibrarySort,
  (item: MediaItem) => string | number
> = {
  name: () => 0,
  dateAdded: (item) => item.addedAt,
  duration: (item) => item.durationMs,
  lastPlayed: (item) => item.lastPlayedAt ?? "",
};

/** Returns the items of the folder whose titles contain every word of `searchText`, in order. */
export const queryLibrary = (
  items: readonly MediaItem[],
  { searchText, folderId, sort }: LibraryQuery,
): MediaItem[] => {
  const searchWords = normalizeSearchText(searchText)
    .split(" ")
    .filter(Boolean);
  const matchingItems = items.filter(
    (item) =>
      (folderId === null || item.folderId === folderId) &&
      searchWords.every((word) => getSearchKey(item.title).includes(word)),
  );
  return orderBy(
    matchingItems,
    [PRIMARY_SORT_VALUES[sort], (item) => getSortKey(item.title)],
    ["desc", "asc"],
  );
};
