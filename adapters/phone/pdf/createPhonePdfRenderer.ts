import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import type { StudySheet } from "@/src/domain/export/studySheet";
import { rejectOnAbort } from "@/src/domain/rejectOnAbort";
import type { PdfRenderer } from "@/src/services/pdfRenderer";

import { createPrintOptions } from "./createPrintOptions";

const printStudySheet = async (sheet: StudySheet): Promise<Uint8Array> => {
  const { uri } = await printToFileAsync(
    createPrintOptions(sheet, Platform.OS),
  );
  const printedFile = new File(uri);
  try {
    return await printedFile.bytes();
  } finally {
    printedFile.delete();
  }
};

/** The system web view prints the sheet, with the fonts and text shaping that it uses on screen. */
export const createPhonePdfRenderer = (): PdfRenderer => ({
  async renderStudySheet(sheet, options) {
    // Printing cannot be interrupted; after a cancellation its result is discarded.
    const bytes = await rejectOnAbort(printStudySheet(sheet), options?.signal);
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- An inline require keeps pdf-lib from being evaluated at start-up.
    const pageNumbering: typeof import("./addPageNumbers") = require("./addPageNumbers");
    return pageNumbering.addPageNumbers(bytes);
  },
});
