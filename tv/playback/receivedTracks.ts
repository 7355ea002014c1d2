import isEqual from "lodash/isEqual";

import type { PhoneMessage } from "@/src/data/castProtocol";
import type { TrackSlot } from "@/src/data/subtitleTrack";
import type {
  LoadedTrack,
  SelectedTracks,
} from "@/src/domain/playback/loadedTrack";

export const restoreTrack = ({
  track,
}: PhoneMessage & { type: "track" }): LoadedTrack | null =>
  track && {
    ...track,
    offsetMs: 0,
    cues: track.cues.map((content, index) => ({
      ...content,
      id: `${track.id}:${index}`,
      trackId: track.id,
      index,
    })),
  };

/** Returns `previous` when nothing has changed, so that the driver keeps its timeline. */
export const applyOffsets = (
  { a, b }: SelectedTracks,
  offsetsMs: Record<TrackSlot, number>,
  previous: SelectedTracks | undefined,
): SelectedTracks => {
  const tracks = {
    a: a && { ...a, offsetMs: offsetsMs.a },
    b: b && { ...b, offsetMs: offsetsMs.b },
  };
  return previous && isEqual(tracks, previous) ? previous : tracks;
};
