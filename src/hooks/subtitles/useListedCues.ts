import { useMemo } from "react";

import type { Cue } from "@/src/data/cue";
import type { LoadedTrack } from "@/src/domain/playback/loadedTrack";
import { pairCues } from "@/src/domain/playback/pairCues";
import {
  buildSearchIndex,
  searchCues,
} from "@/src/domain/subtitle-list/searchLines";

type ListedCues = {
  /** The cues that match `query`; all cues when it is empty. */
  cues: readonly Cue[];
  /** Indexed by `Cue.index`. */
  pairedCues: Cue[][] | null;
};

/** Each step visits every cue, so each is memoized on its own inputs. */
export const useListedCues = (
  track: LoadedTrack,
  pairedTrack: LoadedTrack | null,
  query: string,
): ListedCues => {
  const isSearching = query !== "";
  const pairedCues = useMemo(
    () => pairedTrack && pairCues(track, pairedTrack),
    [track, pairedTrack],
  );
  const searchIndex = useMemo(
    () => (isSearching ? buildSearchIndex(track.cues, pairedCues) : null),
    [isSearching, track, pairedCues],
  );
  const cues = useMemo(
    () =>
      searchIndex ? searchCues(track.cues, searchIndex, query) : track.cues,
    [track, searchIndex, query],
  );
  return { cues, pairedCues };
};
