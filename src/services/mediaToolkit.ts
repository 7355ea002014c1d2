import type { TaskOptions } from "@/src/domain/cancellation";
import type { ClipPlan } from "@/src/domain/clips/clipPlan";
import type { ChapterMarker } from "@/src/domain/media/chapters";
import type {
  ConversionPlan,
  PlaybackCapabilities,
} from "@/src/domain/media/conversionPlan";
import type { Container, MediaProbe } from "@/src/domain/media/mediaProbe";

export type ChapterSource = { sourceUri: string; container: Container };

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

export type ConversionRequest = {
  sourceUri: string;
  probe: MediaProbe;
  plan: ConversionPlan;
  outputUri: string;
};

export type ClipRequest = {
  sourceUri: string;
  /** From `planClip`. */
  plan: ClipPlan;
  outputUri: string;
};

/**
 * On-device media processing. A `sourceUri` is a FileStore URI or an http(s) URL; an `outputUri` is an
 * app URI, at which no file remains after a failure or cancellation. `probeMedia` and `convertMedia`
 * accept any format; the other methods need one that the platform plays (see `getPlayableUri`).
 */
export type MediaToolkit = {
  getPlaybackCapabilities(): Promise<PlaybackCapabilities>;
  /** Rejects with UnreadableMediaError or UnreadableStreamError when the source cannot be parsed. */
  probeMedia(sourceUri: string, signal?: AbortSignal): Promise<MediaProbe>;
  /** Reads the chapters of a local file whose container is not "other". It needs no decoder. */
  readChapters(
    source: ChapterSource,
    signal?: AbortSignal,
  ): Promise<ChapterMarker[]>;
  /** Remuxes or transcodes a local file. */
  convertMedia(
    request: ConversionRequest,
    options?: TaskOptions,
  ): Promise<void>;
  /** Writes one upright frame as JPEG. At position 0 of an audio file it writes the cover art. */
  captureFrame(request: FrameRequest, signal?: AbortSignal): Promise<void>;
  /**
   * Streams audio from `startMs` to the end as contiguous chunks of 16 kHz mono samples.
   * Decoding advances only as fast as the chunks are consumed.
   */
  decodeAudio(
    source: AudioSource,
    signal?: AbortSignal,
  ): AsyncIterable<Float32Array>;
  /** Writes a range of the audio as AAC in an M4A container. */
  extractAudio(
    request: AudioExtractRequest,
    options?: TaskOptions,
  ): Promise<void>;
  /** Writes a range of any length as an upright H.264/AAC MP4 with subtitles burned in. */
  renderClip(request: ClipRequest, options?: TaskOptions): Promise<void>;
};
