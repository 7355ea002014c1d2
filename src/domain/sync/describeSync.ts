import formatDuration from "format-duration";

import type { CueContent } from "@/src/data/cue";

import type { Alignment } from "./alignment";
import type { SyncResult } from "./syncCues";
import { formatCount } from "../text/formatCount";

/** One correction, in the learner's words. */
export type SyncFinding = {
  kind: "offset" | "drift" | "cuts" | "omittedLines";
  title: string;
  detail: string;
};

/** A smaller shift is not noticeable. */
const IN_SYNC_TOLERANCE_MS = 80;
const HOUR_MS = 3_600_000;
const MAX_LISTED_CUTS = 6;

/** Formats the magnitude of `durationMs` as "2.5 s" or "2 min 34 s". */
export const formatShift = (durationMs: number): string => {
  const seconds = Math.round(Math.abs(durationMs) / 100) / 10;
  if (seconds < 60) return `${seconds} s`;
  const wholeSeconds = Math.round(seconds);
  const minutesText = `${Math.floor(wholeSeconds / 60)} min`;
  return wholeSeconds % 60 === 0
    ? minutesText
    : `${minutesText} ${wholeSeconds % 60} s`;
};

export const isNoticeableShift = (shiftMs: number): boolean =>
  Math.abs(shiftMs) >= IN_SYNC_TOLERANCE_MS;

export const formatOmittedCount = (lineCount: number): string =>
  `${formatCount(lineCount, "line")} left out`;

const describeOffset = (shiftMs: number): SyncFinding => ({
  kind: "offset",
  title: `Started ${formatShift(shiftMs)} too ${shiftMs < 0 ? "late" : "early"}`,
  detail: `The lines now come ${shiftMs < 0 ? "sooner" : "later"}.`,
});

const describeDrift = (scale: number): SyncFinding => ({
  kind: "drift",
  title: `Drifted ${formatShift(HOUR_MS / scale - HOUR_MS)} an hour`,
  detail: "They were made for a copy with another frame rate.",
});

const describeCuts = ({ scale, sections }: Alignment): SyncFinding => {
  const times = sections
    .slice(1)
    .map(({ startMs, offsetMs }) =>
      formatDuration(Math.max(0, startMs * scale + offsetMs)),
    );
  const unlistedCount = times.length - MAX_LISTED_CUTS;
  const suffix = unlistedCount > 0 ? ` and ${unlistedCount} more` : "";
  return {
    kind: "cuts",
    title:
      times.length === 1
        ? "1 break or cut scene"
        : `${times.length} breaks or cut scenes`,
    detail: `Corrected at ${times.slice(0, MAX_LISTED_CUTS).join(", ")}${suffix}.`,
  };
};

const describeOmittedLines = (lineCount: number): SyncFinding => ({
  kind: "omittedLines",
  title: formatOmittedCount(lineCount),
  detail: "That part seems to be missing from this copy.",
});

/**
 * Lists how `result` differs from `track` as the learner saw it, with its offset applied.
 * The list is empty when the track was already in sync.
 */
export const listSyncFindings = (
  track: { cues: readonly CueContent[]; offsetMs: number },
  { cues, alignment }: SyncResult,
): SyncFinding[] => {
  const { scale, sections } = alignment;
  const getShiftMs = ({ startMs }: CueContent): number =>
    startMs * (scale - 1) + sections[0].offsetMs - track.offsetMs;
  const initialShiftMs = getShiftMs(track.cues[0]);
  const driftMs =
    getShiftMs(track.cues[track.cues.length - 1]) - initialShiftMs;
  const omittedCount = track.cues.length - cues.length;

  const findings: SyncFinding[] = [];
  if (isNoticeableShift(initialShiftMs))
    findings.push(describeOffset(initialShiftMs));
  if (isNoticeableShift(driftMs)) findings.push(describeDrift(scale));
  if (sections.length > 1) findings.push(describeCuts(alignment));
  if (omittedCount > 0) findings.push(describeOmittedLines(omittedCount));
  return findings;
};
