import { CancellationError } from "@/src/domain/cancellation";
import {
  buildMatroska,
  createMemoryReader,
} from "@/test/support/containerBuilders";
import { createTestContext } from "@/test/support/createTestContext";

import { readEmbeddedSubtitles } from "./readEmbeddedSubtitles";

let context, reader;

beforeEach(async () => {
  reader = {
    ...createMemoryReader(buildMatroska({ clusters: [[{ data: "Hola" }]] })),
    close: jest.fn(),
  };
  context = await createTestContext({
    files: { openReader: async () => reader },
  });
});

test("returns the fields of a new track", async () => {
  expect((await readEmbeddedSubtitles(context, "film.mkv")).tracks).toEqual([
    {
      origin: "embedded",
      format: "srt",
      language: "en",
      label: null,
      cues: [{ startMs: 0, endMs: 500, text: "Hola" }],
    },
  ]);
});

test("stops when it is cancelled during reading", async () => {
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };
  await expect(
    readEmbeddedSubtitles(context, "film.mkv", options),
  ).rejects.toThrow(CancellationError);
});

test("closes the file after a read error", async () => {
  reader.readBytes = () => Promise.reject(new Error("EIO"));
  await expect(readEmbeddedSubtitles(context, "film.mkv")).rejects.toThrow(
    "EIO",
  );
  expect(reader.close).toHaveBeenCalledTimes(1);
});
