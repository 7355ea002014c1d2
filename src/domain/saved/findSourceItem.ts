import sortBy from "lodash/sortBy";

import type { MediaItem } from "@/src/data/mediaItem";
import type { SavedLine } from "@/src/data/savedLine";

import { createSavedLineId } from "./savedLineContent";

/** Finds the recording of `line`, also after it was renamed or imported again. */
export const findSourceItem = (
  line: SavedLine,
  items: readonly MediaItem[],
): MediaItem | undefined =>
  // Each candidate costs one hash, so those with the saved title come first.
  sortBy(items, ({ title }) => title !== line.mediaTitle).find(
    (item) => createSavedLineId(item, line.text) === line.id,
  );
