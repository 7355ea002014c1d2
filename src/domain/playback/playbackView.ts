import type { Cue } from "@/src/data/cue";

import { createCueIndex, type CueIndex } from "./cueIndex";
import { buildLines, isSpokenCue, type Line } from "./lines";
import { findCurrentLineIndex, findHeldLine } from "./lineSteps";
import type { SelectedTracks } from "./loadedTrack";
import type { AutoModes, MachineState } from "./machineState";
import { pairCues } from "./pairCues";

/** Limits the cues of one track on screen, since typeset files can have hundreds at once. */
const MAXIMUM_DISPLAYED_CUE_COUNT = 4;

export type TimelineOptions = {
  tracks: SelectedTracks;
  linePaddingMs: number;
  /** The media's duration; 0 when unknown. */
  durationMs: number;
};

/** The look-up structures derived from the selected tracks. */
type Timeline = {
  tracks: SelectedTracks;
  lines: Line[];
  indexA: CueIndex;
  indexB: CueIndex;
};

/** What a screen shows for a state of the machine. */
export type PlaybackView = {
  /** Also true during a repeat delay, when Pause cancels the repeat. */
  isPlaying: boolean;
  isRepeatPending: boolean;
  hasEnded: boolean;
  positionMs: number;
  cuesA: readonly Cue[];
  cuesB: readonly Cue[];
  /** The cue of track A that is being heard or was heard last. */
  currentCue: Cue | null;
};

export const INITIAL_PLAYBACK_VIEW: PlaybackView = {
  isPlaying: false,
  isRepeatPending: false,
  hasEnded: false,
  positionMs: 0,
  cuesA: [],
  cuesB: [],
  currentCue: null,
};

export const buildTimeline = ({
  tracks,
  linePaddingMs,
  durationMs,
}: TimelineOptions): Timeline => ({
  tracks,
  lines: buildLines(tracks.a, linePaddingMs).filter(
    (line) => line.startMs < (durationMs || Infinity),
  ),
  indexA: createCueIndex(tracks.a),
  indexB: createCueIndex(tracks.b),
});

const findTranslation = ({ tracks, indexB }: Timeline, line: Line): Cue[] => {
  if (!tracks.a || !tracks.b) return [];
  const candidates = indexB.findCues(line.startMs, line.endMs);
  const pairedCues = new Set(
    pairCues(
      { ...tracks.a, cues: line.cues },
      { ...tracks.b, cues: candidates },
    ).flat(),
  );
  return candidates.filter((cue) => pairedCues.has(cue));
};

/** Returns the line that stays on screen after its end: while it is held, and in the padding before that. */
const findRetainedLine = (
  lines: readonly Line[],
  state: MachineState,
  { autoPause, autoRepeat }: AutoModes,
): Line | undefined => {
  const line = lines[findCurrentLineIndex(lines, state)];
  const isInPadding =
    line && state.positionMs >= line.endMs && state.positionMs < line.stopMs;
  return isInPadding && (autoPause || autoRepeat)
    ? line
    : findHeldLine(lines, state);
};

const filterSigns = (cues: readonly Cue[]): Cue[] =>
  cues.filter((cue) => cue.isSign);

/** Drops blank cues, and signs before speech when there are too many. Returns `previous` if it is equal. */
export const selectDisplayedCues = (
  cues: readonly Cue[],
  previous: readonly Cue[],
): readonly Cue[] => {
  const displayed = [...cues.filter(isSpokenCue), ...filterSigns(cues)]
    .slice(0, MAXIMUM_DISPLAYED_CUE_COUNT)
    .sort((first, second) => first.index - second.index);
  const isUnchanged =
    displayed.length === previous.length &&
    displayed.every((cue, index) => cue === previous[index]);
  return isUnchanged ? previous : displayed;
};

/** Cue arrays keep their identity from `previous` until their content changes. */
export const getPlaybackView = (
  state: MachineState,
  timeline: Timeline,
  autoModes: AutoModes,
  previous: PlaybackView,
): PlaybackView => {
  const { phase, positionMs } = state;
  const { lines, indexA, indexB } = timeline;
  const retainedLine = findRetainedLine(lines, state, autoModes);
  const activeCuesA = indexA.findCues(positionMs, positionMs);
  const activeCuesB = indexB.findCues(positionMs, positionMs);
  const cuesA = retainedLine
    ? [...retainedLine.cues, ...filterSigns(activeCuesA)]
    : activeCuesA;
  const cuesB = retainedLine
    ? [...findTranslation(timeline, retainedLine), ...filterSigns(activeCuesB)]
    : activeCuesB;

  return {
    isPlaying: phase === "playing" || phase === "repeatDelay",
    isRepeatPending: phase === "repeatDelay",
    hasEnded: phase === "ended",
    positionMs,
    cuesA: selectDisplayedCues(cuesA, previous.cuesA),
    cuesB: selectDisplayedCues(cuesB, previous.cuesB),
    currentCue:
      cuesA.findLast(isSpokenCue) ??
      lines[findCurrentLineIndex(lines, state)]?.cues.at(-1) ??
      null,
  };
};
