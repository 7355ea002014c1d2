import formatDuration from "format-duration";

import {
  listColumnHeadings,
  TIME_HEADING,
} from "@/src/domain/export/columnHeadings";
import type { StudySheet } from "@/src/domain/export/studySheet";
import {
  HEADING_BORDER,
  PAGE,
  ROW_BORDER,
} from "@/src/domain/export/studySheetStyle";
import {
  splitCueParagraphs,
  type StyledText,
} from "@/src/domain/subtitle-layout/cueParagraphs";
import type { TextDirection } from "@/src/domain/text/textDirection";

import {
  type Alignment,
  layOutParagraph,
  type TextLine,
} from "./layOutParagraph";
import type { SheetColumns } from "./loadColumns";
import type { Column } from "./measureSpans";
import type { PositionedLine, TableRow } from "./paginateRows";
import type { ProgressCallback } from "../../workers/throttleProgress";

const START_ALIGNMENTS: Record<TextDirection, Alignment> = {
  ltr: "left",
  rtl: "right",
};

/** Without `alignment`, each paragraph is aligned by its own direction. */
const layOutText = (
  text: StyledText,
  column: Column,
  alignment?: Alignment,
): TextLine[] =>
  splitCueParagraphs(text).flatMap((paragraph) =>
    layOutParagraph(
      paragraph,
      column,
      alignment ?? START_ALIGNMENTS[paragraph.direction],
    ),
  );

/** Every time is distinct but its fields repeat, so each field is a run that the shaper can cache. */
const layOutTime = (timeMs: number, column: Column): TextLine[] => {
  const runs = formatDuration(timeMs)
    .split(/(?=:)/)
    .map((text) => ({ text, isItalic: false }));
  return layOutParagraph({ direction: "ltr", runs }, column, "left");
};

/** Lays out one row at a time, so that only the current page is in memory. */
export function* layOutRows(
  sheet: StudySheet,
  columns: SheetColumns,
  onProgress: ProgressCallback,
): Iterable<TableRow> {
  yield {
    cellTag: "H1",
    cells: [layOutText({ text: sheet.title }, columns.title)],
    border: null,
  };
  yield {
    cellTag: "TH",
    cells: [
      layOutText({ text: TIME_HEADING }, columns.timeHeading),
      ...listColumnHeadings(sheet).map(({ text, direction }, index) =>
        layOutText(
          { text },
          columns.trackHeadings[index],
          START_ALIGNMENTS[direction],
        ),
      ),
    ],
    border: HEADING_BORDER,
  };
  for (const [rowIndex, { startMs, cells }] of sheet.rows.entries()) {
    onProgress(rowIndex / sheet.rows.length);
    yield {
      cellTag: "TD",
      cells: [
        layOutTime(startMs, columns.time),
        ...cells.map((cues, index) =>
          cues.flatMap((cue) => layOutText(cue, columns.tracks[index])),
        ),
      ],
      border: ROW_BORDER,
    };
  }
}

/** The baseline is in the middle of the bottom margin. */
export const layOutFooter = (
  text: string,
  columns: SheetColumns,
): PositionedLine => {
  const [line] = layOutText({ text }, columns.pageNumber, "center");
  return { line, top: PAGE.height - PAGE.margin / 2 - line.ascent };
};
