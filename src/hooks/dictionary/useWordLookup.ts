import { useEffect, useRef, useState } from "react";

import {
  lookUpWord,
  type PreparedLine,
} from "@/src/actions/dictionary/lookUpWord";
import type { ChosenWord } from "@/src/data/chosenWord";
import {
  createChosenWord,
  type DictionaryEntry,
} from "@/src/domain/dictionary/findEntries";

import { useAction } from "../useAction";

type LookupResult = {
  wordIndex: number;
  entries: DictionaryEntry[];
  entryIndex: number;
};

type WordLookupState = {
  result: LookupResult | null;
  /** Looks up a word, or clears the result when it is already that word's. */
  toggleWord(wordIndex: number): Promise<void>;
  selectEntry(entryIndex: number): void;
};

/** Reports the displayed entry to `onChooseWord` whenever it changes. */
export const useWordLookup = (
  preparedLine: PreparedLine,
  onChooseWord: (word: ChosenWord | null) => void,
): WordLookupState => {
  const loadEntries = useAction(lookUpWord);
  const [result, setResult] = useState<LookupResult | null>(null);
  const latestRequestId = useRef(0);
  // An entry that is no longer displayed must not be saved with the line.
  useEffect(
    () => () => {
      latestRequestId.current += 1;
      onChooseWord(null);
    },
    [onChooseWord],
  );

  const publishResult = (newResult: LookupResult | null): void => {
    const entry = newResult?.entries[newResult.entryIndex];
    setResult(newResult);
    onChooseWord(entry ? createChosenWord(entry) : null);
  };

  return {
    result,
    toggleWord: async (wordIndex) => {
      latestRequestId.current += 1;
      const requestId = latestRequestId.current;
      if (result?.wordIndex === wordIndex) return publishResult(null);
      const entries = await loadEntries(preparedLine, wordIndex);
      if (entries && requestId === latestRequestId.current)
        publishResult({ wordIndex, entries, entryIndex: 0 });
    },
    selectEntry: (entryIndex) =>
      publishResult(result && { ...result, entryIndex }),
  };
};
