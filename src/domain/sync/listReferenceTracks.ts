import sortBy from "lodash/sortBy";

import type { SubtitleTrack } from "@/src/data/subtitleTrack";

/** Lists the tracks that `track` can be synced to, displayed ones first. Superseded revisions are excluded. */
export const listReferenceTracks = (
  tracks: readonly SubtitleTrack[],
  track: SubtitleTrack,
  displayedTrackIds: readonly (string | undefined)[],
): SubtitleTrack[] => {
  const isDisplayed = ({ id }: SubtitleTrack): boolean =>
    displayedTrackIds.includes(id);
  const isSuperseded = ({ id }: SubtitleTrack): boolean =>
    tracks.some(
      ({ origin, parentTrackId }) =>
        origin === "edited" && parentTrackId === id,
    );
  return sortBy(
    tracks.filter(
      (other) =>
        other.id !== track.id && (isDisplayed(other) || !isSuperseded(other)),
    ),
    (other) => !isDisplayed(other),
  );
};
