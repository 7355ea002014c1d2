import type { MediaItem } from "@/src/data/mediaItem";
import { UserFacingError } from "@/src/domain/errors";
import { createAppUri } from "@/src/domain/files/appUri";
import { getPlayableUri } from "@/src/domain/media/playableUri";
import type { SelectedLine } from "@/src/domain/playback/selectedLine";
import type { SavedLineFiles } from "@/src/domain/saved/savedLineContent";

import type { AppContext } from "../appContext";
import { extractLineAudio } from "../media/extractLineAudio";

const FRAME_WIDTH = 640;

/** A stalled stream must not prevent the text from being saved. */
export const CAPTURE_TIMEOUT_MS = 30_000;

export type CapturedMedia = SavedLineFiles & {
  /** Tells the learner why the audio could not be extracted. */
  audioProblem: string | null;
};

const describeAudioFailure = (error: unknown): string =>
  error instanceof UserFacingError
    ? error.message
    : "The sound couldn't be cut from this recording.";

/** Writes the audio and the middle frame of `line`. The URI of a part that fails is null. */
export const captureLineMedia = async (
  context: AppContext,
  item: MediaItem,
  line: SelectedLine,
): Promise<CapturedMedia> => {
  const { media, system } = context.services;
  const fileId = system.createId();
  const audioUri = createAppUri("saved-lines", `${fileId}.m4a`);
  const frameUri = createAppUri("saved-lines", `${fileId}.jpg`);
  const controller = new AbortController();
  const { signal } = controller;

  const captureFrame = async (): Promise<string | null> => {
    if (!item.hasVideo) return null;
    await media.captureFrame(
      {
        sourceUri: getPlayableUri(item),
        positionMs: (line.startMs + line.endMs) / 2,
        maximumWidth: FRAME_WIDTH,
        outputUri: frameUri,
      },
      signal,
    );
    return frameUri;
  };

  const timeout = setTimeout(() => controller.abort(), CAPTURE_TIMEOUT_MS);
  const [audio, frame] = await Promise.allSettled([
    extractLineAudio(
      context,
      { item, cue: line.cue, outputUri: audioUri },
      { signal },
    ),
    captureFrame(),
  ]);
  clearTimeout(timeout);

  return {
    audioUri: audio.status === "fulfilled" ? audioUri : null,
    frameUri: frame.status === "fulfilled" ? frame.value : null,
    audioProblem:
      audio.status === "rejected" ? describeAudioFailure(audio.reason) : null,
  };
};
