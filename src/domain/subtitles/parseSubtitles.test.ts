import fc from "fast-check";
import { setImmediate } from "node:timers/promises";

import { assertValidCues } from "@/test/support/assertValidCues";
import { SUBTITLE_DOCUMENTS } from "@/test/support/subtitleDocuments";
import { parseCueRows } from "@/test/support/subtitleSamples";

import { SubtitleLimitError } from "./limits";
import { parseSubtitles } from "./parseSubtitles";

const EXPECTED_ROWS = [
  [1000, 2000, "Sí, claro"],
  [3000, 4000, "1989\n雨"],
];
const SYNTAX_TOKENS = [
  "\n",
  "\r",
  " ",
  "<",
  ">",
  "{",
  "}",
  "[",
  "]",
  "\\",
  "&",
  ":",
  ",",
  "|",
  "-->",
  "<i>",
  "<rt>",
  "{\\",
  "<!--",
  "<font ",
  "<p ",
  "9",
  "9".repeat(400),
];

const mutationArbitrary = fc.record({
  index: fc.nat(),
  deleteCount: fc.nat(12),
  insertion: fc.oneof(
    fc.constantFrom(...SYNTAX_TOKENS),
    fc.string({ unit: "binary", maxLength: 4 }),
  ),
});

const applyMutation = (text, { index, deleteCount, insertion }) => {
  const start = index % (text.length + 1);
  return text.slice(0, start) + insertion + text.slice(start + deleteCount);
};

describe.each(Object.entries(SUBTITLE_DOCUMENTS))("%s", (format, document) => {
  test("is detected from its content", () => {
    expect(parseCueRows(document)).toEqual(EXPECTED_ROWS);
  });

  test.each(["\r\n", "\r", "\r\r\n", " \t\n"])(
    "the line break %j changes nothing",
    (lineBreak) => {
      expect(parseCueRows(document.replaceAll("\n", lineBreak))).toEqual(
        EXPECTED_ROWS,
      );
    },
  );

  test("a byte order mark changes nothing", () => {
    expect(parseCueRows(`\ufeff${document}`)).toEqual(EXPECTED_ROWS);
  });

  test("null padding changes nothing", () => {
    expect(parseCueRows(document + "\0".repeat(50_000))).toEqual(EXPECTED_ROWS);
  });

  test("additional blank lines change nothing", () => {
    // In WebVTT, a blank line inside a cue's text ends the cue.
    const lineBreakPattern = format === "vtt" ? /^|\n(?!<ruby>)/g : /^|\n/g;
    fc.assert(
      fc.property(
        fc.infiniteStream(fc.constantFrom("\n", "\r\n", "\n\n", "\n\r\n\n")),
        (lineBreaks) => {
          expect(
            parseCueRows(
              document.replace(lineBreakPattern, () => lineBreaks.next().value),
            ),
          ).toEqual(EXPECTED_ROWS);
        },
      ),
    );
  });

  test("a mutated document yields only valid cues", () => {
    fc.assert(
      fc.property(
        fc.array(mutationArbitrary, { maxLength: 6 }),
        (mutations) => {
          assertValidCues(
            parseSubtitles(mutations.reduce(applyMutation, document)).cues,
          );
        },
      ),
      { numRuns: 500 },
    );
  });

  // Quadratic behaviour at this size would exceed the test timeout.
  test("a long run of any syntax token is parsed or refused", async () => {
    for (const token of SYNTAX_TOKENS) {
      // The timeout can fire only between turns of the event loop.
      await setImmediate();
      try {
        assertValidCues(
          parseSubtitles(
            document.replace("1989", token.repeat(400_000 / token.length)),
          ).cues,
        );
      } catch (error) {
        expect(error).toBeInstanceOf(SubtitleLimitError);
      }
    }
  });
});

test("sorts by start time and keeps file order on ties", () => {
  const text =
    "00:05.000 --> 00:09.000\nb\n\n00:05.000 --> 00:06.000\nc\n\n00:01.000 --> 00:02.000\na";
  expect(parseSubtitles(text).cues.map((cue) => cue.text)).toEqual([
    "a",
    "b",
    "c",
  ]);
});

test("another format's signature inside a cue does not change the format", () => {
  expect(
    parseSubtitles("00:01,000 --> 00:02,000\nWEBVTT\n[00:01.00] <tt>").format,
  ).toBe("srt");
});
