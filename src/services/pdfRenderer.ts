import type { TaskOptions } from "@/src/domain/cancellation";
import type { StudySheet } from "@/src/domain/export/studySheet";

export type PdfRenderer = {
  /**
   * Prints `sheet` on numbered A4 pages and returns the PDF file. Rejects with a
   * UserFacingError when the renderer has no font for a character.
   */
  renderStudySheet(
    sheet: StudySheet,
    options?: TaskOptions,
  ): Promise<Uint8Array>;
};
