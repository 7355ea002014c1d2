import { expose } from "comlink";
import initializeTakumi, { render } from "takumi-pdf/no-init";

import type { StudySheet } from "@/src/domain/export/studySheet";
import {
  PAGE_NUMBER_FONT_POINTS,
  PAGE_POINTS,
  STUDY_SHEET_CSS,
} from "@/src/domain/export/studySheetStyle";
import { writeStudySheetHtml } from "@/src/domain/export/writeStudySheetHtml";

import { loadFonts, type SheetFonts } from "./loadFonts";
import { markThaiWordBoundaries } from "./markThaiWordBoundaries";
import { WorkerLoadError } from "../media/workerErrors";

const PIXELS_PER_POINT = 96 / 72;

/**
 * takumi-pdf has no ruby layout and misplaces synthesised italics. Amiri is small for its
 * nominal size.
 */
const RENDERER_CSS = `
.sheet { font-synthesis: none; }
.rtl { font-size: 1.15em; }
ruby { display: inline-block; position: relative; padding-top: 6px; }
rt { position: absolute; top: 0; left: -10em; right: -10em; font-size: 0.5em; line-height: 1; text-align: center; }
`;

const FOOTER_HTML = `<div style="width: 100%; text-align: center; font-size: ${PAGE_NUMBER_FONT_POINTS}pt"><span class="pageNumber"></span> / <span class="totalPages"></span></div>`;

const loadResources = async (sheet: StudySheet): Promise<SheetFonts> => {
  try {
    const [sheetFonts] = await Promise.all([
      loadFonts(sheet),
      initializeTakumi({ module_or_path: "/workers/takumi-pdf.wasm" }),
    ]);
    return sheetFonts;
  } catch (error) {
    throw new WorkerLoadError({ cause: error });
  }
};

const workerApi = {
  async renderStudySheet(sheet: StudySheet): Promise<Uint8Array> {
    const { fonts, fontStacks } = await loadResources(sheet);
    const fontRules = fontStacks.map(
      (stack, index) => `.track-${index} { font-family: ${stack.join()}; }`,
    );
    return render(markThaiWordBoundaries(writeStudySheetHtml(sheet)), {
      size: "a4",
      margin: PAGE_POINTS.margin * PIXELS_PER_POINT,
      css: [STUDY_SHEET_CSS, RENDERER_CSS, ...fontRules],
      footer: FOOTER_HTML,
      fonts,
      fontFamilies: fontStacks[0],
      metadata: { title: sheet.title, creator: "Cuewren" },
    });
  },
};

export type PdfWorkerApi = typeof workerApi;

expose(workerApi);
