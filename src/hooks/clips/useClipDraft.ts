import mapValues from "lodash/mapValues";
import { useState } from "react";

import type { Cue } from "@/src/data/cue";
import type { TrackSlot } from "@/src/data/subtitleTrack";
import { type ClipPlan, planClip } from "@/src/domain/clips/clipPlan";
import { getClipRange } from "@/src/domain/clips/clipRange";
import {
  type ClipEdge,
  type ClipSelection,
  moveClipEdge,
} from "@/src/domain/clips/clipSelection";
import { createExcerpt } from "@/src/domain/clips/describeClip";
import type { MediaProbe } from "@/src/domain/media/mediaProbe";
import { getCueRange } from "@/src/domain/playback/cueRange";
import { isSpokenCue } from "@/src/domain/playback/lines";
import type {
  LoadedTrack,
  SelectedTracks,
} from "@/src/domain/playback/loadedTrack";

import { useTrackStyles } from "../subtitles/useTrackStyles";
import { usePlayerPrefs } from "../usePlayerPrefs";

export type ClipSource = {
  mediaId: string;
  sourceUri: string;
  probe: MediaProbe;
  tracks: SelectedTracks;
  /** The one of `tracks` whose cues delimit the clip. */
  track: LoadedTrack;
  initialCue: Cue;
};

export type ClipDraft = {
  /** The cues that `selection` indexes. */
  cues: readonly Cue[];
  selection: ClipSelection;
  includedSlots: Record<TrackSlot, boolean>;
  plan: ClipPlan;
  excerpt: string;
  /** The middle of the cue that was chosen last. */
  posterMs: number;
  moveEdge(edge: ClipEdge, index: number): void;
  setSlotIncluded(slot: TrackSlot, isIncluded: boolean): void;
};

/** Holds the learner's choices on the Clip screen and derives the plan from them. */
export const useClipDraft = ({
  mediaId,
  probe,
  tracks,
  track,
  initialCue,
}: ClipSource): ClipDraft => {
  const trackStyles = useTrackStyles(mediaId);
  const { audioTrackIndex } = usePlayerPrefs(mediaId);
  const cues = track.cues.filter(
    (cue) => isSpokenCue(cue) || cue === initialCue,
  );
  const initialIndex = cues.indexOf(initialCue);
  const [selection, setSelection] = useState({
    start: initialIndex,
    end: initialIndex,
  });
  const [lastMovedEdge, setLastMovedEdge] = useState<ClipEdge>("start");
  const [includedSlots, setIncludedSlots] = useState({ a: true, b: true });

  const selectedCues = cues.slice(selection.start, selection.end + 1);
  const posterRange = getCueRange(track, [cues[selection[lastMovedEdge]]], 0);

  return {
    cues,
    selection,
    includedSlots,
    plan: planClip({
      probe,
      audioTrackIndex,
      trackStyles,
      range: getClipRange(track, selectedCues, probe.durationMs),
      tracks: mapValues(tracks, (slotTrack, slot) =>
        includedSlots[slot as TrackSlot] ? slotTrack : null,
      ),
    }),
    excerpt: createExcerpt(selectedCues),
    posterMs: Math.floor((posterRange.startMs + posterRange.endMs) / 2),
    moveEdge(edge, index) {
      setSelection(moveClipEdge(selection, edge, index));
      setLastMovedEdge(edge);
    },
    setSlotIncluded: (slot, isIncluded) =>
      setIncludedSlots({ ...includedSlots, [slot]: isIncluded }),
  };
};
