import sumBy from "lodash/sumBy";

import type { StudySheet } from "./studySheet";
import { UserFacingError } from "../errors";

/** A phone's web view lays out a PDF in memory as one document. */
const MAX_PDF_ROW_COUNT = 20_000;
const MAX_PDF_TEXT_LENGTH = 2_500_000;

export const assertPrintableSize = ({ rows }: StudySheet): void => {
  const textLength = sumBy(rows, (row) =>
    sumBy(row.cells.flat(), (cue) => cue.text.length),
  );
  if (rows.length > MAX_PDF_ROW_COUNT || textLength > MAX_PDF_TEXT_LENGTH) {
    throw new UserFacingError(
      "These subtitles are too long for a PDF. Export them as TXT instead.",
    );
  }
};
