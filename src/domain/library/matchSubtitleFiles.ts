import groupBy from "lodash/groupBy";
import uniq from "lodash/uniq";

import type { MediaItem } from "@/src/data/mediaItem";

import { createTitleFromFileName } from "./fileName";
import { createNaturalSortKey } from "./naturalSortKey";
import { parseSubtitleFileName } from "../subtitles/subtitleFileName";

type NamedFile = { name: string };

type SubtitleMatch<File> = {
  subtitleFile: File;
  /** The picked media files that receive the subtitles. */
  mediaFiles: File[];
  /** The library items with the subtitles' name. Empty when `mediaFiles` is not. */
  items: MediaItem[];
};

/** Equal for names that differ only in extension, case, accents, separators and leading zeros. */
const createNameKey = (fileName: string): string =>
  createNaturalSortKey(createTitleFromFileName(fileName));

const createBaseNameKey = (subtitleFile: NamedFile): string =>
  createNaturalSortKey(parseSubtitleFileName(subtitleFile.name).baseName);

/** Returns a lookup that prefers the subtitle file's whole name to its name without the language. */
const indexByName = <Target>(
  targets: readonly Target[],
  getKeys: (target: Target) => string[],
): ((subtitleFile: NamedFile) => Target[]) => {
  const entries = targets.flatMap((target) =>
    uniq(getKeys(target)).map((key) => ({ key, target })),
  );
  const entriesByKey = new Map(Object.entries(groupBy(entries, "key")));
  return (subtitleFile) => {
    const matches =
      entriesByKey.get(createNameKey(subtitleFile.name)) ??
      entriesByKey.get(createBaseNameKey(subtitleFile));
    return (matches ?? []).map(({ target }) => target);
  };
};

const getItemKeys = ({ title, originalFile }: MediaItem): string[] =>
  originalFile
    ? [createNaturalSortKey(title), createNameKey(originalFile.name)]
    : [createNaturalSortKey(title)];

/**
 * Matches each subtitle file by name to the media picked with it, or else to library items. A single
 * picked media file also takes subtitles of another name, provided that they all share that name.
 */
export const matchSubtitleFiles = <File extends NamedFile>(
  subtitleFiles: readonly File[],
  mediaFiles: File[],
  libraryItems: readonly MediaItem[],
): SubtitleMatch<File>[] => {
  const findMediaFiles = indexByName(mediaFiles, (file) => [
    createNameKey(file.name),
  ]);
  const findItems = indexByName(libraryItems, getItemKeys);
  const isSinglePairing =
    mediaFiles.length === 1 &&
    uniq(subtitleFiles.map(createBaseNameKey)).length === 1;

  return subtitleFiles.map((subtitleFile) => {
    const matchingFiles = findMediaFiles(subtitleFile);
    const items = matchingFiles.length > 0 ? [] : findItems(subtitleFile);
    return {
      subtitleFile,
      mediaFiles:
        isSinglePairing && items.length === 0 ? mediaFiles : matchingFiles,
      items,
    };
  });
};
