import { useState } from "react";

import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import type { Cue } from "@/src/data/cue";
import type { TrackSlot } from "@/src/data/subtitleTrack";
import type { SelectedTracks } from "@/src/domain/playback/loadedTrack";
import {
  createSelectedLine,
  type SelectedLine,
} from "@/src/domain/playback/selectedLine";

export type OpenLineHandler = (slot: TrackSlot, cue: Cue) => void;

type Selection = {
  line: SelectedLine;
  positionMs: number;
  wasPlaying: boolean;
};

type LineSelection = {
  selection: Selection | null;
  /** Pauses playback. */
  openLine: OpenLineHandler;
  /** Resumes playback if `openLine` paused it. */
  dismissLine(): void;
  /** Leaves playback paused. */
  clearSelection(): void;
};

export const useLineSelection = (
  session: Pick<PlaybackSession, "store" | "play" | "pause" | "getPositionMs">,
  mediaId: string,
  tracks: SelectedTracks,
): LineSelection => {
  const [selection, setSelection] = useState<Selection | null>(null);

  const openLine: OpenLineHandler = (slot, cue) => {
    const wasPlaying = session.store.getState().isPlaying;
    session.pause();
    setSelection({
      line: createSelectedLine({ mediaId, tracks, slot, cue }),
      positionMs: session.getPositionMs(),
      wasPlaying,
    });
  };

  const dismissLine = (): void => {
    if (selection?.wasPlaying) session.play();
    setSelection(null);
  };

  return {
    selection,
    openLine,
    dismissLine,
    clearSelection: () => setSelection(null),
  };
};
