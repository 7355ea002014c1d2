import type { Cue, CueContent } from "@/src/data/cue";

import { trimStyledText } from "./styledTextEdits";
import { formatTimeInput } from "./timeInput";
import { createCue, sortByStart } from "../subtitles/cueList";

export type TimeField = "startMs" | "endMs";

/** A cue in the editor. `startMs` and `endMs` hold the last non-negative times that were entered. */
export type DraftCue = CueContent & {
  /** Identifies the row while other rows are added and removed. */
  key: number;
  /** The stored cues from which this one was split or merged. It is empty for an added cue. */
  sourceCues: readonly Cue[];
  isRetimed: boolean;
  /** The verbatim content of the time fields that were typed in. It may be invalid. */
  timeInputs?: Partial<Record<TimeField, string>>;
};

export const createDraftCue = (cue: Cue): DraftCue => ({
  startMs: cue.startMs,
  endMs: cue.endMs,
  text: cue.text,
  italics: cue.italics,
  rubies: cue.rubies,
  isSign: cue.isSign,
  key: cue.index,
  sourceCues: [cue],
  isRetimed: false,
});

/** True when `cue` equals the result of `createDraftCue`. Splitting, merging and adding set `isRetimed`. */
export const isUneditedCue = (cue: DraftCue): boolean => {
  const source = cue.sourceCues.at(0);
  return (
    source !== undefined &&
    !cue.isRetimed &&
    cue.text === source.text &&
    cue.italics === source.italics &&
    cue.rubies === source.rubies
  );
};

export const getTimeInput = (cue: DraftCue, field: TimeField): string =>
  cue.timeInputs?.[field] ?? formatTimeInput(cue[field]);

/** Returns the content to store, sorted by `startMs`. Rows keep their order until then. */
export const getRevisionCues = (cues: readonly DraftCue[]): CueContent[] =>
  sortByStart(
    cues.map((cue) => {
      const content = createCue(cue.startMs, cue.endMs, trimStyledText(cue));
      return cue.isSign ? { ...content, isSign: true } : content;
    }),
  );
