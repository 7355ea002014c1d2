import type { Cue } from "@/src/data/cue";

import { normalizeSearchText } from "../text/searchText";

/** Returns the normalized text of each cue together with its paired cues, indexed like `cues`. */
export const buildSearchIndex = (
  cues: readonly Cue[],
  pairedCues: readonly Cue[][] | null,
): string[] =>
  // Normalized queries contain no line break, so a match cannot span two cues.
  cues.map((cue, index) =>
    [cue, ...(pairedCues?.[index] ?? [])]
      .map(({ text }) => normalizeSearchText(text))
      .join("\n"),
  );

export const searchCues = (
  cues: readonly Cue[],
  searchIndex: readonly string[],
  query: string,
): Cue[] => {
  const normalizedQuery = normalizeSearchText(query);
  return cues.filter((_cue, index) =>
    searchIndex[index].includes(normalizedQuery),
  );
};
