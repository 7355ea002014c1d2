import orderBy from "lodash/orderBy";
import partition from "lodash/partition";

import type { StreamEntry } from "@/src/data/streamEntry";

/** A string is a section heading. */
type StreamListRow = string | StreamEntry;

const createSectionRows = (
  heading: string,
  entries: StreamEntry[],
): StreamListRow[] => (entries.length > 0 ? [heading, ...entries] : []);

/** Lists the favourites and then the other entries, each newest first. */
export const groupStreamEntries = (
  entries: readonly StreamEntry[],
): StreamListRow[] => {
  const [favorites, others] = partition(
    orderBy(entries, "lastOpenedAt", "desc"),
    "favorite",
  );
  return [
    ...createSectionRows("Favourites", favorites),
    ...createSectionRows("History", others),
  ];
};
