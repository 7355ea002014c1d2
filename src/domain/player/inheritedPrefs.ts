import omit from "lodash/omit";
import orderBy from "lodash/orderBy";

import type { MediaItem } from "@/src/data/mediaItem";
import type { PlayerPrefs } from "@/src/data/playerPrefs";
import type { SubtitleTrack } from "@/src/data/subtitleTrack";

import { getPrimarySubtag } from "../text/languages";

export type Episode = {
  prefs: PlayerPrefs;
  audioTracks: MediaItem["audioTracks"];
  subtitleTracks: SubtitleTrack[];
};

type TrackMetadata = {
  language: string;
  label: string | null;
  cueCount?: number;
};

const hasSameLanguage = (
  first: TrackMetadata,
  second: TrackMetadata,
): boolean =>
  getPrimarySubtag(first.language) === getPrimarySubtag(second.language);

/** `cueCount` breaks ties, so that the full dialogue is preferred to a track of signs. */
const findMatchingTrack = <Track extends TrackMetadata>(
  sourceTrack: Track | undefined,
  candidates: readonly Track[],
): Track | undefined =>
  sourceTrack &&
  orderBy(
    candidates.filter((track) => hasSameLanguage(track, sourceTrack)),
    [
      (track) => track.language === sourceTrack.language,
      (track) => track.label === sourceTrack.label,
      (track) => track.cueCount,
    ],
    ["desc", "desc", "desc"],
  )[0];

const getInheritedAudioTrackIndex = (
  source: Episode,
  target: Episode,
): number => {
  const track = findMatchingTrack(
    source.audioTracks[source.prefs.audioTrackIndex],
    target.audioTracks,
  );
  return track
    ? target.audioTracks.indexOf(track)
    : target.prefs.audioTrackIndex;
};

const listLatestRevisions = (tracks: SubtitleTrack[]): SubtitleTrack[] =>
  tracks.filter(
    ({ id }) =>
      !tracks.some(
        (track) => track.origin === "edited" && track.parentTrackId === id,
      ),
  );

const getInheritedTrackIds = (
  source: Episode,
  target: Episode,
): Partial<Pick<PlayerPrefs, "trackAId" | "trackBId">> => {
  const sourceA = source.subtitleTracks.find(
    ({ id }) => id === source.prefs.trackAId,
  );
  const sourceB = source.subtitleTracks.find(
    ({ id }) => id === source.prefs.trackBId,
  );
  const candidates = listLatestRevisions(target.subtitleTracks);
  const trackA = findMatchingTrack(sourceA, candidates);
  if (!trackA) return {};

  const isTrackBTurnedOff =
    !sourceB &&
    source.subtitleTracks.some((track) => !hasSameLanguage(track, trackA));
  if (isTrackBTurnedOff) return { trackAId: trackA.id, trackBId: null };

  const otherCandidates = candidates.filter((track) => track !== trackA);
  const selectedTrackIds = [target.prefs.trackAId, target.prefs.trackBId];
  const trackB =
    findMatchingTrack(sourceB, otherCandidates) ??
    otherCandidates.find(({ id }) => selectedTrackIds.includes(id));
  return { trackAId: trackA.id, trackBId: trackB?.id ?? null };
};

/** Returns the preferences of `source` for `target`. Tracks are matched by language. */
export const getInheritedPrefs = (
  source: Episode,
  target: Episode,
): Partial<PlayerPrefs> => ({
  ...omit(source.prefs, ["mediaId", "trackAId", "trackBId"]),
  ...getInheritedTrackIds(source, target),
  audioTrackIndex: getInheritedAudioTrackIndex(source, target),
});
