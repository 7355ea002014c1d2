import fc from "fast-check";
import range from "lodash/range";
import uniq from "lodash/uniq";

import { createTranslationSchedule } from "./translationSchedule";

const CUE_INTERVAL_MS = 4000;

/** Ten of these lines fill a batch. */
const buildLines = (lineCount) =>
  range(lineCount).map((index) => `${index} `.padEnd(50, "x"));

const createSchedule = (lines, getCueTimeMs) =>
  createTranslationSchedule(
    lines.map((text, index) => ({
      startMs: index * CUE_INTERVAL_MS,
      endMs: (index + 1) * CUE_INTERVAL_MS,
      text,
    })),
    new Map(),
    getCueTimeMs,
  );

test("each distinct text is sent once, wherever the playhead moves", () => {
  const lineArbitrary = fc.constantFrom(...buildLines(60));
  fc.assert(
    fc.property(
      fc.array(lineArbitrary, { maxLength: 100, size: "max" }),
      fc.infiniteStream(fc.nat(120 * CUE_INTERVAL_MS)),
      (lines, positionsMs) => {
        const { batches } = createSchedule(
          lines,
          () => positionsMs.next().value,
        );
        expect([...batches].flat().sort()).toEqual(uniq(lines).sort());
      },
    ),
  );
});

test.each([1500, 15_000])(
  "a track of %i lines is saved fewer than ten times",
  (lineCount) => {
    const schedule = createSchedule(buildLines(lineCount), () => 0);
    const markSaved = jest.spyOn(schedule, "markSaved");
    for (const texts of schedule.batches) {
      schedule.markTranslated(texts);
      if (schedule.isSaveDue()) schedule.markSaved();
    }
    expect(markSaved.mock.calls.length).toBeLessThan(10);
  },
);

test.each([
  [0, false],
  [490, true],
  [501, false],
])(
  "with line 500 unsaved and the playhead at line %i, isSaveDue is %s",
  (lineIndex, expected) => {
    const lines = buildLines(1000);
    const schedule = createSchedule(lines, () => lineIndex * CUE_INTERVAL_MS);
    schedule.markSaved();
    schedule.markTranslated([lines[500]]);
    expect(schedule.isSaveDue()).toBe(expected);
  },
);

test("lines that are names of Object properties count as text", () => {
  const lines = ["__proto__", "constructor"];
  const schedule = createSchedule(lines, () => 0);
  schedule.markTranslated(lines);
  expect(schedule.getProgress()).toBe(1);
});
