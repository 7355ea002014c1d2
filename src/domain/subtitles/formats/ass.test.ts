import { parseSubtitles } from "../parseSubtitles";

const formatTime = (seconds) => `0:00:${seconds.toFixed(2).padStart(5, "0")}`;

const buildEvent = (
  start,
  end,
  text,
  { style = "Default", effect = "", type = "Dialogue" } = {},
) =>
  `${type}: 0,${formatTime(start)},${formatTime(end)},${style},,0,0,0,${effect},${text}`;

const parseEvents = (...lines) =>
  parseSubtitles(["[Script Info]", ...lines].join("\n")).cues;
const parseTexts = (...lines) => parseEvents(...lines).map(({ text }) => text);

const SPEECH = buildEvent(50, 51, "speech");
const SYLLABLES = ["ki", "mi", "no", "na", "ma", "e"];

test("follows the field order of Format", () => {
  expect(
    parseEvents(
      "Format: End, Start, Text",
      "Dialogue: 0:00:02.00,0:00:01.00,a, b",
    ),
  ).toEqual([{ startMs: 1000, endMs: 2000, text: "a, b" }]);
});

test.each([
  ["a \\N\\N b", "a\nb"],
  ["a\\nb\\hc", "a b\u00a0c"],
  ["a{translator note}b", "ab"],
  ["\\{a\\} {b", "{a} {b"],
  ["{\\p1}m 0 0 l 1 1{\\p0}label", "label"],
  ["{\\pbo2\\iclip(1,1,2,2)}text", "text"],
])("the text %j becomes %j", (markup, expectedText) => {
  expect(parseTexts(buildEvent(1, 2, markup))).toEqual([expectedText]);
});

test("italics follow the style, overrides and resets", () => {
  const [cue] = parseEvents(
    "Format: Name, Italic",
    "Style: Thought,-1",
    buildEvent(1, 2, "a{\\i0}b{\\r}c", { style: "Thought" }),
  );
  expect(cue.italics).toEqual([
    { start: 0, end: 1 },
    { start: 2, end: 3 },
  ]);
});

describe("signs", () => {
  test.each([
    ["{\\pos(1,2)}EXIT", "Default", true],
    ["EXIT", "EpisodeTitle", true],
    ["EXIT", "sign_01", true],
    ["{\\an8}Hello", "Default", undefined],
    ["Hello", "Subtitle", undefined],
  ])("%j in the style %s has isSign %s", (markup, style, expected) => {
    expect(
      parseEvents(buildEvent(1, 2, markup, { style }), SPEECH)[0].isSign,
    ).toBe(expected);
  });

  test("a script that positions every line is dialogue", () => {
    const cues = parseEvents(
      buildEvent(1, 2, "{\\pos(1,2)}Good morning"),
      buildEvent(3, 4, "{\\pos(3,4)}Good night"),
    );
    expect(cues.map(({ isSign }) => isSign)).toEqual([undefined, undefined]);
  });

  test("the frames of an animated sign are one cue", () => {
    const frames = [0, 1, 2].map((index) =>
      buildEvent(
        1 + index * 0.04,
        1.04 + index * 0.04,
        `{\\pos(${index},0)}EXIT`,
      ),
    );
    expect(parseEvents(...frames, SPEECH).slice(0, -1)).toEqual([
      { startMs: 1000, endMs: 1120, text: "EXIT", isSign: true },
    ]);
  });

  test("simultaneous one-word signs are all kept", () => {
    const labels = ["Paris", "Lyon", "Nice", "Lille", "Nantes", "Brest"];
    expect(
      parseTexts(
        ...labels.map((label) =>
          buildEvent(1, 5, `{\\pos(1,2)}${label}`, { style: "Sign" }),
        ),
      ),
    ).toEqual(labels);
  });
});

test("a line spoken twice in succession is two cues", () => {
  expect(parseTexts(buildEvent(1, 2, "No!"), buildEvent(2, 3, "No!"))).toEqual([
    "No!",
    "No!",
  ]);
});

describe("karaoke", () => {
  const generatedEvents = SYLLABLES.map((syllable, index) =>
    buildEvent(1 + index * 0.1, 5, `{\\pos(${index},0)}${syllable}`, {
      effect: "fx",
    }),
  );

  test("the templater's source line replaces its generated syllables", () => {
    const source = buildEvent(1, 5, "{\\k10}ki{\\k10}mi {\\k10}no namae", {
      effect: "karaoke",
      type: "Comment",
    });
    expect(parseTexts(source, ...generatedEvents)).toEqual(["kimi no namae"]);
  });

  test("overlapping syllables without a source line are dropped", () => {
    expect(parseTexts(...generatedEvents, SPEECH)).toEqual(["speech"]);
  });

  test("consecutive syllables are joined", () => {
    expect(
      parseTexts(
        ...SYLLABLES.map((syllable, index) =>
          buildEvent(index / 4, (index + 1) / 4, `{\\pos(1,1)}${syllable}`),
        ),
      ),
    ).toEqual(["ki mi no na ma e"]);
  });

  test("short positioned lines at the pace of dialogue stay separate", () => {
    const replies = ["はい", "ええ", "何?", "うん", "そう"];
    expect(
      parseTexts(
        ...replies.map((reply, index) =>
          buildEvent(index * 2, index * 2 + 2, `{\\pos(1,1)}${reply}`),
        ),
      ),
    ).toEqual(replies);
  });

  test("a line repeated with a moving highlight is one cue", () => {
    expect(
      parseEvents(
        buildEvent(1, 2, "{\\c&HFF&}la{\\r} vie"),
        buildEvent(2, 3, "la {\\c&HFF&}vie"),
      ),
    ).toEqual([{ startMs: 1000, endMs: 3000, text: "la vie" }]);
  });
});

test("the last field is the text even when Format misnames it", () => {
  expect(
    parseTexts(
      "Format: Start, End, Texto",
      "Dialogue: 0:00:01.00,0:00:02.00,a",
    ),
  ).toEqual(["a"]);
});
