import {
  createSilence,
  createSpeech,
  joinSignals,
  getTimePair,
} from "@/test/support/speechSignals";

import { FRAME_MS, measureLevels } from "./audioLevels";
import { subdivideSpeech } from "./subdivideSpeech";

const subdivideSignals = (...signals) => {
  const levels = measureLevels(joinSignals(...signals));
  return subdivideSpeech(
    { startMs: 0, endMs: levels.length * FRAME_MS },
    levels,
  ).map(getTimePair);
};

test("a short pause splits the range", () => {
  expect(
    subdivideSignals(
      createSpeech(1000),
      createSilence(180),
      createSpeech(1000),
    ),
  ).toEqual([
    [0, 1040],
    [1140, 2180],
  ]);
});

test("the closure of a stop consonant does not split the range", () => {
  expect(
    subdivideSignals(
      createSpeech(1000),
      createSilence(100),
      createSpeech(1000),
    ),
  ).toEqual([[0, 2100]]);
});

test("long speech without a pause is split at its quietest point", () => {
  expect(
    subdivideSignals(createSpeech(5000), createSilence(60), createSpeech(9000)),
  ).toEqual([
    [0, 5030],
    [5030, 14_060],
  ]);
});
