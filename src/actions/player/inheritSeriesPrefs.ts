import type { MediaItem } from "@/src/data/mediaItem";
import { findLastPlayedEpisode } from "@/src/domain/library/episodes";
import {
  type Episode,
  getInheritedPrefs,
} from "@/src/domain/player/inheritedPrefs";
import { getPlayerPrefs } from "@/src/storage/preferences";

import type { AppContext } from "../appContext";
import { updatePlayerPrefs } from "../updatePreferences";

const readEpisode = ({ database }: AppContext, item: MediaItem): Episode => ({
  prefs: getPlayerPrefs(database, item.id),
  audioTracks: item.audioTracks,
  subtitleTracks: database
    .listRecords("tracks")
    .filter((track) => track.mediaId === item.id),
});

/** If `item` has never been played, copies the preferences of the last played episode of its series. */
export const inheritSeriesPrefs = async (
  context: AppContext,
  item: MediaItem,
): Promise<void> => {
  if (item.lastPlayedAt !== null) return;
  const sourceItem = findLastPlayedEpisode(
    item,
    context.database.listRecords("mediaItems"),
  );
  if (!sourceItem) return;
  await updatePlayerPrefs(context, item.id, () =>
    getInheritedPrefs(
      readEpisode(context, sourceItem),
      readEpisode(context, item),
    ),
  );
};
