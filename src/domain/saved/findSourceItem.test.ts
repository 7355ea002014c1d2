import { buildMediaItem } from "@/test/support/records";
import { buildSavedLine } from "@/test/support/savedLines";

import { findSourceItem } from "./findSourceItem";
import { createSavedLineId } from "./savedLineContent";

const FILM = buildMediaItem({
  originalFile: { name: "Film.mkv", sizeBytes: 100 },
});
const LINE = buildSavedLine({
  id: createSavedLineId(FILM, "Hola"),
  text: "Hola",
});

test("finds a file that was imported again under another title", () => {
  const item = { ...FILM, id: "media-2", title: "Película" };
  expect(findSourceItem(LINE, [item])).toBe(item);
});

test("ignores another file with the same title", () => {
  const item = { ...FILM, originalFile: { name: "Film.mkv", sizeBytes: 200 } };
  expect(findSourceItem(LINE, [item])).toBeUndefined();
});
