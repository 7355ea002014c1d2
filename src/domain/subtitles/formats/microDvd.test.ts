import { parseSubtitles } from "../parseSubtitles";

const parseFirstCue = (text) => parseSubtitles(text).cues[0];

test("the default frame rate is 23.976", () => {
  expect(parseFirstCue("{24}{48}a")).toEqual({
    startMs: 1001,
    endMs: 2002,
    text: "a",
  });
});

test("a cue without an end frame lasts until the next", () => {
  expect(parseFirstCue("{1}{1}25\n{25}{}a\n{50}{75}b").endMs).toBe(2000);
});

test.each([
  ["{y:i}a|b", 1],
  ["/a|b", 1],
  ["{Y:i}a|b", 3],
])("the italics of %s end at index %d", (text, end) => {
  expect(parseFirstCue(`{24}{48}${text}`).italics).toEqual([{ start: 0, end }]);
});
