import type { DraftCue, TimeField } from "./draftCue";
import { parseTimeInput } from "./timeInput";
import type { MediaRange } from "../playback/cueRange";
import { sortByStart } from "../subtitles/cueList";

/** An error blocks saving; a warning does not. */
export type CueIssue =
  | { severity: "error"; message: string; field: TimeField }
  | { severity: "warning"; message: string };

/** The issue of each affected cue, by index. */
export type CueIssues = ReadonlyMap<number, CueIssue>;

type IndexedRange = MediaRange & { index: number };

const OVERLAP_WARNING: CueIssue = {
  severity: "warning",
  message: "Shown together with another line",
};

const createError = (field: TimeField, message: string): CueIssue => ({
  severity: "error",
  field,
  message,
});

const findInputError = (cue: DraftCue, field: TimeField): CueIssue | null => {
  const input = cue.timeInputs?.[field];
  if (input === undefined) return null;
  const timeMs = parseTimeInput(input);
  if (timeMs === null) return createError(field, "Enter a time like 1:02.5");
  return timeMs < 0 ? createError(field, "Time can't be negative") : null;
};

const findTimeError = (cue: DraftCue): CueIssue | null =>
  findInputError(cue, "startMs") ??
  findInputError(cue, "endMs") ??
  (cue.endMs > cue.startMs
    ? null
    : createError("endMs", "End must be after start"));

export const hasValidTimes = (cue: DraftCue): boolean =>
  findTimeError(cue) === null;

const isOverlapping = (first: MediaRange, second: MediaRange): boolean =>
  first.startMs < second.endMs && second.startMs < first.endMs;

/** The halves of a split share a source cue, and an overlap between them is always new. */
const isOverlapInherited = (first: DraftCue, second: DraftCue): boolean =>
  !first.sourceCues.some((source) => second.sourceCues.includes(source)) &&
  first.sourceCues.some((source) =>
    second.sourceCues.some((otherSource) => isOverlapping(source, otherSource)),
  );

/** Returns the ranges that overlap any other, in linear time. */
const findOverlappingRanges = (
  sortedRanges: IndexedRange[],
): IndexedRange[] => {
  let latestEndMs = 0;
  return sortedRanges.filter((range, position) => {
    const nextStartMs = sortedRanges[position + 1]?.startMs ?? Infinity;
    const hasOverlap = range.startMs < latestEndMs || nextStartMs < range.endMs;
    latestEndMs = Math.max(latestEndMs, range.endMs);
    return hasOverlap;
  });
};

/** An overlap that an edit made is an error on the edited cue. Any other overlap is a warning. */
const describeOverlap = (
  cues: readonly DraftCue[],
  index: number,
  overlappingRanges: readonly IndexedRange[],
): CueIssue => {
  const cue = cues[index];
  if (!cue.isRetimed) return OVERLAP_WARNING;
  const conflict = overlappingRanges.find(
    (range) =>
      range.index !== index &&
      isOverlapping(cue, range) &&
      !isOverlapInherited(cue, cues[range.index]),
  );
  if (!conflict) return OVERLAP_WARNING;
  return createError(
    conflict.index < index ? "startMs" : "endMs",
    `Overlaps line ${conflict.index + 1}`,
  );
};

/** `cues` may be in any order. */
export const validateCues = (cues: readonly DraftCue[]): CueIssues => {
  const issues = new Map<number, CueIssue>();
  const validRanges: IndexedRange[] = [];
  cues.forEach((cue, index) => {
    const error = findTimeError(cue);
    if (error) issues.set(index, error);
    else validRanges.push({ startMs: cue.startMs, endMs: cue.endMs, index });
  });
  const overlappingRanges = findOverlappingRanges(sortByStart(validRanges));
  for (const { index } of overlappingRanges)
    issues.set(index, describeOverlap(cues, index, overlappingRanges));
  return issues;
};

/** Returns the indexes of the cues that block saving, in ascending order. */
export const listErrorIndexes = (issues: CueIssues): number[] =>
  [...issues]
    .filter(([, issue]) => issue.severity === "error")
    .map(([index]) => index)
    .sort((first, second) => first - second);
