import sortBy from "lodash/sortBy";

import type { Folder } from "@/src/data/folder";
import { createNaturalSortKey } from "@/src/domain/library/naturalSortKey";

import { useRecords } from "../useRecords";

/** Returns the folders sorted by name. */
export const useFolders = (): Folder[] =>
  sortBy(useRecords("folders"), (folder) => createNaturalSortKey(folder.name));
