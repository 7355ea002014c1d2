import fc from "fast-check";
import minBy from "lodash/minBy";

import { DEFAULT_TRACK_STYLES } from "@/src/data/subtitleStyle";

import { layOutCaption } from "./layOutCaption";

const FRAME_SIZE = { width: 360, height: 640 };

/** Every character is 1 em wide, so a row of track A holds 16. */
const measureText = (text, font) => [...text].length * font.size;

const layOutCues = (a, b = null) =>
  layOutCaption(
    { startMs: 0, endMs: 1, cues: { a, b } },
    {
      frameSize: FRAME_SIZE,
      trackStyles: DEFAULT_TRACK_STYLES,
      languages: { a: "ja", b: "en" },
    },
    measureText,
  );

const listTexts = ({ spans }) => spans.map((span) => span.text.slice(1, -1));

test("text wraps between words", () => {
  expect(listTexts(layOutCues([{ text: "one two three four five" }]))).toEqual([
    "one two three",
    "four five",
  ]);
});

test("a Japanese row does not start with a full stop", () => {
  expect(listTexts(layOutCues([{ text: `${"あ".repeat(16)}。` }]))).toEqual([
    "あ".repeat(15),
    "あ。",
  ]);
});

test("punctuation stays on the row of its italic word", () => {
  const { spans } = layOutCues([
    { text: "it is absolutely!", italics: [{ start: 6, end: 16 }] },
  ]);
  expect(spans[2].baselineY).toBe(spans[1].baselineY);
});

test("a reading is centred above its base", () => {
  const [base, reading] = layOutCues([
    { text: "東京へ", rubies: [{ start: 0, end: 2, reading: "とうきょう" }] },
  ]).spans;
  expect(reading.centerX).toBe(base.centerX);
  expect(reading.baselineY).toBeLessThan(base.baselineY - base.font.size);
});

test("the runs of an Arabic row go from right to left", () => {
  const { spans } = layOutCues([
    { text: "مرحبا بك", italics: [{ start: 6, end: 8 }] },
  ]);
  expect(minBy(spans, "centerX").text).toContain("بك");
});

test("each line has its own direction", () => {
  const { spans } = layOutCues([{ text: "مرحبا.\nHello." }]);
  expect(spans.map((span) => span.text[0])).toEqual(["\u202B", "\u202A"]);
});

test("track A does not move when track B has no cue", () => {
  const cues = [{ text: "line" }];
  expect(layOutCues(cues, []).boxes).toEqual([layOutCues(cues, cues).boxes[0]]);
});

describe("any text", () => {
  const arbitraryText = fc.string({
    unit: fc.constantFrom(..."ab .!あ。「ยم😀", "น้", "abcdefghijklmnopqrst"),
    maxLength: 80,
    size: "max",
  });

  test("keeps its visible characters", () => {
    fc.assert(
      fc.property(arbitraryText, (text) => {
        const drawnText = listTexts(layOutCues([{ text }])).join("");
        expect(drawnText.replaceAll(" ", "")).toBe(text.replaceAll(" ", ""));
      }),
    );
  });

  test("is no wider than the frame", () => {
    fc.assert(
      fc.property(arbitraryText, (text) => {
        for (const box of layOutCues([{ text }]).boxes)
          expect(box.width).toBeLessThanOrEqual(FRAME_SIZE.width);
      }),
    );
  });
});

test("a sign is drawn at the top of the frame, apart from the dialogue", () => {
  const [signBox, dialogueBox] = layOutCues([
    { text: "おはよう" },
    { text: "職員室", isSign: true },
  ]).boxes;
  expect(signBox.y).toBeLessThan(FRAME_SIZE.height * 0.1);
  expect(dialogueBox.y).toBeGreaterThan(FRAME_SIZE.height * 0.8);
});
