import type { PlaybackCapabilities } from "@/src/domain/media/conversionPlan";

/** An RFC 6381 string for a common profile of each codec. */
const CODEC_STRINGS: Record<string, string> = {
  h264: "avc1.640028",
  hevc: "hvc1.1.6.L120.90",
  vp8: "vp8",
  vp9: "vp09.00.40.08",
  av1: "av01.0.08M.08",
  aac: "mp4a.40.2",
  mp3: "mp3",
  opus: "opus",
  vorbis: "vorbis",
  flac: "flac",
  ac3: "ac-3",
  eac3: "ec-3",
};

const TEN_BIT_CODEC_STRINGS: Record<string, string> = {
  hevc: "hvc1.2.4.L120.90",
  vp9: "vp09.02.40.10",
  av1: "av01.0.08M.10",
};

export const getBrowserCapabilities = (): PlaybackCapabilities => {
  const element = document.createElement("video");
  const canPlayType = (type: string): boolean =>
    element.canPlayType(type) !== "";
  const listCodecs = (
    mimeType: string,
    codecStrings = CODEC_STRINGS,
  ): string[] =>
    Object.keys(codecStrings).filter((codec) =>
      canPlayType(`${mimeType}; codecs="${codecStrings[codec]}"`),
    );

  const mp4Codecs = listCodecs("video/mp4");
  return {
    codecsByContainer: {
      mp4: mp4Codecs,
      // A browser with a Matroska demuxer feeds it to the same decoders, but does not list them for that type.
      matroska: canPlayType("video/x-matroska")
        ? [...new Set([...mp4Codecs, ...listCodecs("video/webm")])]
        : [],
      ogg: listCodecs("audio/ogg"),
      mp3: ["mp3"],
      flac: ["flac"],
      wav: ["pcm_s16le", "pcm_s24le", "pcm_f32le"],
    },
    tenBitCodecs: listCodecs("video/mp4", TEN_BIT_CODEC_STRINGS),
    unsupportedCodecTags: canPlayType('video/mp4; codecs="hev1.1.6.L120.90"')
      ? []
      : ["hev1"],
  };
};
