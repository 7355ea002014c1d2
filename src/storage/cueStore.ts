import QuickLRU from "quick-lru";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Cue } from "@/src/data/cue";
import type { KeyValueStore } from "@/src/services/keyValueStore";

import { listCuePageKeys, parseCuePage } from "./cuePages";
import { readEntries } from "./entries";
import { type Entries, parseCueOwnerId } from "./keys";

const CACHED_OWNER_COUNT = 4;

export type CueStore = {
  /** A counter for each owner, incremented whenever its cues change. */
  versions: StoreApi<Record<string, number>>;
  loadCues(ownerId: string): Promise<Cue[]>;
  invalidateEntries(entries: Entries): void;
};

/** Loads cue pages on demand and caches those of the most recently used owners. */
export const createCueStore = (
  store: KeyValueStore,
  hasKey: (key: string) => boolean,
): CueStore => {
  const pagesByOwner = new QuickLRU<string, Map<string, Cue[]>>({
    maxSize: CACHED_OWNER_COUNT,
  });
  const versions = createStore<Record<string, number>>(() => ({}));

  return {
    versions,

    async loadCues(ownerId) {
      const pages = pagesByOwner.get(ownerId) ?? new Map<string, Cue[]>();
      pagesByOwner.set(ownerId, pages);
      const pageKeys = listCuePageKeys(ownerId, hasKey);
      const entries = await readEntries(
        store,
        pageKeys.filter((key) => !pages.has(key)),
      );

      const cues: Cue[] = [];
      for (const key of pageKeys) {
        const page =
          pages.get(key) ??
          parseCuePage(entries.get(key) ?? "[]", ownerId, cues.length);
        pages.set(key, page);
        for (const cue of page) cues.push(cue);
      }
      return cues;
    },

    invalidateEntries(entries) {
      for (const key of entries.keys()) {
        const ownerId = parseCueOwnerId(key);
        if (ownerId === null) continue;
        pagesByOwner.peek(ownerId)?.delete(key);
        versions.setState((current) => ({
          [ownerId]: (current[ownerId] ?? 0) + 1,
        }));
      }
    },
  };
};
