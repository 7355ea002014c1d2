import { UserFacingError } from "@/src/domain/errors";
import { getPlayableUri } from "@/src/domain/media/playableUri";
import { isRemoteUri } from "@/src/domain/media/remoteUri";
import { SAMPLES_PER_MS } from "@/src/domain/speech/audio/audioLevels";
import { detectSpeechIntervals } from "@/src/domain/sync/detectSpeechIntervals";
import type { Reference } from "@/src/domain/sync/reference";
import { MAX_TIMELINE_MS } from "@/src/domain/sync/timeline";
import { requireMediaItem } from "@/src/storage/mediaItems";
import { getPlayerPrefs } from "@/src/storage/preferences";

import type { AppContext } from "../appContext";
import { createYieldControl } from "../createYieldControl";
import type { TaskControls } from "../runTask";

/** The rest of the progress bar is left for the alignment. */
const DECODING_PROGRESS_SHARE = 0.95;

async function* observeChunks(
  chunks: AsyncIterable<Float32Array>,
  durationMs: number,
  { signal, onProgress }: TaskControls,
): AsyncGenerator<Float32Array> {
  const yieldControl = createYieldControl(signal);
  let positionMs = 0;
  for await (const chunk of chunks) {
    await yieldControl();
    yield chunk;
    positionMs += chunk.length / SAMPLES_PER_MS;
    if (durationMs > 0)
      onProgress(
        DECODING_PROGRESS_SHARE * Math.min(1, positionMs / durationMs),
      );
  }
}

/** Finds the speech in the audio track that the learner listens to. */
export const loadSpeechReference = async (
  { database, services }: AppContext,
  mediaId: string,
  controls: TaskControls,
): Promise<Reference> => {
  const item = requireMediaItem(database, mediaId);
  const sourceUri = getPlayableUri(item);
  const { audioTracks, durationMs } = await services.media.probeMedia(
    sourceUri,
    controls.signal,
  );
  if (audioTracks.length === 0)
    throw new UserFacingError("This video has no sound.");
  if (isRemoteUri(sourceUri) && durationMs === 0)
    throw new UserFacingError("Subtitles can't be synced to a live stream.");
  if (durationMs > MAX_TIMELINE_MS)
    throw new UserFacingError("This recording is too long to sync to.");

  const { audioTrackIndex } = getPlayerPrefs(database, mediaId);
  const chunks = services.media.decodeAudio(
    { sourceUri, audioTrackIndex, startMs: 0 },
    controls.signal,
  );
  const intervals = await detectSpeechIntervals(
    observeChunks(chunks, durationMs, controls),
  );
  return { kind: "speech", intervals };
};
