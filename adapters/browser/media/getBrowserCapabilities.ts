import type { PlaybackCapabilities } from "@/src/domain/media/conversionPlan";

/** An RFC 6381 string for a common profile of each codec. */
type CodecStrings = Record<string, string>;

const VIDEO_CODEC_STRINGS: CodecStrings = {
  h264: "avc1.640028",
  hevc: "hvc1.1.6.L120.90",
  vp8: "vp8",
  vp9: "vp09.00.40.08",
  av1: "av01.0.08M.08",
};

const AUDIO_CODEC_STRINGS: CodecStrings = {
  aac: "mp4a.40.2",
  mp3: "mp3",
  opus: "opus",
  vorbis: "vorbis",
  flac: "flac",
  ac3: "ac-3",
  eac3: "ec-3",
};

const TEN_BIT_CODEC_STRINGS: CodecStrings = {
  hevc: "hvc1.2.4.L120.90",
  vp9: "vp09.02.40.10",
  av1: "av01.0.08M.10",
};

/** Thumbnails and clips need WebCodecs, which can lack a codec that plays, as HEVC in Firefox. */
const filterDecodableVideo = async (
  codecStrings: CodecStrings,
): Promise<CodecStrings> => {
  const decodableStrings: CodecStrings = {};
  for (const [name, codec] of Object.entries(codecStrings)) {
    const { supported } = await VideoDecoder.isConfigSupported({ codec });
    if (supported) decodableStrings[name] = codec;
  }
  return decodableStrings;
};

export const getBrowserCapabilities =
  async (): Promise<PlaybackCapabilities> => {
    const videoStrings = await filterDecodableVideo(VIDEO_CODEC_STRINGS);
    const tenBitStrings = await filterDecodableVideo(TEN_BIT_CODEC_STRINGS);
    const element = document.createElement("video");
    const canPlayType = (type: string): boolean =>
      element.canPlayType(type) !== "";
    const listCodecs = (
      mimeType: string,
      codecStrings = { ...videoStrings, ...AUDIO_CODEC_STRINGS },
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
      tenBitCodecs: listCodecs("video/mp4", tenBitStrings),
      unsupportedCodecTags: canPlayType('video/mp4; codecs="hev1.1.6.L120.90"')
        ? []
        : ["hev1"],
    };
  };
