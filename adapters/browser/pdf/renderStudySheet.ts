import { PDFDocument, PDFName, type PDFRef } from "@cantoo/pdf-lib";

import type { StudySheet } from "@/src/domain/export/studySheet";
import { PAGE } from "@/src/domain/export/studySheetStyle";

import { layOutFooter, layOutRows } from "./layout/layOutSheet";
import { loadColumns } from "./layout/loadColumns";
import { paginateRows } from "./layout/paginateRows";
import { addLargeStream } from "./output/addStream";
import { addStructureTree } from "./output/addStructureTree";
import { addType3Font } from "./output/addType3Font";
import { createFontEncoder } from "./output/createFontEncoder";
import {
  writeBodyStream,
  writeFooterStream,
} from "./output/writeContentStream";
import type { ProgressCallback } from "../workers/throttleProgress";

export const renderStudySheet = async (
  sheet: StudySheet,
  onProgress: ProgressCallback,
): Promise<Uint8Array> => {
  const columns = await loadColumns(sheet);
  const document = await PDFDocument.create();
  document.setTitle(sheet.title);
  document.setCreator("Cuewren");
  document.setLanguage(sheet.languages[0]);
  const { context } = document;
  const encoder = createFontEncoder();
  const tagPage = addStructureTree(document, sheet.languages);

  const bodies: PDFRef[] = [];
  for (const content of paginateRows(layOutRows(sheet, columns, onProgress))) {
    tagPage(document.addPage([PAGE.width, PAGE.height]), content);
    bodies.push(
      await addLargeStream(context, writeBodyStream(content, encoder)),
    );
  }
  const footers = bodies.map((_body, index) => {
    const content = layOutFooter(`${index + 1} / ${bodies.length}`, columns);
    return context.register(
      context.stream(writeFooterStream(content, encoder)),
    );
  });
  const fonts = encoder.encodings.map(({ name, clusters }) => [
    name,
    addType3Font(context, clusters),
  ]);
  const resources = context.register(
    context.obj({ Font: Object.fromEntries(fonts) }),
  );

  document.getPages().forEach(({ node }, index) => {
    node.set(PDFName.Contents, context.obj([bodies[index], footers[index]]));
    node.set(PDFName.Resources, resources);
  });
  return document.save({ useObjectStreams: false, objectsPerTick: Infinity });
};
