import type { Cue } from "@/src/data/cue";
import type { MediaItem } from "@/src/data/mediaItem";
import { UNDETERMINED_LANGUAGE } from "@/src/data/primitives";
import { throwIfCancelled } from "@/src/domain/cancellation";
import { LineOutsideMediaError } from "@/src/domain/clips/clipProblem";
import {
  getAudioExtractRange,
  getDurationMs,
} from "@/src/domain/clips/clipRange";
import { createSharedFileName } from "@/src/domain/clips/describeClip";
import { UserFacingError } from "@/src/domain/errors";
import { createAppUri } from "@/src/domain/files/appUri";
import { getPlayableUri } from "@/src/domain/media/playableUri";
import type { LoadedTrack } from "@/src/domain/playback/loadedTrack";
import { getPlayerPrefs } from "@/src/storage/preferences";

import type { AppContext } from "../appContext";
import { deletePrivateFiles } from "../library/mediaFiles";
import { runTask } from "../runTask";
import { probeClipSource } from "./probeClipSource";

export const SHARE_AUDIO_TASK_KEY = "share-audio";

/** `trackId` may be that of a generation job, which has cues but no track record. */
const loadTrack = async (
  { database }: AppContext,
  trackId: string,
): Promise<LoadedTrack> => ({
  id: trackId,
  language: UNDETERMINED_LANGUAGE,
  offsetMs: 0,
  ...database.getRecord("tracks", trackId),
  cues: await database.loadCues(trackId),
});

/** Shares the audio of `cue` as AAC. The extract is not kept. */
export const shareLineAudio = (
  context: AppContext,
  item: MediaItem,
  cue: Cue,
): Promise<void> =>
  runTask(
    context,
    { key: SHARE_AUDIO_TASK_KEY, label: "Preparing audio" },
    async (controls) => {
      const { media, sharing, system } = context.services;
      const sourceUri = getPlayableUri(item);
      const probe = await probeClipSource(context, sourceUri, controls.signal);
      if (probe.audioTracks.length === 0)
        throw new UserFacingError("This video has no sound.");
      const track = await loadTrack(context, cue.trackId);
      const range = getAudioExtractRange(track, cue, probe.durationMs);
      if (getDurationMs(range) === 0) throw new LineOutsideMediaError();

      const { audioTrackIndex } = getPlayerPrefs(context.database, item.id);
      const outputUri = createAppUri("temporary", `${system.createId()}.m4a`);
      try {
        await media.extractAudio(
          { sourceUri, audioTrackIndex, ...range, outputUri },
          controls,
        );
        throwIfCancelled(controls.signal);
        await sharing.shareFile({
          uri: outputUri,
          fileName: createSharedFileName(item.title, range.startMs, "m4a"),
          mimeType: "audio/mp4",
        });
      } finally {
        await deletePrivateFiles(context, [outputUri]);
      }
    },
  );
