import { throwIfCancelled } from "@/src/domain/cancellation";
import { UserFacingError } from "@/src/domain/errors";
import { createAppUri } from "@/src/domain/files/appUri";
import {
  createUndecodableError,
  describeAudioCodec,
  describeVideoCodec,
} from "@/src/domain/media/mediaErrors";
import type { MediaProbe } from "@/src/domain/media/mediaProbe";

import type { AppContext } from "../appContext";

const THUMBNAIL_WIDTH = 480;
/** Films usually open on black frames or logos. */
const THUMBNAIL_POSITION_FRACTION = 0.1;

type PlayableMedia = { mediaId: string; sourceUri: string; probe: MediaProbe };

/** Decodes the start of the first audio track, because players skip an undecodable track without an error. */
export const assertAudioDecodes = async (
  { services }: AppContext,
  { sourceUri, probe }: PlayableMedia,
  signal: AbortSignal,
): Promise<void> => {
  const [firstTrack] = probe.audioTracks;
  if (!firstTrack) return;
  const source = { sourceUri, audioTrackIndex: 0, startMs: 0 };
  try {
    for await (const chunk of services.media.decodeAudio(source, signal))
      if (chunk.length > 0) return;
    throw new Error(`Audio track 0 of "${sourceUri}" yielded no samples`);
  } catch (error) {
    throwIfCancelled(signal);
    if (error instanceof UserFacingError) throw error;
    throw createUndecodableError([describeAudioCodec(firstTrack.codec)], error);
  }
};

/** Returns the URI of a frame or of the cover art, or null without either. Rejects when the video does not decode. */
export const createThumbnail = async (
  { services }: AppContext,
  { mediaId, sourceUri, probe }: PlayableMedia,
  signal: AbortSignal,
): Promise<string | null> => {
  const { videoTrack, hasCoverArt, durationMs } = probe;
  if (!videoTrack && !hasCoverArt) return null;
  const outputUri = createAppUri(
    "thumbnails",
    `${mediaId}-${services.system.createId()}.jpg`,
  );
  const positionMs = videoTrack ? durationMs * THUMBNAIL_POSITION_FRACTION : 0;
  try {
    await services.media.captureFrame(
      { sourceUri, positionMs, maximumWidth: THUMBNAIL_WIDTH, outputUri },
      signal,
    );
    return outputUri;
  } catch (error) {
    throwIfCancelled(signal);
    if (error instanceof UserFacingError) throw error;
    // Corrupt cover art does not affect playback.
    if (!videoTrack) return null;
    // Android can play AV1, but the FFmpeg build for phones cannot decode it.
    if (videoTrack.codec === "av1") return null;
    throw createUndecodableError([describeVideoCodec(videoTrack.codec)], error);
  }
};
