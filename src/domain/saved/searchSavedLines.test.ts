import { buildSavedLine, buildWord } from "@/test/support/savedLines";

import { searchSavedLines } from "./searchSavedLines";

const OLDER_LINE = buildSavedLine({
  text: "Aquí hablamos.",
  mediaTitle: "Roma",
  words: [buildWord()],
});
const NEWER_LINE = buildSavedLine({
  text: "No.",
  translation: "",
  createdAt: "2026-06-01T00:00:00.000Z",
});

test.each(["AQUI", "tomorrow", "hablar", "speak", "roma"])(
  "finds a line by %s",
  (query) => {
    expect(searchSavedLines([OLDER_LINE, NEWER_LINE], query)).toEqual([
      OLDER_LINE,
    ]);
  },
);

test("a blank query lists all lines, newest first", () => {
  expect(searchSavedLines([OLDER_LINE, NEWER_LINE], " ")).toEqual([
    NEWER_LINE,
    OLDER_LINE,
  ]);
});
