import {
  createSilence,
  createTone,
  joinSignals,
} from "@/test/support/speechSignals";

import { measureLevels, SAMPLES_PER_MS } from "./audioLevels";
import { normalizeLevel } from "./normalizeLevel";

const normalizeSamples = (samples) =>
  normalizeLevel(samples, measureLevels(samples));

const QUIET_THEN_LOUD = joinSignals(
  createTone(4000, 0.004),
  createTone(4000, 0.9),
);

test("a quiet and a loud passage reach the same level", () => {
  const output = normalizeSamples(QUIET_THEN_LOUD);
  expect(output[1000 * SAMPLES_PER_MS]).toBe(output[7000 * SAMPLES_PER_MS]);
});

test("a sudden loud sound is not clipped", () => {
  expect(
    normalizeSamples(QUIET_THEN_LOUD).some((sample) => sample > 7000),
  ).toBe(false);
});

test("silence stays silent", () => {
  expect(
    normalizeSamples(createSilence(500)).every((sample) => sample === 0),
  ).toBe(true);
});
