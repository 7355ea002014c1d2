import type { CueContent } from "@/src/data/cue";
import type { PlayerPrefs } from "@/src/data/playerPrefs";
import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import type { Database } from "@/src/storage/database";
import { getPlayerPrefs } from "@/src/storage/preferences";

import type { AppContext } from "../appContext";
import { insertTrack, type NewTrack } from "./insertTrack";

const findFirstRevisionId = (
  database: Database,
  track: SubtitleTrack,
): string => {
  if (track.origin !== "edited" || track.parentTrackId === null)
    return track.id;
  const parent = database.getRecord("tracks", track.parentTrackId);
  return parent ? findFirstRevisionId(database, parent) : track.parentTrackId;
};

const getNextRevision = (database: Database, parent: SubtitleTrack): number => {
  const firstRevisionId = findFirstRevisionId(database, parent);
  const revisions = database
    .listRecords("tracks")
    .filter((track) => findFirstRevisionId(database, track) === firstRevisionId)
    .map((track) => track.revision);
  return Math.max(parent.revision, ...revisions) + 1;
};

const findTrackSlot = (
  prefs: PlayerPrefs,
  trackId: string,
): NewTrack["slot"] => {
  if (prefs.trackAId === trackId) return "a";
  return prefs.trackBId === trackId ? "b" : "none";
};

/** Stores `cues` as a new revision that replaces `parent` in its slot. `parent` stays available. */
export const saveTrackRevision = (
  { database, services }: AppContext,
  parent: SubtitleTrack,
  {
    cues,
    offsetMs = parent.offsetMs,
  }: { cues: readonly CueContent[]; offsetMs?: number },
): Promise<SubtitleTrack> =>
  database.runTransaction((transaction) =>
    insertTrack(transaction, {
      id: services.system.createId(),
      mediaId: parent.mediaId,
      origin: "edited",
      language: parent.language,
      label: parent.label,
      offsetMs,
      revision: getNextRevision(database, parent),
      parentTrackId: parent.id,
      cues,
      slot: findTrackSlot(
        getPlayerPrefs(transaction, parent.mediaId),
        parent.id,
      ),
    }),
  );
