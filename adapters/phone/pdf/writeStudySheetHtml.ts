import formatDuration from "format-duration";

import type { CueContent } from "@/src/data/cue";
import {
  listColumnHeadings,
  TIME_HEADING,
} from "@/src/domain/export/columnHeadings";
import type { StudySheet, StudySheetRow } from "@/src/domain/export/studySheet";
import { escapeMarkup, writeRuns } from "@/src/domain/export/writeCueMarkup";
import {
  type CueParagraph,
  splitCueParagraphs,
} from "@/src/domain/subtitle-layout/cueParagraphs";
import { getTextDirection } from "@/src/domain/text/textDirection";

/** All but the line feed. Fonts have no glyphs for them. */
const CONTROL_CHARACTERS = /[^\P{Cc}\n]/gu;
const HANGUL_SYLLABLE = /[\uAC00-\uD7A3]/;

/** By default CSS breaks Korean between any two syllables, although it has spaces between words. */
const writeParagraph = ({ direction, runs }: CueParagraph): string => {
  const markup = writeRuns(runs, escapeMarkup);
  const className = HANGUL_SYLLABLE.test(markup) ? "korean" : "";
  return `<p dir="${direction}" class="${className}">${markup}</p>`;
};

const writeParagraphs = (cues: readonly CueContent[]): string =>
  cues.flatMap(splitCueParagraphs).map(writeParagraph).join("");

const writeRow = (row: StudySheetRow, languages: string[]): string => {
  const cells = row.cells.map(
    (cues, index) =>
      `<div class="track track-${index}" lang="${languages[index]}">${writeParagraphs(cues)}</div>`,
  );
  return `<div class="row"><div class="time">${formatDuration(row.startMs)}</div>${cells.join("")}</div>`;
};

/** Writes the HTML fragment that a web view prints with STUDY_SHEET_CSS. */
export const writeStudySheetHtml = (sheet: StudySheet): string => {
  const { title, languages, rows } = sheet;
  const headings = listColumnHeadings(sheet).map(
    ({ text, direction }) =>
      `<div class="track" dir="${direction}">${escapeMarkup(text)}</div>`,
  );
  return [
    `<h1 dir="${getTextDirection(title)}">${escapeMarkup(title)}</h1>`,
    `<div class="row headings"><div class="time">${TIME_HEADING}</div>${headings.join("")}</div>`,
    rows.map((row) => writeRow(row, languages)).join(""),
  ]
    .join("")
    .replace(CONTROL_CHARACTERS, " ");
};
