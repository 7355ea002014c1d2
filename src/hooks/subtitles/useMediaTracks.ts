import sortBy from "lodash/sortBy";

import type { SubtitleTrack, TrackSlot } from "@/src/data/subtitleTrack";

import { usePlayerPrefs } from "../usePlayerPrefs";
import { useRecords } from "../useRecords";

type MediaTracks = {
  /** Oldest first. */
  tracks: SubtitleTrack[];
  tracksBySlot: Record<TrackSlot, SubtitleTrack | undefined>;
};

/** Returns the track records of a media item without loading their cues. */
export const useMediaTracks = (mediaId: string): MediaTracks => {
  const { trackAId, trackBId } = usePlayerPrefs(mediaId);
  const tracks = sortBy(
    useRecords("tracks").filter((track) => track.mediaId === mediaId),
    ["createdAt", "label"],
  );
  return {
    tracks,
    tracksBySlot: {
      a: tracks.find((track) => track.id === trackAId),
      b: tracks.find((track) => track.id === trackBId),
    },
  };
};
