import type { Dictionary } from "@/src/data/dictionary";
import {
  type DictionaryEntry,
  findEntries,
} from "@/src/domain/dictionary/findEntries";
import { readKeyTable } from "@/src/domain/dictionary/store/hashIndex";
import type {
  LoadedDictionary,
  OpenDictionary,
} from "@/src/domain/dictionary/store/loadedDictionary";
import type { WordSelection } from "@/src/domain/dictionary/words/listSurfaceForms";
import { splitLine } from "@/src/domain/dictionary/words/splitLine";
import { UserFacingError } from "@/src/domain/errors";
import type { FileReadHandle, FileStore } from "@/src/services/fileStore";

import type { AppContext } from "../appContext";

/** A line that is split into words, with the dictionaries that answer for it. It holds no open file. */
export type PreparedLine = Omit<WordSelection, "wordIndex"> & {
  dictionaries: LoadedDictionary[];
};

const loadDictionary = async (
  files: FileStore,
  dictionary: Dictionary,
): Promise<LoadedDictionary> => {
  try {
    const reader = await files.openReader(dictionary.uri);
    const keyTable = await readKeyTable(reader, dictionary.indexLayout).finally(
      () => reader.close(),
    );
    return { ...dictionary, keyTable };
  } catch (cause) {
    throw new UserFacingError(
      `Couldn't read ${dictionary.title}. Import it again, or delete it.`,
      { cause },
    );
  }
};

export const prepareLine = async (
  { services }: AppContext,
  line: string,
  selectedDictionaries: Dictionary[],
): Promise<PreparedLine> => {
  const dictionaries = await Promise.all(
    selectedDictionaries.map((dictionary) =>
      loadDictionary(services.files, dictionary),
    ),
  );
  return { line, dictionaries, words: splitLine(line, dictionaries) };
};

export const lookUpWord = async (
  { services }: AppContext,
  { line, words, dictionaries }: PreparedLine,
  wordIndex: number,
): Promise<DictionaryEntry[]> => {
  const openDictionaries: (OpenDictionary & { reader: FileReadHandle })[] = [];
  try {
    for (const dictionary of dictionaries)
      openDictionaries.push({
        ...dictionary,
        reader: await services.files.openReader(dictionary.uri),
      });
    return await findEntries(openDictionaries, { line, words, wordIndex });
  } finally {
    for (const { reader } of openDictionaries) reader.close();
  }
};
