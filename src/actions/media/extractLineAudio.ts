import type { Cue } from "@/src/data/cue";
import type { MediaItem } from "@/src/data/mediaItem";
import { UNDETERMINED_LANGUAGE } from "@/src/data/primitives";
import type { TaskOptions } from "@/src/domain/cancellation";
import { LineOutsideMediaError } from "@/src/domain/clips/clipProblem";
import {
  getAudioExtractRange,
  getDurationMs,
} from "@/src/domain/clips/clipRange";
import { UserFacingError } from "@/src/domain/errors";
import { getPlayableUri } from "@/src/domain/media/playableUri";
import type { MediaRange } from "@/src/domain/playback/cueRange";
import type { LoadedTrack } from "@/src/domain/playback/loadedTrack";
import { getPlayerPrefs } from "@/src/storage/preferences";

import type { AppContext } from "../appContext";
import { probeClipSource } from "../clips/probeClipSource";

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

/** Writes the audio of `cue`, with its padding, to `outputUri` as AAC. Returns the extracted range. */
export const extractLineAudio = async (
  context: AppContext,
  { item, cue, outputUri }: { item: MediaItem; cue: Cue; outputUri: string },
  options: TaskOptions,
): Promise<MediaRange> => {
  const sourceUri = getPlayableUri(item);
  const probe = await probeClipSource(context, sourceUri, options.signal);
  if (probe.audioTracks.length === 0)
    throw new UserFacingError("This video has no sound.");
  const track = await loadTrack(context, cue.trackId);
  const range = getAudioExtractRange(track, cue, probe.durationMs);
  if (getDurationMs(range) === 0) throw new LineOutsideMediaError();

  const { audioTrackIndex } = getPlayerPrefs(context.database, item.id);
  await context.services.media.extractAudio(
    { sourceUri, audioTrackIndex, ...range, outputUri },
    options,
  );
  return range;
};
