import { buildMediaItem } from "@/test/support/records";
import { buildSavedLine, buildWord } from "@/test/support/savedLines";

import { createSavedLineId, findSavedLineChange } from "./savedLineContent";

const createId = (itemId, fileName) =>
  createSavedLineId(
    buildMediaItem({
      id: itemId,
      uri: `app://media/${itemId}`,
      originalFile: { name: fileName, sizeBytes: 10 },
    }),
    "Hola",
  );

test("a line keeps its id when its file is imported again", () => {
  expect(createId("first", "Film.mp4")).toBe(createId("second", "Film.mp4"));
});

test("the same text in another recording has another id", () => {
  expect(createId("first", "Film.mp4")).not.toBe(
    createId("second", "Sequel.mp4"),
  );
});

test.each([
  [null, {}, buildWord()],
  ["word", {}, buildWord({ headword: "mañana" })],
  ["translation", { pairedText: "Another translation" }, null],
  ["timing", { endMs: 3500 }, null],
])("finds the change %s", (expected, lineFields, word) => {
  const savedLine = buildSavedLine({
    audioUri: "app://saved-lines/1.m4a",
    words: [buildWord()],
  });
  const line = { startMs: 1000, endMs: 3000, pairedText: "", ...lineFields };
  expect(findSavedLineChange(savedLine, line, word)).toBe(expected);
});
