import type { FilePrintOptions } from "expo-print";
import type { PlatformOSType } from "react-native";

import type { StudySheet } from "@/src/domain/export/studySheet";
import {
  PAGE_POINTS,
  STUDY_SHEET_CSS,
} from "@/src/domain/export/studySheetStyle";
import { escapeMarkup } from "@/src/domain/export/writeCueMarkup";
import { writeStudySheetHtml } from "@/src/domain/export/writeStudySheetHtml";

const UNSCALED_TEXT_ZOOM = 100;

/** iOS takes the page margins from `margins`; Android ignores that option and reads the `@page` rule. */
export const createPrintOptions = (
  sheet: StudySheet,
  platform: PlatformOSType,
): FilePrintOptions => {
  const { width, height, margin } = PAGE_POINTS;
  const pageRule = platform === "ios" ? "" : `@page { margin: ${margin}pt; }`;
  return {
    html: `<!DOCTYPE html>
<meta charset="utf-8">
<title>${escapeMarkup(sheet.title)}</title>
<style>
${pageRule}
body { margin: 0; font-family: sans-serif; -webkit-text-size-adjust: none; }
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
