import {
  EncodedPacketSink,
  FLAC,
  type Input,
  type InputAudioTrack,
  type InputFormat,
  type InputTrack,
  type InputVideoTrack,
  MATROSKA,
  MP3,
  MP4,
  OGG,
  QTFF,
  WAVE,
  WEBM,
} from "mediabunny";

import type {
  AudioTrackProbe,
  Container,
  MediaProbe,
  VideoTrackProbe,
} from "@/src/domain/media/mediaProbe";
import {
  BITRATE_SAMPLE_PACKET_COUNT,
  hasVariableBitrate,
} from "@/src/domain/media/variableBitrate";
import { normalizeLanguageTag } from "@/src/domain/text/normalizeLanguageTag";

import { canIdentifyAllTracks } from "./canIdentifyAllTracks";
import { getTimestampSeconds, type MediaSource, openInput } from "./openInput";
import { parsePixelFormat } from "./parsePixelFormat";

const CONTAINERS = new Map<InputFormat, Container>([
  [MP4, "mp4"],
  [QTFF, "mp4"],
  [MATROSKA, "matroska"],
  [WEBM, "matroska"],
  [OGG, "ogg"],
  [MP3, "mp3"],
  [FLAC, "flac"],
  [WAVE, "wav"],
]);

/** Mediabunny's codec names that differ from FFmpeg's. */
const FFMPEG_CODEC_NAMES: Partial<Record<string, string>> = {
  avc: "h264",
  "pcm-s16": "pcm_s16le",
  "pcm-s24": "pcm_s24le",
  "pcm-f32": "pcm_f32le",
};

const getCodec = async (track: InputTrack): Promise<string> => {
  const codec = (await track.getCodec()) ?? "unknown";
  return FFMPEG_CODEC_NAMES[codec] ?? codec;
};

const describeVideoTrack = async (
  track: InputVideoTrack,
): Promise<VideoTrackProbe> => ({
  codec: await getCodec(track),
  codecTag: String(await track.getInternalCodecId()),
  pixelFormat: parsePixelFormat((await track.getCodecParameterString()) ?? ""),
  width: await track.getCodedWidth(),
  height: await track.getCodedHeight(),
  displaySize: {
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
  },
  hasPresentationTimestamps: true,
});

const describeAudioTrack = async (
  track: InputAudioTrack,
): Promise<AudioTrackProbe> => ({
  codec: await getCodec(track),
  channelCount: await track.getNumberOfChannels(),
  isDefault: (await track.getDisposition()).default,
  language: normalizeLanguageTag(await track.getLanguageCode()),
  label: await track.getName(),
});

const getDurationMs = async (input: Input): Promise<number> => {
  const [firstTrack] = await input.getTracks();
  if (!firstTrack || (await firstTrack.isLive())) return 0;
  const endSeconds =
    (await input.getDurationFromMetadata()) || (await input.computeDuration());
  const startSeconds = await getTimestampSeconds(input, 0);
  return Math.round(Math.max(0, endSeconds - startSeconds) * 1000);
};

const readPacketSizes = async (track: InputTrack): Promise<number[]> => {
  const sizes: number[] = [];
  for await (const packet of new EncodedPacketSink(track).packets()) {
    sizes.push(packet.byteLength);
    if (sizes.length === BITRATE_SAMPLE_PACKET_COUNT) break;
  }
  return sizes;
};

/** Returns null for a local file that needs FFmpeg. */
export const probeInput = async (
  source: MediaSource,
): Promise<MediaProbe | null> => {
  const input = openInput(source);
  if (source instanceof Blob && !(await canIdentifyAllTracks(input, source)))
    return null;
  const [videoTrack] = await input.getVideoTracks();
  const audioTracks = await input.getAudioTracks();
  const { images = [] } = await input.getMetadataTags();
  const container = CONTAINERS.get(await input.getFormat()) ?? "other";
  return {
    container,
    durationMs: await getDurationMs(input),
    startMs:
      source instanceof Blob
        ? Math.round((await getTimestampSeconds(input, 0)) * 1000)
        : 0,
    // Chromium treats a WebM without a duration, such as a browser's recording, as a live stream.
    needsRemux:
      container === "matroska" && !(await input.getDurationFromMetadata()),
    hasVideo: videoTrack !== undefined,
    hasCoverArt: images.length > 0,
    isVariableBitrateMp3:
      container === "mp3" &&
      hasVariableBitrate(await readPacketSizes(audioTracks[0])),
    videoTrack: videoTrack ? await describeVideoTrack(videoTrack) : null,
    audioTracks: await Promise.all(audioTracks.map(describeAudioTrack)),
  };
};
