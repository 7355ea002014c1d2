import { buildSavedLine } from "@/test/support/savedLines";

import { listDueLines } from "./reviewQueue";
import { createReviewSchedule } from "./reviewSchedule";

const buildLine = (state, dueMs) =>
  buildSavedLine({ schedule: { ...createReviewSchedule(dueMs), state } });

test("a line is due from its due time on", () => {
  const lines = [buildLine("Review", 1000), buildLine("Review", 1001)];
  expect(listDueLines(lines, 1000)).toEqual([lines[0]]);
});

test("learning steps come first, then reviews, then new lines, each by due time", () => {
  const lines = [
    buildLine("Learning", 900),
    buildLine("Review", 200),
    buildLine("Review", 300),
    buildLine("New", 100),
  ];
  expect(listDueLines([...lines].reverse(), 1000)).toEqual(lines);
});
