import fc from "fast-check";
import range from "lodash/range";
import sortBy from "lodash/sortBy";

import {
  countAccurateCues,
  createRandom,
  distortCues,
  generateDialogue,
  jitterCues,
  removeRandomCues,
  resegmentCues,
} from "@/dev/sync/syntheticTracks";
import { buildCues } from "@/test/support/records";

import { CancellationError } from "../cancellation";
import { STANDARD_SCALES } from "./scales";
import { createTrackReference, syncCues } from "./syncCues";

jest.setTimeout(120_000);

const DIALOGUE = generateDialogue(240, createRandom(1));

const syncToTrack = (cues, referenceCues = DIALOGUE) =>
  syncCues(cues, createTrackReference(referenceCues));

const measureAccuracy = async (expectedCues, distortion, referenceCues) => {
  const result = await syncToTrack(
    distortCues(expectedCues, distortion),
    referenceCues,
  );
  return (
    countAccurateCues(result?.cues ?? [], expectedCues) / expectedCues.length
  );
};

const assertProperty = (...propertyArguments) =>
  fc.assert(fc.asyncProperty(...propertyArguments), {
    numRuns: 8,
    endOnFailure: true,
  });

const randomArbitrary = fc.nat().map(createRandom);
const distortionArbitrary = fc.record({
  offsetMs: fc.integer({ min: -4000, max: 600_000 }),
  scale: fc.constantFrom(...STANDARD_SCALES),
  breaks: fc
    .array(fc.integer({ min: 2000, max: 240_000 }), { maxLength: 2 })
    .map((durationsMs) =>
      durationsMs.map((durationMs, index) => ({
        atMs: (index + 1) * 350_000,
        durationMs,
      })),
    ),
});

describe("for any dialogue", () => {
  test("an offset, a frame-rate change and breaks are undone", () =>
    assertProperty(
      randomArbitrary,
      distortionArbitrary,
      async (random, distortion) => {
        const cues = generateDialogue(240, random);
        expect(await measureAccuracy(cues, distortion, cues)).toBe(1);
      },
    ));

  test("breaks that only the reference has are inserted", () =>
    assertProperty(
      randomArbitrary,
      distortionArbitrary,
      async (random, distortion) => {
        const cues = generateDialogue(240, random);
        const referenceCues = distortCues(cues, distortion);
        const result = await syncToTrack(cues, referenceCues);
        expect(countAccurateCues(result.cues, referenceCues)).toBe(240);
      },
    ));

  test("an independently timed and divided translation is synced", () =>
    assertProperty(
      randomArbitrary,
      distortionArbitrary,
      async (random, distortion) => {
        const cues = generateDialogue(400, random);
        const translation = resegmentCues(
          jitterCues(cues, 300, random),
          random,
        );
        const referenceCues = removeRandomCues(cues, 0.1, random);
        expect(
          await measureAccuracy(translation, distortion, referenceCues),
        ).toBeGreaterThanOrEqual(0.95);
      },
    ));

  test("drift that matches no frame rate is undone", () =>
    assertProperty(randomArbitrary, async (random) => {
      const cues = generateDialogue(240, random);
      expect(
        await measureAccuracy(cues, { scale: random(0.9, 1.1) }, cues),
      ).toBe(1);
    }));

  test("unrelated dialogue has no match", () =>
    assertProperty(
      randomArbitrary,
      fc.integer({ min: 1, max: 400 }),
      async (random, lineCount) => {
        expect(
          await syncToTrack(
            generateDialogue(lineCount, random),
            generateDialogue(240, random),
          ),
        ).toBeNull();
      },
    ));

  test("lines keep their order", () =>
    assertProperty(
      randomArbitrary,
      distortionArbitrary,
      async (random, distortion) => {
        const result = await syncToTrack(
          distortCues(jitterCues(DIALOGUE, 300, random), distortion),
        );
        const lineNumbers = result.cues.map(({ text }) =>
          Number(text.split(" ")[1]),
        );
        expect(lineNumbers).toEqual(sortBy(lineNumbers));
      },
    ));
});

test("a track that is in sync keeps its exact times", async () => {
  expect((await syncToTrack(DIALOGUE)).cues).toEqual(DIALOGUE);
});

test("a broadcast timecode that starts at ten hours is removed", async () => {
  expect(await measureAccuracy(DIALOGUE, { offsetMs: 36_000_000 })).toBe(1);
});

test("imprecise timing is not taken for cuts", async () => {
  const { alignment } = await syncToTrack(
    jitterCues(DIALOGUE, 300, createRandom(2)),
  );
  expect(alignment.sections).toHaveLength(1);
});

describe("with a scene that was cut from the reference", () => {
  const offsetMs = DIALOGUE[100].startMs - DIALOGUE[120].startMs;
  const referenceCues = [
    ...DIALOGUE.slice(0, 100),
    ...distortCues(DIALOGUE.slice(120), { offsetMs }),
  ];

  test("the remaining lines get their exact times", async () => {
    const { cues } = await syncToTrack(DIALOGUE, referenceCues);
    expect(cues).toEqual(expect.arrayContaining(referenceCues));
  });

  test("the scene's lines never cover other lines", async () => {
    const { cues } = await syncToTrack(DIALOGUE, referenceCues);
    expect(
      cues.slice(1).filter(({ startMs }, index) => startMs < cues[index].endMs),
    ).toEqual([]);
  });
});

test.each([
  ["start", DIALOGUE.slice(100)],
  ["middle", [...DIALOGUE.slice(0, 70), ...DIALOGUE.slice(170)]],
  ["end", DIALOGUE.slice(0, 140)],
])(
  "lines are kept where the reference leaves the %s untranslated",
  async (_part, referenceCues) => {
    expect(
      await measureAccuracy(DIALOGUE, { offsetMs: 9000 }, referenceCues),
    ).toBe(1);
  },
);

test("another episode with the same opening song has no match", async () => {
  const song = DIALOGUE.slice(0, 20);
  const otherDialogue = distortCues(generateDialogue(220, createRandom(3)), {
    offsetMs: song[19].endMs,
  });
  expect(await syncToTrack([...song, ...otherDialogue])).toBeNull();
});

test("evenly spaced lines, which fit at many offsets, have no match", async () => {
  const cues = buildCues(
    Array.from({ length: 240 }, (_, index) => [
      index * 3000,
      index * 3000 + 2000,
    ]),
  );
  expect(await syncToTrack(cues.slice(50, 150), cues)).toBeNull();
});

test("a sign moves with the dialogue and keeps its fields", async () => {
  const sign = { startMs: 1000, endMs: 2000, text: "Exit", isSign: true };
  const { cues } = await syncToTrack(
    distortCues([sign, ...DIALOGUE], { offsetMs: 45_000 }),
  );
  expect(cues[0]).toEqual(sign);
});

test.each([
  ["track", [], DIALOGUE],
  ["reference", DIALOGUE, []],
])("an empty %s has no match", async (_name, cues, referenceCues) => {
  expect(await syncToTrack(cues, referenceCues)).toBeNull();
});

test("more than 20,000 spoken lines are refused", async () => {
  await expect(
    syncToTrack(generateDialogue(20_001, createRandom(1))),
  ).rejects.toThrow("too many lines");
});

test("a rejection from yieldControl stops the search", async () => {
  const yieldControl = jest.fn().mockRejectedValue(new CancellationError());
  await expect(
    syncCues(DIALOGUE, createTrackReference(DIALOGUE), yieldControl),
  ).rejects.toThrow(CancellationError);
  expect(yieldControl).toHaveBeenCalledTimes(1);
});

describe("against speech", () => {
  const CUES = DIALOGUE.slice(0, 60);
  const reference = {
    kind: "speech",
    intervals: jitterCues(CUES, 300, createRandom(2)),
  };

  test("an offset is undone", async () => {
    const result = await syncCues(
      distortCues(CUES, { offsetMs: 9000 }),
      reference,
    );

    expect(countAccurateCues(result.cues, CUES)).toBe(CUES.length);
  });

  test("there is no match when the last lines contradict the offset of the others", async () => {
    const { endMs } = CUES[44];
    const cuesInSilence = buildCues(
      range(endMs + 3000, endMs + 8000, 1000).map((startMs) => [
        startMs,
        startMs + 900,
      ]),
    );
    const laterSpeech = { startMs: endMs + 11_000, endMs: endMs + 60_000 };

    const result = await syncCues([...CUES.slice(0, 45), ...cuesInSilence], {
      kind: "speech",
      intervals: [...reference.intervals.slice(0, 45), laterSpeech],
    });

    expect(result).toBeNull();
  });
});
