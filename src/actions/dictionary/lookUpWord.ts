import type { Dictionary } from "@/src/data/dictionary";
import {
  type DictionaryEntry,
  findEntries,
} from "@/src/domain/dictionary/findEntries";
import {
  type OpenDictionary,
  openDictionary,
} from "@/src/domain/dictionary/store/openDictionary";
import type { WordSelection } from "@/src/domain/dictionary/words/listSurfaceForms";
import { splitLine } from "@/src/domain/dictionary/words/splitLine";
import { UserFacingError } from "@/src/domain/errors";
import type { FileReadHandle } from "@/src/services/fileStore";

import type { AppContext } from "../appContext";

/** A line that is split into words, with its dictionaries open until `close` is called. */
export type PreparedLine = Omit<WordSelection, "wordIndex"> & {
  dictionaries: OpenDictionary[];
  close(): void;
};

export const prepareLine = async (
  { services }: AppContext,
  line: string,
  selectedDictionaries: Dictionary[],
): Promise<PreparedLine> => {
  const readers: FileReadHandle[] = [];
  const closeReaders = (): void => readers.forEach((reader) => reader.close());
  const dictionaries: OpenDictionary[] = [];
  for (const dictionary of selectedDictionaries) {
    try {
      const reader = await services.files.openReader(dictionary.uri);
      readers.push(reader);
      dictionaries.push(await openDictionary(dictionary, reader));
    } catch (cause) {
      closeReaders();
      throw new UserFacingError(
        `Couldn't read ${dictionary.title}. Import it again, or delete it.`,
        { cause },
      );
    }
  }
  return {
    line,
    dictionaries,
    words: splitLine(line, dictionaries),
    close: closeReaders,
  };
};

export const lookUpWord = (
  _context: AppContext,
  { line, words, dictionaries }: PreparedLine,
  wordIndex: number,
): Promise<DictionaryEntry[]> =>
  findEntries(dictionaries, { line, words, wordIndex });
