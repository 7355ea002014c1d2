import type { FilePrintOptions } from "expo-print";
import type { PlatformOSType } from "react-native";

import type { StudySheet } from "@/src/domain/export/studySheet";
import { PAGE } from "@/src/domain/export/studySheetStyle";
import { escapeMarkup } from "@/src/domain/export/writeCueMarkup";

import { STUDY_SHEET_CSS } from "./studySheetCss";
import { writeStudySheetHtml } from "./writeStudySheetHtml";

const UNSCALED_TEXT_ZOOM = 100;

/** iOS takes the page margins from `margins`; Android ignores that option and reads the `@page` rule. */
export const createPrintOptions = (
  sheet: StudySheet,
  platform: PlatformOSType,
): FilePrintOptions => {
  const { width, height, margin } = PAGE;
  const pageRule = platform === "ios" ? "" : `@page { margin: ${margin}pt; }`;
  return {
    html: `<!DOCTYPE html>
<meta charset="utf-8">
<title>${escapeMarkup(sheet.title)}</title>
<style>
${pageRule}
${STUDY_SHEET_CSS}
</style>
${writeStudySheetHtml(sheet)}`,
    width,
    height,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise apply the system font scale to the printed page.
    textZoom: UNSCALED_TEXT_ZOOM,
  };
};
