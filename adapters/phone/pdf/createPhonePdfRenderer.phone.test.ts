import { PDFDocument } from "@cantoo/pdf-lib";
import { printToFileAsync } from "expo-print";
import fs from "node:fs";
import path from "node:path";
import { Platform } from "react-native";

import { CancellationError } from "@/src/domain/cancellation";
import { buildStudySheet } from "@/src/domain/export/studySheet";
import { buildLoadedTrack } from "@/test/support/records";
import { createTemporaryDirectory } from "@/test/support/temporaryDirectory";

import { createPhonePdfRenderer } from "./createPhonePdfRenderer";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-file-system", () =>
  jest.requireActual("@/test/support/expoFileSystemMock"),
);

const SHEET = buildStudySheet("</title><img>", [
  buildLoadedTrack([[0, 1000, "<img>"]]),
]);
const printMock = jest.mocked(printToFileAsync);

let printedPath;

const renderSheet = (options) =>
  createPhonePdfRenderer().renderStudySheet(SHEET, options);

beforeEach(async () => {
  const document = await PDFDocument.create();
  document.addPage();
  printedPath = path.join(createTemporaryDirectory(), "printed.pdf");
  fs.writeFileSync(printedPath, await document.save());
  printMock.mockResolvedValue({
    uri: `file://${printedPath}`,
    numberOfPages: 1,
  });
});

test("returns the printed document", async () => {
  const document = await PDFDocument.load(await renderSheet());

  expect(document.getPageCount()).toBe(1);
});

test("deletes the file that expo-print wrote to the cache", async () => {
  await renderSheet();

  expect(fs.existsSync(printedPath)).toBe(false);
});

test("uses an @page margin only on Android, which ignores the margins option", async () => {
  await renderSheet();

  expect(printMock.mock.lastCall[0].html.includes("@page")).toBe(
    Platform.OS === "android",
  );
});

test("escapes markup in the title and in cues", async () => {
  await renderSheet();

  expect(printMock.mock.lastCall[0].html).not.toContain("<img>");
});

test("rejects as soon as it is cancelled", async () => {
  printMock.mockReturnValue(new Promise(() => {}));
  const controller = new AbortController();

  const rendering = renderSheet({ signal: controller.signal });
  controller.abort();

  await expect(rendering).rejects.toThrow(CancellationError);
});
