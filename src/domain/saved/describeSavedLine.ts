import formatDuration from "format-duration";
import round from "lodash/round";

import type { ChosenWord } from "@/src/data/chosenWord";
import type { SavedLine } from "@/src/data/savedLine";

import { findEarliestDueLine, getTimeUntilDueMs } from "./reviewQueue";
import { formatCount } from "../text/formatCount";

export const formatLineCount = (count: number): string =>
  formatCount(count, "line");

/** Formats an interval in its largest unit, as in "10 min" or "1.5 years". The minimum is "1 min". */
export const formatInterval = (intervalMs: number): string => {
  const minutes = Math.max(1, Math.round(intervalMs / 60_000));
  if (minutes < 60) return `${minutes} min`;
  const hours = Math.round(minutes / 60);
  if (hours < 24) return formatCount(hours, "hour");
  const days = Math.round(hours / 24);
  if (days < 365) return formatCount(days, "day");
  return formatCount(round(days / 365, 1), "year");
};

export const describeDueTime = (line: SavedLine, nowMs: number): string => {
  if (line.schedule.state === "New") return "New";
  const remainingMs = getTimeUntilDueMs(line, nowMs);
  return remainingMs > 0 ? `Due in ${formatInterval(remainingMs)}` : "Due now";
};

/** Describes when the first of `lines`, of which none is due, becomes due. */
export const describeNextReview = (
  lines: readonly SavedLine[],
  nowMs: number,
): string => {
  const line = findEarliestDueLine(lines);
  return line
    ? `Next review in ${formatInterval(getTimeUntilDueMs(line, nowMs))}`
    : "";
};

export const describeSource = ({ mediaTitle, startMs }: SavedLine): string =>
  `${mediaTitle} · ${formatDuration(startMs)}`;

/** Returns "" when the reading only repeats the headword. */
export const getDistinctReading = ({
  headword,
  reading,
}: ChosenWord): string => (reading === headword ? "" : reading);
