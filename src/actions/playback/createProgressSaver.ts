import isMatch from "lodash/isMatch";

import type { MediaItem } from "@/src/data/mediaItem";
import type { PlaybackView } from "@/src/domain/playback/playbackView";
import type { MediaInfo } from "@/src/services/player";

import type { AppContext } from "../appContext";
import { showError } from "../toasts";

/** The media time that is lost at most when the app is killed or its page reloads during playback. */
const SAVE_INTERVAL_MS = 15_000;

type ProgressSaver = {
  saveMediaInfo(info: MediaInfo): void;
  savePosition(positionMs: number): void;
  /** Saves the position when playback first starts, while it is paused, and at a slow interval. */
  handleViewChange(view: PlaybackView): void;
};

export const createProgressSaver = (
  context: AppContext,
  item: MediaItem,
): ProgressSaver => {
  const { database } = context;
  let savedPositionMs = item.lastPositionMs;
  let hasPlayed = false;

  const updateItem = (changes: Partial<MediaItem>): void => {
    database
      .runTransaction((transaction) => {
        const storedItem = transaction.getRecord("mediaItems", item.id);
        if (storedItem && !isMatch(storedItem, changes))
          transaction.updateRecord("mediaItems", item.id, changes);
      })
      .catch((error: unknown) => showError(context, error));
  };

  const writePosition = (positionMs: number): void => {
    savedPositionMs = Math.round(positionMs);
    updateItem({
      lastPositionMs: savedPositionMs,
      lastPlayedAt: new Date().toISOString(),
    });
  };

  // Writing an unchanged position again could overwrite the one that casting stored.
  const savePosition = (positionMs: number): void => {
    if (Math.round(positionMs) !== savedPositionMs) writePosition(positionMs);
  };

  return {
    savePosition,
    saveMediaInfo({ durationMs, aspectRatio }) {
      // A local file was probed on import.
      if (item.source !== "local" || item.durationMs === 0)
        updateItem({ durationMs, hasVideo: aspectRatio !== null });
    },
    handleViewChange({ isPlaying, positionMs }) {
      const isSaveDue =
        Math.abs(positionMs - savedPositionMs) >= SAVE_INTERVAL_MS;
      if (isPlaying && !hasPlayed) writePosition(positionMs);
      else if (!isPlaying || isSaveDue) savePosition(positionMs);
      hasPlayed ||= isPlaying;
    },
  };
};
