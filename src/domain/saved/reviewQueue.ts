import minBy from "lodash/minBy";
import sortBy from "lodash/sortBy";

import type { SavedLine } from "@/src/data/savedLine";

/** Learning steps last minutes, so they must not wait behind a backlog of other lines. */
const STATE_PRIORITIES = { Learning: 0, Relearning: 0, Review: 1, New: 2 };

/** The result is 0 or negative for a line that is due. */
export const getTimeUntilDueMs = (line: SavedLine, nowMs: number): number =>
  Date.parse(line.schedule.dueAt) - nowMs;

/** Returns the due lines in review order. */
export const listDueLines = (
  lines: readonly SavedLine[],
  nowMs: number,
): SavedLine[] =>
  sortBy(
    lines.filter((line) => getTimeUntilDueMs(line, nowMs) <= 0),
    ({ schedule }) => STATE_PRIORITIES[schedule.state],
    ({ schedule }) => schedule.dueAt,
  );

export const findEarliestDueLine = (
  lines: readonly SavedLine[],
): SavedLine | undefined => minBy(lines, ({ schedule }) => schedule.dueAt);
