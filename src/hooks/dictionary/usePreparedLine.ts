import { useCallback, useMemo } from "react";

import {
  type PreparedLine,
  prepareLine,
} from "@/src/actions/dictionary/lookUpWord";
import { MAX_LINE_LENGTH } from "@/src/domain/dictionary/limits";
import { selectDictionaries } from "@/src/domain/dictionary/selectDictionaries";

import { useAppContext } from "../useAppContext";
import { useAsyncValue } from "../useAsyncValue";
import { useRecords } from "../useRecords";

export type LinePreparation =
  | { status: "noDictionary" | "tooLong" | "noWords" | "loading" }
  | { status: "failed"; error: unknown }
  | { status: "ready"; preparedLine: PreparedLine };

/** Splits `text` into words with the dictionaries for `language`. */
export const usePreparedLine = (
  text: string,
  language: string,
): LinePreparation => {
  const context = useAppContext();
  const allDictionaries = useRecords("dictionaries");
  const dictionaries = useMemo(
    () => selectDictionaries(allDictionaries, language),
    [allDictionaries, language],
  );
  const hasDictionary = dictionaries.length > 0;
  const isTooLong = text.length > MAX_LINE_LENGTH;
  const isEnabled = hasDictionary && !isTooLong;
  const { value: preparedLine, error } = useAsyncValue(
    useCallback(
      async () => (isEnabled ? prepareLine(context, text, dictionaries) : null),
      [context, dictionaries, isEnabled, text],
    ),
  );

  if (!hasDictionary) return { status: "noDictionary" };
  if (isTooLong) return { status: "tooLong" };
  if (error) return { status: "failed", error };
  if (!preparedLine) return { status: "loading" };
  return preparedLine.words.length > 0
    ? { status: "ready", preparedLine }
    : { status: "noWords" };
};
