import { UNDETERMINED_LANGUAGE } from "@/src/data/primitives";

import type { StudySheet } from "./studySheet";
import { describeLanguage } from "../text/languages";
import { getTextDirection, type TextDirection } from "../text/textDirection";

export const TIME_HEADING = "Time";

type ColumnHeading = {
  text: string;
  /** The direction of the column's first cue, with which the heading is aligned. */
  direction: TextDirection;
};

export const listColumnHeadings = ({
  languages,
  rows,
}: StudySheet): ColumnHeading[] =>
  languages.map((language, index) => {
    const firstRow = rows.find((row) => row.cells[index].length > 0);
    return {
      text:
        language === UNDETERMINED_LANGUAGE
          ? "Subtitles"
          : describeLanguage(language).name,
      direction: getTextDirection(firstRow?.cells[index][0].text ?? ""),
    };
  });
