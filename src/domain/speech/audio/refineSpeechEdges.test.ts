import {
  createSilence,
  createSpeech,
  createTone,
  joinSignals,
  getTimePair,
} from "@/test/support/speechSignals";

import { measureLevels } from "./audioLevels";
import { refineSpeechEdges } from "./refineSpeechEdges";

const refineRange = ([startMs, endMs], ...signals) =>
  refineSpeechEdges(
    [{ startMs, endMs }],
    measureLevels(joinSignals(...signals)),
  ).map(getTimePair);

test("a steady sound is trimmed from both edges", () => {
  expect(
    refineRange(
      [400, 2800],
      createTone(1000, 0.5),
      createSpeech(1000),
      createTone(1000, 0.5),
    ),
  ).toEqual([[970, 2030]]);
});

test("a range of steady sound is dropped", () => {
  expect(refineRange([500, 1500], createTone(2000))).toEqual([]);
});

test("a late start moves back to the end of the pause", () => {
  expect(
    refineRange(
      [1500, 3000],
      createSilence(1000),
      createSpeech(2000),
      createSilence(500),
    ),
  ).toEqual([[970, 3000]]);
});

test("the start stays when the preceding sound has no pause", () => {
  expect(refineRange([2000, 3000], createSpeech(4000))).toEqual([[2000, 3000]]);
});
