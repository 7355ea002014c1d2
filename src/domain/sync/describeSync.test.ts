import { buildCues } from "@/test/support/records";

import { applyAlignment } from "./alignment";
import { formatShift, listSyncFindings } from "./describeSync";

const CUES = buildCues([
  [0, 1000],
  [600_000, 601_000],
  [3_600_000, 3_601_000],
]);

const buildSection = (offsetMs, startMs = -Infinity, endMs = Infinity) => ({
  offsetMs,
  startMs,
  endMs,
});

const listFindings = ({
  sections = [buildSection(0)],
  scale = 1,
  offsetMs = 0,
}) => {
  const alignment = { scale, sections };
  return listSyncFindings(
    { cues: CUES, offsetMs },
    { alignment, cues: applyAlignment(CUES, alignment) },
  );
};

test.each([
  [2540, "2.5 s"],
  [-3000, "3 s"],
  [59_960, "1 min"],
  [154_000, "2 min 34 s"],
])("a shift of %i ms reads %s", (shiftMs, expected) => {
  expect(formatShift(shiftMs)).toBe(expected);
});

test("the shift is relative to the track's current offset", () => {
  expect(
    listFindings({ sections: [buildSection(5000)], offsetMs: 2000 }),
  ).toMatchObject([{ title: "Started 3 s too early" }]);
});

test("an unnoticeable shift is no finding", () => {
  expect(listFindings({ sections: [buildSection(40)] })).toEqual([]);
});

test("a frame-rate change is stated as drift in an hour", () => {
  expect(listFindings({ scale: 23.976 / 25 })).toMatchObject([
    { title: "Drifted 2 min 34 s an hour" },
  ]);
});

test("a cut is located in media time", () => {
  const sections = [
    buildSection(0, -Infinity, 600_000),
    buildSection(90_000, 600_000),
  ];
  expect(listFindings({ sections })).toMatchObject([
    { detail: "Corrected at 11:30." },
  ]);
});

test("lines between sections are reported as left out", () => {
  const sections = [
    buildSection(0, -Infinity, 600_000),
    buildSection(-3_000_000, 3_600_000),
  ];
  expect(listFindings({ sections }).at(-1).title).toBe("1 line left out");
});
