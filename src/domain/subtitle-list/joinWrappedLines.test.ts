import fc from "fast-check";

import { joinWrappedLines } from "./joinWrappedLines";

test("a break inside a sentence becomes a space", () => {
  expect(joinWrappedLines("y yo\nsolo quiero")).toBe("y yo solo quiero");
});

test.each([
  ["speakers", "- Ready\n- Not yet"],
  ["sentences", "Everything is safe.\nPerfectly safe."],
  ["Japanese phrases", "今日は\n何曜日"],
  ["directions", "مرحبا\nHello"],
])("a break between %s is kept", (_description, text) => {
  expect(joinWrappedLines(text)).toBe(text);
});

test("the length is unchanged", () => {
  fc.assert(
    fc.property(fc.array(fc.string()), (lines) => {
      const text = lines.join("\n");
      expect(joinWrappedLines(text)).toHaveLength(text.length);
    }),
  );
});
