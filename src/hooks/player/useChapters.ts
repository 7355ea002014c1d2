import { useStore } from "zustand";

import type { Chapter } from "@/src/data/chapter";

import { useAppContext } from "../useAppContext";

/** Returns null when the item has no chapters. */
export const useChapters = (mediaId: string): readonly Chapter[] | null =>
  useStore(useAppContext().database.records, ({ mediaItems }) => {
    const chapters = mediaItems.get(mediaId)?.chapters;
    return chapters?.length ? chapters : null;
  });
