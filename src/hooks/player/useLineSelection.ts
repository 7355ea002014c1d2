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

export type LineSelection = {
  line: SelectedLine;
  /** The playback position at which the line was opened. */
  positionMs: number;
  /** Clears the selection, and resumes playback if `openLine` paused it. */
  onClose: () => void;
  /** Clears the selection and leaves playback paused. */
  onNavigate: () => void;
};

/** `openLine` pauses playback. */
export const useLineSelection = (
  session: Pick<PlaybackSession, "store" | "play" | "pause" | "getPositionMs">,
  mediaId: string,
  tracks: SelectedTracks,
): { selection: LineSelection | null; openLine: OpenLineHandler } => {
  const [selection, setSelection] = useState<LineSelection | null>(null);

  const openLine: OpenLineHandler = (slot, cue) => {
    const wasPlaying = session.store.getState().isPlaying;
    session.pause();
    setSelection({
      line: createSelectedLine({ mediaId, tracks, slot, cue }),
      positionMs: session.getPositionMs(),
      onClose: () => {
        if (wasPlaying) session.play();
        setSelection(null);
      },
      onNavigate: () => setSelection(null),
    });
  };

  return { selection, openLine };
};
