import {
  createStreamTitle,
  isAudioUrl,
} from "@/src/domain/stream/streamAddress";

import type { AppContext } from "../appContext";

/**
 * Moves `url` to the top of the history and returns the id of its media item. A known `url` keeps
 * its item, and so its name, position and subtitles.
 */
export const recordStreamVisit = (
  { database, services }: AppContext,
  url: string,
): Promise<string> =>
  database.runTransaction((transaction) => {
    const now = new Date().toISOString();
    const knownEntry = database
      .listRecords("streamEntries")
      .find((entry) => entry.url === url);
    if (knownEntry) {
      transaction.updateRecord("streamEntries", knownEntry.id, {
        lastOpenedAt: now,
      });
      return knownEntry.id;
    }

    const id = services.system.createId();
    const title = createStreamTitle(url);
    transaction.putRecord("streamEntries", id, {
      id,
      url,
      label: title,
      favorite: false,
      lastOpenedAt: now,
    });
    transaction.putRecord("mediaItems", id, {
      id,
      uri: url,
      source: "stream",
      title,
      durationMs: 0,
      lastPositionMs: 0,
      folderId: null,
      addedAt: now,
      lastPlayedAt: null,
      thumbnailUri: null,
      convertedUri: null,
      hasVideo: !isAudioUrl(url),
      audioTracks: [],
    });
    return id;
  });

export const setStreamFavorite = (
  { database }: AppContext,
  entryId: string,
  favorite: boolean,
): Promise<void> =>
  database.runTransaction((transaction) =>
    transaction.updateRecord("streamEntries", entryId, { favorite }),
  );
