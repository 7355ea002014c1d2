import { useEffect, useState } from "react";

import {
  type PreparedLine,
  prepareLine,
} from "@/src/actions/dictionary/lookUpWord";
import { MAX_LINE_LENGTH } from "@/src/domain/dictionary/limits";
import { selectDictionaries } from "@/src/domain/dictionary/selectDictionaries";

import { useAppContext } from "../useAppContext";
import { useRecords } from "../useRecords";

export type LinePreparation =
  | { status: "noDictionary" | "tooLong" | "noWords" | "loading" }
  | { status: "failed"; error: unknown }
  | { status: "ready"; preparedLine: PreparedLine };

const describePreparedLine = (preparedLine: PreparedLine): LinePreparation =>
  preparedLine.words.length > 0
    ? { status: "ready", preparedLine }
    : { status: "noWords" };

/** Splits `text` into words with the dictionaries for `language`, which stay open while mounted. */
export const usePreparedLine = (
  text: string,
  language: string,
): LinePreparation => {
  const context = useAppContext();
  const allDictionaries = useRecords("dictionaries");
  const [preparation, setPreparation] = useState<LinePreparation>({
    status: "loading",
  });
  const hasDictionary =
    selectDictionaries(allDictionaries, language).length > 0;
  const isTooLong = text.length > MAX_LINE_LENGTH;

  useEffect(() => {
    if (!hasDictionary || isTooLong) return;
    let isCurrent = true;
    const pendingLine = prepareLine(
      context,
      text,
      selectDictionaries(allDictionaries, language),
    ).then(
      (preparedLine) => {
        if (isCurrent) setPreparation(describePreparedLine(preparedLine));
        return preparedLine;
      },
      (error: unknown) => {
        if (isCurrent) setPreparation({ status: "failed", error });
        return null;
      },
    );
    return () => {
      isCurrent = false;
      setPreparation({ status: "loading" });
      pendingLine
        .then((preparedLine) => preparedLine?.close())
        .catch(console.error);
    };
  }, [allDictionaries, context, hasDictionary, isTooLong, language, text]);

  if (!hasDictionary) return { status: "noDictionary" };
  return isTooLong ? { status: "tooLong" } : preparation;
};
