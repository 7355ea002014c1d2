import type { Cue, CueContent } from "@/src/data/cue";

import { applyOffset } from "./applyOffset";
import type { LoadedTrack } from "../playback/loadedTrack";
import { pairCues } from "../playback/pairCues";
import { sortByStart } from "../subtitles/cueList";

export type StudySheetRow = {
  startMs: number;
  /** The cues of each track, in the order of `StudySheet.languages`. */
  cells: CueContent[][];
};

/** The content of a TXT or PDF export. Times include the tracks' offsets. */
export type StudySheet = {
  title: string;
  languages: string[];
  rows: StudySheetRow[];
};

const getPrintedTrack = (track: LoadedTrack): LoadedTrack => ({
  ...track,
  offsetMs: 0,
  cues: applyOffset(track.cues, track.offsetMs).filter(
    (cue) => cue.text.trim() !== "",
  ),
});

/** Each cue of `secondTrack` appears once: beside the first cue that it pairs with, or in its own row. */
const buildPairedRows = (
  firstTrack: LoadedTrack,
  secondTrack: LoadedTrack,
): StudySheetRow[] => {
  const unpairedCues = new Set<Cue>(secondTrack.cues);
  const rows = pairCues(firstTrack, secondTrack).map((pairedCues, index) => {
    const cue = firstTrack.cues[index];
    const newCues = pairedCues.filter((paired) => unpairedCues.has(paired));
    newCues.forEach((paired) => unpairedCues.delete(paired));
    return { startMs: cue.startMs, cells: [[cue], newCues] };
  });
  for (const cue of unpairedCues)
    rows.push({ startMs: cue.startMs, cells: [[], [cue]] });
  return sortByStart(rows);
};

/** `tracks` holds one or two tracks. Cues without text are omitted. */
export const buildStudySheet = (
  title: string,
  tracks: readonly LoadedTrack[],
): StudySheet => {
  const [firstTrack, secondTrack] = tracks.map(getPrintedTrack);
  return {
    title,
    languages: tracks.map((track) => track.language),
    rows: secondTrack
      ? buildPairedRows(firstTrack, secondTrack)
      : firstTrack.cues.map((cue) => ({
          startMs: cue.startMs,
          cells: [[cue]],
        })),
  };
};
