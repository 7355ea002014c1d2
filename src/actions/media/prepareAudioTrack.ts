import type { MediaItem } from "@/src/data/mediaItem";
import { CancellationError } from "@/src/domain/cancellation";
import { planAudioTrackCopy } from "@/src/domain/media/conversionPlan";
import { getPlayableUri } from "@/src/domain/media/playableUri";

import type { AppContext } from "../appContext";
import { deletePrivateFiles } from "../library/mediaFiles";
import { runTask } from "../runTask";
import { createConvertedCopy } from "./createConvertedCopy";

export const getAudioTrackTaskKey = (mediaId: string): string =>
  `audio-track:${mediaId}`;

/** Commits `audioTrackCopy`, then deletes the file that it replaced, or its own file if the commit fails. */
const commitCopy = async (
  context: AppContext,
  mediaId: string,
  audioTrackCopy: NonNullable<MediaItem["audioTrackCopy"]>,
): Promise<void> => {
  let unusedUris = [audioTrackCopy.uri];
  try {
    unusedUris = await context.database.runTransaction((transaction) => {
      const item = transaction.getRecord("mediaItems", mediaId);
      if (!item) throw new CancellationError();
      transaction.updateRecord("mediaItems", mediaId, { audioTrackCopy });
      return item.audioTrackCopy ? [item.audioTrackCopy.uri] : [];
    });
  } finally {
    await deletePrivateFiles(context, unusedUris);
  }
};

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
    mediaId: item.id,
  };
  return runTask(context, task, async (controls) => {
    const probe = await services.media.probeMedia(sourceUri, controls.signal);
    const plan = planAudioTrackCopy(probe, audioTrackIndex);
    const uri = await createConvertedCopy(
      context,
      { mediaId: item.id, sourceUri, probe, plan },
      controls,
    );
    await commitCopy(context, item.id, { audioTrackIndex, uri });
    return uri;
  });
};
