import type { PlaybackCapabilities } from "@/src/domain/media/conversionPlan";

type AndroidDecoder = { mimeType: string; profiles: number[] };

/** What AVPlayer plays on every device that runs the minimum iOS version. */
export const IOS_CAPABILITIES: PlaybackCapabilities = {
  codecsByContainer: {
    mp4: ["h264", "hevc", "aac", "alac", "ac3", "eac3"],
    mp3: ["mp3"],
    flac: ["flac"],
    wav: ["pcm_s16le", "pcm_s24le", "pcm_f32le"],
  },
  tenBitCodecs: ["hevc"],
  unsupportedCodecTags: ["hev1"],
};

/** Codecs that ExoPlayer extracts from each container. Decoding them depends on the device. */
const ANDROID_CONTAINER_CODECS = {
  mp4: "h264 hevc vp9 av1 aac mp3 opus flac ac3 eac3",
  matroska: "h264 hevc vp8 vp9 av1 aac mp3 opus vorbis flac ac3 eac3 pcm_s16le",
  ogg: "opus vorbis flac",
  mp3: "mp3",
  flac: "flac",
  wav: "pcm_s16le pcm_s24le",
};

const ANDROID_MIME_TYPES: Record<string, string> = {
  h264: "video/avc",
  hevc: "video/hevc",
  vp8: "video/x-vnd.on2.vp8",
  vp9: "video/x-vnd.on2.vp9",
  av1: "video/av01",
  aac: "audio/mp4a-latm",
  mp3: "audio/mpeg",
  opus: "audio/opus",
  vorbis: "audio/vorbis",
  flac: "audio/flac",
  ac3: "audio/ac3",
  eac3: "audio/eac3",
  pcm_s16le: "audio/raw",
  pcm_s24le: "audio/raw",
};

/** HEVCProfileMain10, VP9Profile2 and AV1ProfileMain10 of MediaCodecInfo.CodecProfileLevel. */
const ANDROID_TEN_BIT_PROFILES = { hevc: 0x02, vp9: 0x04, av1: 0x02 };

export const getAndroidCapabilities = (
  decoders: AndroidDecoder[],
): PlaybackCapabilities => {
  const findDecoders = (codec: string): AndroidDecoder[] =>
    decoders.filter(({ mimeType }) => mimeType === ANDROID_MIME_TYPES[codec]);
  return {
    codecsByContainer: Object.fromEntries(
      Object.entries(ANDROID_CONTAINER_CODECS).map(([container, codecs]) => [
        container,
        codecs.split(" ").filter((codec) => findDecoders(codec).length > 0),
      ]),
    ),
    tenBitCodecs: Object.entries(ANDROID_TEN_BIT_PROFILES)
      .filter(([codec, profile]) =>
        findDecoders(codec).some(({ profiles }) => profiles.includes(profile)),
      )
      .map(([codec]) => codec),
    unsupportedCodecTags: [],
  };
};
