import type { CueContent } from "@/src/data/cue";
import type { SubtitleTrack, TrackSlot } from "@/src/data/subtitleTrack";
import { requireMediaItem } from "@/src/storage/mediaItems";
import { getPlayerPrefs, putPlayerPrefs } from "@/src/storage/preferences";
import type { Transaction } from "@/src/storage/transaction";

export type NewTrack = Pick<
  SubtitleTrack,
  "id" | "mediaId" | "origin" | "language"
> &
  Partial<
    Pick<
      SubtitleTrack,
      "format" | "label" | "offsetMs" | "revision" | "parentTrackId"
    >
  > & {
    /** Sorted by `startMs`. */
    cues: readonly CueContent[];
    /** The slot that displays the track. "firstEmpty" leaves occupied slots unchanged. */
    slot: TrackSlot | "firstEmpty" | "none";
  };

const selectTrack = (
  transaction: Transaction,
  { id, mediaId, slot }: NewTrack,
): void => {
  const { trackAId, trackBId } = getPlayerPrefs(transaction, mediaId);
  if (slot === "a" || (slot === "firstEmpty" && trackAId === null)) {
    putPlayerPrefs(transaction, mediaId, { trackAId: id });
  } else if (slot === "b" || (slot === "firstEmpty" && trackBId === null)) {
    putPlayerPrefs(transaction, mediaId, { trackBId: id });
  }
};

/** Adds a track, its cues and its slot selection to `transaction`. */
export const insertTrack = (
  transaction: Transaction,
  newTrack: NewTrack,
): SubtitleTrack => {
  requireMediaItem(transaction, newTrack.mediaId);
  const track: SubtitleTrack = {
    id: newTrack.id,
    mediaId: newTrack.mediaId,
    origin: newTrack.origin,
    language: newTrack.language,
    format: newTrack.format ?? "internal",
    label: newTrack.label ?? null,
    offsetMs: newTrack.offsetMs ?? 0,
    revision: newTrack.revision ?? 1,
    parentTrackId: newTrack.parentTrackId ?? null,
    createdAt: new Date().toISOString(),
    cueCount: newTrack.cues.length,
  };
  transaction.putRecord("tracks", track.id, track);
  transaction.appendCues(track.id, newTrack.cues);
  selectTrack(transaction, newTrack);
  return track;
};
