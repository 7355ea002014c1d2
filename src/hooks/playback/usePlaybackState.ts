import { useStore } from "zustand";

import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import type { PlaybackState } from "@/src/storage/playbackStore";

/** Re-renders only when the value returned by `selectValue` changes. */
export const usePlaybackState = <Value>(
  session: Pick<PlaybackSession, "store">,
  selectValue: (state: PlaybackState) => Value,
): Value => useStore(session.store, selectValue);
