import {
  listColumnHeadings,
  TIME_HEADING,
} from "@/src/domain/export/columnHeadings";
import type { StudySheet } from "@/src/domain/export/studySheet";
import {
  COLUMN_GAP,
  HEADING_STYLE,
  PAGE,
  PAGE_NUMBER_STYLE,
  type TextStyle,
  TIME_COLUMN_WIDTH,
  TIME_STYLE,
  TITLE_STYLE,
  TRACK_STYLES,
} from "@/src/domain/export/studySheetStyle";

import type { Column } from "./measureSpans";
import { createTextShaper } from "../fonts/createTextShaper";
import { loadTypefaces } from "../fonts/loadTypefaces";

export type SheetColumns = {
  title: Column;
  timeHeading: Column;
  trackHeadings: Column[];
  time: Column;
  tracks: Column[];
  pageNumber: Column;
};

type Bounds = Pick<Column, "left" | "width">;
type ColumnFactory = (bounds: Bounds, style: TextStyle) => Column;

const CONTENT_BOUNDS: Bounds = {
  left: PAGE.margin,
  width: PAGE.width - 2 * PAGE.margin,
};
const TIME_BOUNDS: Bounds = { left: PAGE.margin, width: TIME_COLUMN_WIDTH };

/** The characters of times and page numbers. */
const NUMERIC_CHARACTERS = "0123456789:/";

const getTrackBounds = (trackIndex: number, trackCount: number): Bounds => {
  const stride = (CONTENT_BOUNDS.width - TIME_COLUMN_WIDTH) / trackCount;
  return {
    left: PAGE.margin + TIME_COLUMN_WIDTH + COLUMN_GAP + trackIndex * stride,
    width: stride - COLUMN_GAP,
  };
};

const joinTrackText = ({ rows }: StudySheet, trackIndex: number): string =>
  rows
    .flatMap((row) => row.cells[trackIndex])
    .flatMap(({ text, rubies = [] }) => [
      text,
      ...rubies.map((ruby) => ruby.reading),
    ])
    .join(" ");

const loadColumnFactory = async (
  text: string,
  language: string,
): Promise<ColumnFactory> => {
  const typefaces = await loadTypefaces(text, language);
  return (bounds, style) => ({
    ...bounds,
    style,
    shapeText: createTextShaper(typefaces, {
      language,
      fontWeight: style.fontWeight,
    }),
  });
};

/** Downloads the fonts of `sheet` and returns the position, style and shaper of each of its text areas. */
export const loadColumns = async (sheet: StudySheet): Promise<SheetColumns> => {
  const { title, languages } = sheet;
  const labels = [
    TIME_HEADING,
    NUMERIC_CHARACTERS,
    ...listColumnHeadings(sheet).map(({ text }) => text),
  ];
  const [createLabelColumn, createTitleColumn, ...trackFactories] =
    await Promise.all([
      loadColumnFactory(labels.join(" "), "en"),
      loadColumnFactory(title, languages[0]),
      ...languages.map((language, index) =>
        loadColumnFactory(joinTrackText(sheet, index), language),
      ),
    ]);
  const trackBounds = languages.map((_language, index) =>
    getTrackBounds(index, languages.length),
  );
  return {
    title: createTitleColumn(CONTENT_BOUNDS, TITLE_STYLE),
    timeHeading: createLabelColumn(TIME_BOUNDS, HEADING_STYLE),
    trackHeadings: trackBounds.map((bounds) =>
      createLabelColumn(bounds, HEADING_STYLE),
    ),
    time: createLabelColumn(TIME_BOUNDS, TIME_STYLE),
    tracks: trackFactories.map((createColumn, index) =>
      createColumn(trackBounds[index], TRACK_STYLES[index]),
    ),
    pageNumber: createLabelColumn(CONTENT_BOUNDS, PAGE_NUMBER_STYLE),
  };
};
