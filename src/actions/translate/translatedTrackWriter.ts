import type { CueContent } from "@/src/data/cue";
import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import { CancellationError } from "@/src/domain/cancellation";
import { findTranslatedTrack } from "@/src/domain/translate/trackTranslation";
import { getPlayerPrefs, putPlayerPrefs } from "@/src/storage/preferences";
import type { RecordReader, Transaction } from "@/src/storage/transaction";

import type { AppContext } from "../appContext";
import { insertTrack } from "../tracks/insertTrack";

type TranslatedTrackWriter = {
  /** Replaces the track's cues unless it already has more. The first call creates the track if necessary and displays it as B. */
  saveCues(cues: readonly CueContent[]): Promise<void>;
  /** Throws CancellationError when the learner has deleted the track or its media item. */
  throwIfDeleted(): void;
  /** Deletes the track if this writer created it, and restores the previous track B. */
  discardTrack(): Promise<void>;
};

/** Writes to the earlier translation of `sourceTrack` into `language` when there is one. */
export const createTranslatedTrackWriter = (
  { database, services }: AppContext,
  sourceTrack: SubtitleTrack,
  language: string,
): TranslatedTrackWriter => {
  const { mediaId } = sourceTrack;
  const earlierTrack = findTranslatedTrack(
    database.listRecords("tracks"),
    sourceTrack.id,
    language,
  );
  const id = earlierTrack?.id ?? services.system.createId();
  const previousTrackBId = getPlayerPrefs(database, mediaId).trackBId;
  let hasSaved = false;

  const throwIfDeleted = (reader: RecordReader): void => {
    if (hasSaved && !reader.getRecord("tracks", id))
      throw new CancellationError();
  };

  const putTrack = (
    transaction: Transaction,
    cues: readonly CueContent[],
  ): void => {
    throwIfDeleted(transaction);
    const storedTrack = transaction.getRecord("tracks", id);
    const isTrackA = getPlayerPrefs(transaction, mediaId).trackAId === id;
    if (!hasSaved && !isTrackA)
      putPlayerPrefs(transaction, mediaId, { trackBId: id });
    // A repeated translation starts from nothing when the cache has evicted its lines.
    if (storedTrack && cues.length < storedTrack.cueCount) return;
    transaction.deleteCues(id);
    insertTrack(transaction, {
      id,
      mediaId,
      origin: "translated",
      language,
      label: cues.length < sourceTrack.cueCount ? "Unfinished" : null,
      offsetMs: (storedTrack ?? sourceTrack).offsetMs,
      parentTrackId: sourceTrack.id,
      cues,
      slot: "none",
    });
  };

  const restoreSlots = (transaction: Transaction): void => {
    const { trackAId, trackBId } = getPlayerPrefs(transaction, mediaId);
    if (trackAId === id)
      putPlayerPrefs(transaction, mediaId, { trackAId: null });
    if (trackBId !== id) return;
    const isRestorable =
      previousTrackBId !== null &&
      previousTrackBId !== trackAId &&
      transaction.getRecord("tracks", previousTrackBId) !== undefined;
    putPlayerPrefs(transaction, mediaId, {
      trackBId: isRestorable ? previousTrackBId : null,
    });
  };

  return {
    async saveCues(cues) {
      await database.runTransaction((transaction) =>
        putTrack(transaction, cues),
      );
      hasSaved = true;
    },

    throwIfDeleted: () => throwIfDeleted(database),

    async discardTrack() {
      if (earlierTrack || !hasSaved) return;
      await database.runTransaction((transaction) => {
        transaction.deleteRecord("tracks", id);
        transaction.deleteCues(id);
        restoreSlots(transaction);
      });
    },
  };
};
