import formatDuration from "format-duration";

import type { StudySheet, StudySheetRow } from "./studySheet";

const writeRow = ({ startMs, cells }: StudySheetRow): string =>
  [`[${formatDuration(startMs)}]`, ...cells.flat().map((cue) => cue.text)].join(
    "\n",
  );

/** Writes the title, then one paragraph for each row: its time and the verbatim text of each track. */
export const writeTxt = ({ title, rows }: StudySheet): string =>
  `${[title].concat(rows.map(writeRow)).join("\n\n")}\n`;
