import formatDuration from "format-duration";

import type { CueContent } from "@/src/data/cue";
import { UNDETERMINED_LANGUAGE } from "@/src/data/primitives";

import type { StudySheet, StudySheetRow } from "./studySheet";
import { escapeMarkup, writeRuns } from "./writeCueMarkup";
import {
  type CueParagraph,
  splitCueParagraphs,
} from "../subtitle-layout/cueParagraphs";
import { describeLanguage } from "../text/languages";
import { getTextDirection } from "../text/textDirection";

/** All but the line feed. Fonts have no glyphs for them. */
const CONTROL_CHARACTERS = /[^\P{Cc}\n]/gu;
const HANGUL_SYLLABLE = /[\uAC00-\uD7A3]/;

/** By default CSS breaks Korean between any two syllables, although it has spaces between words. */
const writeParagraph = ({ direction, runs }: CueParagraph): string => {
  const markup = writeRuns(runs, escapeMarkup);
  const className = HANGUL_SYLLABLE.test(markup) ? "korean" : direction;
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

/** The heading is aligned with the first cue in its column. */
const writeColumnHeading = (sheet: StudySheet, index: number): string => {
  const language = sheet.languages[index];
  const name =
    language === UNDETERMINED_LANGUAGE
      ? "Subtitles"
      : describeLanguage(language).name;
  const firstRow = sheet.rows.find((row) => row.cells[index].length > 0);
  const direction = getTextDirection(firstRow?.cells[index][0].text ?? "");
  return `<div class="track" dir="${direction}">${escapeMarkup(name)}</div>`;
};

/** Writes the HTML fragment that every platform prints with STUDY_SHEET_CSS. */
export const writeStudySheetHtml = (sheet: StudySheet): string => {
  const { title, languages, rows } = sheet;
  const headings = languages.map((_language, index) =>
    writeColumnHeading(sheet, index),
  );
  return [
    '<div class="sheet">',
    `<h1 dir="${getTextDirection(title)}">${escapeMarkup(title)}</h1>`,
    `<div class="row headings"><div class="time">Time</div>${headings.join("")}</div>`,
    rows.map((row) => writeRow(row, languages)).join(""),
    "</div>",
  ]
    .join("")
    .replace(CONTROL_CHARACTERS, " ");
};
