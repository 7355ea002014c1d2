import { CancellationError } from "@/src/domain/cancellation";
import {
  createTestContext,
  seedMediaItem,
  seedTrack,
} from "@/test/support/createTestContext";

import {
  cancelExport,
  EXPORT_TASK_KEY,
  exportSubtitles,
} from "./exportSubtitles";

let context;
let sharedFiles;

const exportRows = async (format, rows, trackFields = {}) =>
  exportSubtitles(context, {
    title: "千尋: Ep 1",
    format,
    track: await seedTrack(context, rows, { language: "ja", ...trackFields }),
    secondTrack: await seedTrack(context, [[0, 1000, "Yes"]]),
  });

beforeEach(async () => {
  sharedFiles = [];
  context = await createTestContext({
    pdfRenderer: { renderStudySheet: jest.fn() },
    sharing: {
      async shareFile({ uri, fileName }) {
        const bytes = await context.services.files.readFile(uri);
        sharedFiles.push({ fileName, text: Buffer.from(bytes).toString() });
      },
    },
  });
  await seedMediaItem(context);
});

test("SRT holds only the first track, with its offset", async () => {
  await exportRows("srt", [[0, 1000, "はい"]], { offsetMs: 2000 });

  expect(sharedFiles).toEqual([
    {
      fileName: "千尋 Ep 1.ja.srt",
      text: "1\n00:00:02,000 --> 00:00:03,000\nはい\n\n",
    },
  ]);
});

test("an unknown language is left out of the file name", async () => {
  await exportRows("vtt", [[0, 1000]], { language: "und" });

  expect(sharedFiles[0].fileName).toBe("千尋 Ep 1.vtt");
});

test("the temporary file is deleted after sharing", async () => {
  await exportRows("txt", [[0, 1000]]);

  expect(await context.services.files.listFiles("temporary")).toEqual([]);
});

test("a track that its offset moves before the start is refused", async () => {
  await expect(
    exportRows("srt", [[0, 1000]], { offsetMs: -2000 }),
  ).rejects.toThrow("There are no lines to export");
});

test("a PDF of more than 20,000 rows is refused", async () => {
  const rows = Array.from({ length: 20_001 }, (_, index) => [
    index * 1000,
    index * 1000 + 900,
  ]);

  await expect(exportRows("pdf", rows)).rejects.toThrow("too long for a PDF");
});

test("the task shows the PDF renderer's progress", async () => {
  let progress;
  context.services.pdfRenderer.renderStudySheet.mockImplementation(
    async (_sheet, { onProgress }) => {
      onProgress(0.4);
      progress = context.tasks.getState()[EXPORT_TASK_KEY].progress;
      return new Uint8Array();
    },
  );

  await exportRows("pdf", [[0, 1000]]);

  expect(progress).toBe(0.4);
});

test("a cancelled export shares nothing", async () => {
  context.services.pdfRenderer.renderStudySheet.mockImplementation(async () => {
    cancelExport(context);
    return new Uint8Array();
  });

  await expect(exportRows("pdf", [[0, 1000]])).rejects.toThrow(
    CancellationError,
  );
  expect(sharedFiles).toEqual([]);
});
