import fc from "fast-check";

import { buildCues as buildSegments } from "@/test/support/records";
import { buildRegion } from "@/test/support/speechSignals";

import { buildCues, MAX_CUE_MS } from "./buildCues";
import { measureWidth } from "./words";
import { MAX_LINE_WIDTH } from "./wrapLines";

const buildRows = (segmentRows, regionPairs) =>
  buildCues(buildSegments(segmentRows), regionPairs.map(buildRegion)).map(
    ({ startMs, endMs, text }) => [startMs, endMs, text],
  );

const buildTexts = (text) =>
  buildRows([[0, 6000, text]], [[0, 6000]]).map((row) => row[2]);

describe("timing", () => {
  test("window times map back to the media", () => {
    expect(
      buildRows(
        [
          [0, 2000, " Good morning."],
          [2000, 3000, " Hello."],
        ],
        [
          [10_000, 12_000],
          [50_000, 51_000],
        ],
      ),
    ).toEqual([
      [10_000, 12_000, "Good morning."],
      [50_000, 51_000, "Hello."],
    ]);
  });

  test.each([-800, 800])(
    "edges lie on the pause when a timestamp is off by %d ms",
    (errorMs) => {
      expect(
        buildRows(
          [
            [0, 2500 + errorMs, " We should leave before it gets dark."],
            [2500 + errorMs, 5000, " I will go and bring the car around."],
          ],
          [
            [1000, 3500],
            [3900, 6400],
          ],
        ),
      ).toEqual([
        [1000, 3500, "We should leave before it gets dark."],
        [3900, 6400, "I will go and bring the car around."],
      ]);
    },
  );

  test("the sentences of one segment are matched to its pauses", () => {
    expect(
      buildRows(
        [[0, 4200, " No. I have never been there before. Have you?"]],
        [
          [0, 700],
          [1200, 3700],
          [9000, 10_000],
        ],
      ),
    ).toEqual([
      [0, 700, "No."],
      [1200, 3700, "I have never been there before."],
      [9000, 10_000, "Have you?"],
    ]);
  });

  test("a sentence continues across a short pause", () => {
    expect(
      buildRows(
        [[0, 2000, " I think that it works."]],
        [
          [0, 1000],
          [1300, 2300],
        ],
      ),
    ).toEqual([[0, 2300, "I think that it works."]]);
  });

  test("a sentence is split at a long pause", () => {
    expect(
      buildRows(
        [[0, 2000, " If it rains, we stay here."]],
        [
          [0, 1000],
          [5000, 6000],
        ],
      ),
    ).toEqual([
      [0, 1000, "If it rains,"],
      [5000, 6000, "we stay here."],
    ]);
  });

  test("a full stop without a pause does not end a cue", () => {
    expect(buildTexts(" Ask Dr. Brown.")).toEqual(["Ask Dr. Brown."]);
  });

  test("a region between two segments gets no cue", () => {
    expect(
      buildRows(
        [
          [0, 2000, " That was very funny."],
          [4000, 6000, " Tell me another one."],
        ],
        [
          [0, 2000],
          [5000, 7000],
          [10_000, 12_000],
        ],
      ),
    ).toEqual([
      [0, 2000, "That was very funny."],
      [10_000, 12_000, "Tell me another one."],
    ]);
  });

  test("a short text is not stretched over a long region", () => {
    expect(buildRows([[4000, 5000, " Look out!"]], [[0, 10_000]])).toEqual([
      [4000, 5000, "Look out!"],
    ]);
  });

  test("a boundary inside continuous speech moves to the quietest point nearby", () => {
    const region = buildRegion([0, 4000]);
    region.audio.levels.fill(0, 212, 218);
    const [firstCue] = buildCues(
      buildSegments([
        [0, 2000, " Come here."],
        [2000, 4000, " Sit down."],
      ]),
      [region],
    );
    expect(firstCue.endMs).toBe(2150);
  });
});

describe("layout", () => {
  test("a long sentence is split at its clause into balanced lines", () => {
    expect(
      buildTexts(
        " When the last train had finally left the station, the two old friends walked home along the river.",
      ),
    ).toEqual([
      "When the last train had\nfinally left the station,",
      "the two old friends walked\nhome along the river.",
    ]);
  });

  test("Japanese wraps at its punctuation and gains no spaces", () => {
    expect(
      buildTexts(
        "今日は天気がとてもいいので、みんなで公園へ散歩に行きましょう。",
      ),
    ).toEqual([
      "今日は天気がとてもいいので、\nみんなで公園へ散歩に行きましょう。",
    ]);
  });
});

describe("hallucinations", () => {
  test.each([
    " [BLANK_AUDIO]",
    " (música)",
    " *laughs*",
    " ♪ ♪",
    " ...",
    " Subtítulos por la comunidad de Amara.org",
  ])("%s yields no cue", (text) => {
    expect(buildTexts(text)).toEqual([]);
  });

  test("text that starts after the end of the audio is dropped", () => {
    expect(
      buildRows(
        [
          [0, 1000, " Bye."],
          [1000, 30_000, " Thanks for watching."],
        ],
        [[0, 1000]],
      ),
    ).toEqual([[0, 1000, "Bye."]]);
  });

  test("a looping phrase is kept once", () => {
    expect(buildTexts(" I don't know.".repeat(9))).toEqual(["I don't know."]);
  });

  test("a looping syllable is shortened", () => {
    expect(buildTexts("哈".repeat(90))).toEqual(["哈哈哈"]);
  });

  test("a word that the speaker repeats is kept", () => {
    expect(buildTexts(" No, no, no, no!")).toEqual(["No, no, no, no!"]);
  });

  test("a truncated multi-byte character is removed", () => {
    expect(buildTexts("你好\uFFFD")).toEqual(["你好"]);
  });
});

describe("for any timestamps", () => {
  const regionsArbitrary = fc
    .array(fc.tuple(fc.nat(300), fc.integer({ min: 15, max: 1200 })), {
      minLength: 1,
      maxLength: 8,
    })
    .map((frameCounts) => {
      let endMs = 0;
      return frameCounts.map(([pauseFrames, speechFrames]) => {
        const startMs = endMs + pauseFrames * 10;
        endMs = startMs + speechFrames * 10;
        return buildRegion([startMs, endMs]);
      });
    });
  const suffixesArbitrary = fc.array(
    fc.constantFrom("", "", "ation", ",", ".", "語"),
    { maxLength: 25, size: "max" },
  );
  const segmentsArbitrary = fc
    .array(fc.tuple(fc.nat(149), fc.nat(32_000), suffixesArbitrary), {
      maxLength: 4,
    })
    .map((rows) =>
      rows.map(([startMs, endMs, suffixes], rowIndex) => ({
        startMs,
        endMs,
        text: suffixes
          .map((suffix, index) => ` w${rowIndex}x${index}${suffix}`)
          .join(""),
      })),
    );
  const assertForAllWindows = (check) =>
    fc.assert(
      fc.property(segmentsArbitrary, regionsArbitrary, (segments, regions) =>
        check(buildCues(segments, regions), segments, regions),
      ),
      { numRuns: 300 },
    );
  const joinCharacters = (items) =>
    items.map(({ text }) => text.replace(/\s/g, "")).join("");

  test("no text is lost, doubled or reordered", () =>
    assertForAllWindows((cues, segments) => {
      expect(joinCharacters(cues)).toBe(joinCharacters(segments));
    }));

  test("cues do not overlap", () =>
    assertForAllWindows((cues) => {
      expect(
        cues.filter((cue, index) => cue.startMs < cues[index - 1]?.endMs),
      ).toEqual([]);
    }));

  test("cues last at most 7 s", () =>
    assertForAllWindows((cues) => {
      expect(
        cues.filter((cue) => cue.endMs - cue.startMs > MAX_CUE_MS),
      ).toEqual([]);
    }));

  test("cues have at most two lines of 42 characters", () =>
    assertForAllWindows((cues) => {
      for (const { text } of cues) {
        const widths = text.split("\n").map(measureWidth);
        expect(widths.length).toBeLessThanOrEqual(2);
        expect(Math.max(...widths)).toBeLessThanOrEqual(MAX_LINE_WIDTH);
      }
    }));

  test("cues start and end in speech", () =>
    assertForAllWindows((cues, _segments, regions) => {
      const isInSpeech = (timeMs) =>
        regions.some(
          ({ startMs, endMs }) => startMs <= timeMs && timeMs <= endMs,
        );
      expect(
        cues.filter(
          (cue) => !isInSpeech(cue.startMs) || !isInSpeech(cue.endMs),
        ),
      ).toEqual([]);
    }));
});
