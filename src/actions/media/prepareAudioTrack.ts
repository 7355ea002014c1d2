import type { MediaItem } from "@/src/data/mediaItem";
import { planAudioTrackCopy } from "@/src/domain/media/conversionPlan";
import { getPlayableUri } from "@/src/domain/media/playableUri";

import type { AppContext } from "../appContext";
import { runTask } from "../runTask";
import { createConvertedCopy } from "./createConvertedCopy";

export const getAudioTrackTaskKey = (mediaId: string): string =>
  `audio-track:${mediaId}`;

/**
 * Returns a URI whose first audio track is the one at `audioTrackIndex`, for players that cannot switch
 * tracks. An item keeps one such copy: that of the most recently requested track other than the first.
 */
export const prepareAudioTrack = async (
  context: AppContext,
  item: MediaItem,
  audioTrackIndex: number,
): Promise<string> => {
  const { database, services } = context;
  const sourceUri = getPlayableUri(item);
  const needsCopy =
    item.source === "local" &&
    audioTrackIndex > 0 &&
    audioTrackIndex < item.audioTracks.length;
  if (!needsCopy) return sourceUri;

  const previousCopy = database.getRecord(
    "mediaItems",
    item.id,
  )?.audioTrackCopy;
  if (
    previousCopy?.audioTrackIndex === audioTrackIndex &&
    (await services.files.getFileSize(previousCopy.uri)) !== null
  )
    return previousCopy.uri;

  const task = {
    key: getAudioTrackTaskKey(item.id),
    label: "Preparing the audio track",
  };
  return runTask(context, task, async (controls) => {
    const probe = await services.media.probeMedia(sourceUri, controls.signal);
    const plan = planAudioTrackCopy(probe, audioTrackIndex);
    const uri = await createConvertedCopy(
      context,
      { mediaId: item.id, sourceUri, probe, plan },
      controls,
    );
    try {
      await database.runTransaction((transaction) =>
        transaction.updateRecord("mediaItems", item.id, {
          audioTrackCopy: { audioTrackIndex, uri },
        }),
      );
    } catch (error) {
      await services.files.deleteFile(uri);
      throw error;
    }
    if (previousCopy) await services.files.deleteFile(previousCopy.uri);
    return uri;
  });
};
