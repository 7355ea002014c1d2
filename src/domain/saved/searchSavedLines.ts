import orderBy from "lodash/orderBy";

import type { SavedLine } from "@/src/data/savedLine";

import { normalizeSearchText } from "../text/searchText";

const listSearchableTexts = (line: SavedLine): string[] => [
  line.text,
  line.translation,
  line.mediaTitle,
  ...line.words.flatMap((word) => [
    word.headword,
    word.reading,
    ...word.meanings,
  ]),
];

/** Returns the lines that match `query`, newest first. A blank query matches all. */
export const searchSavedLines = (
  lines: readonly SavedLine[],
  query: string,
): SavedLine[] => {
  const normalizedQuery = normalizeSearchText(query);
  const matchesQuery = (line: SavedLine): boolean =>
    normalizeSearchText(listSearchableTexts(line).join(" ")).includes(
      normalizedQuery,
    );
  return orderBy(
    normalizedQuery ? lines.filter(matchesQuery) : lines,
    "createdAt",
    "desc",
  );
};
