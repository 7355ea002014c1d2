import type { CueContent } from "@/src/data/cue";
import type { PlayerPrefs } from "@/src/data/playerPrefs";
import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import type { Database } from "@/src/storage/database";
import { getPlayerPrefs } from "@/src/storage/preferences";
import type { Transaction } from "@/src/storage/transaction";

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

type RevisionContent = { cues: readonly CueContent[]; offsetMs?: number };

/** Adds a revision that replaces `parent` in its slot to `transaction`. `parent` stays available. */
export const insertTrackRevision = (
  { database, services }: AppContext,
  transaction: Transaction,
  parent: SubtitleTrack,
  { cues, offsetMs = parent.offsetMs }: RevisionContent,
): SubtitleTrack =>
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
    slot: findTrackSlot(getPlayerPrefs(transaction, parent.mediaId), parent.id),
  });

export const saveTrackRevision = (
  context: AppContext,
  parent: SubtitleTrack,
  content: RevisionContent,
): Promise<SubtitleTrack> =>
  context.database.runTransaction((transaction) =>
    insertTrackRevision(context, transaction, parent, content),
  );
