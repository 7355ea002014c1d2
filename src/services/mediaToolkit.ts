import type { MediaItem } from "@/src/data/mediaItem";
import type { TaskOptions } from "@/src/domain/cancellation";

export type MediaProbe = Pick<
  MediaItem,
  "durationMs" | "hasVideo" | "audioTracks"
>;

export type FrameRequest = {
  sourceUri: string;
  positionMs: number;
  maximumWidth: number;
  outputUri: string;
};

export type AudioSource = {
  sourceUri: string;
  audioTrackIndex: number;
  startMs: number;
};

export type AudioExtractRequest = AudioSource & {
  endMs: number;
  outputUri: string;
};

/** On-device media processing. A `sourceUri` is a FileStore URI or an http(s) URL; an `outputUri` is an app URI. */
export type MediaToolkit = {
  probeMedia(sourceUri: string): Promise<MediaProbe>;
  /** Writes one frame as JPEG. */
  captureFrame(request: FrameRequest): Promise<void>;
  /** Streams audio from `startMs` to the end as contiguous chunks of 16 kHz mono samples. */
  decodeAudio(
    source: AudioSource,
    signal?: AbortSignal,
  ): AsyncIterable<Float32Array>;
  /** Writes a range of the audio as AAC in an M4A container. */
  extractAudio(
    request: AudioExtractRequest,
    options?: TaskOptions,
  ): Promise<void>;
};
