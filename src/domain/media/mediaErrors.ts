import { UserFacingError } from "../errors";
import type { ConversionPlan } from "./conversionPlan";
import type { MediaProbe } from "./mediaProbe";

/** Codecs whose usual name is not FFmpeg's name in upper case. */
const CODEC_DISPLAY_NAMES = new Map([
  ["ac3", "AC-3"],
  ["eac3", "E-AC-3"],
  ["h264", "H.264"],
  ["mpeg2video", "MPEG-2"],
  ["mpeg4", "MPEG-4 (Xvid)"],
  ["opus", "Opus"],
  ["prores", "ProRes"],
  ["truehd", "TrueHD"],
  ["vorbis", "Vorbis"],
]);

const getCodecDisplayName = (codec: string): string =>
  CODEC_DISPLAY_NAMES.get(codec) ?? codec.toUpperCase();

export const describeVideoCodec = (codec: string): string =>
  `${getCodecDisplayName(codec)} video`;

export const describeAudioCodec = (codec: string): string =>
  `${getCodecDisplayName(codec)} sound`;

/** The source is not a container that the toolkit can parse, or has neither video nor audio. */
export class UnreadableMediaError extends UserFacingError {
  override name = "UnreadableMediaError";

  constructor(options?: ErrorOptions) {
    super("This isn't a video or audio file, or it is damaged.", options);
  }
}

/** An http(s) source failed to load. In a browser the cause may be a missing CORS header. */
export class UnreadableStreamError extends UserFacingError {
  override name = "UnreadableStreamError";

  constructor(options?: ErrorOptions) {
    super(
      "Can't read this stream. Check your connection; some sites allow playback only.",
      options,
    );
  }
}

/** `trackDescriptions` come from describeVideoCodec and describeAudioCodec. */
export const createUndecodableError = (
  trackDescriptions: string[],
  cause: unknown,
): UserFacingError =>
  new UserFacingError(
    `This file's ${[...new Set(trackDescriptions)].join(" and ")} can't be played on this device. The file may be damaged or copy-protected.`,
    { cause },
  );

/** Names the codecs that `plan` had to decode. A failed remux decodes none, so the file is damaged. */
export const createConversionError = (
  { videoTrack, audioTracks }: MediaProbe,
  plan: ConversionPlan,
  cause?: unknown,
): UserFacingError => {
  const descriptions = audioTracks
    .filter((_track, index) => plan.audioActions[index] === "transcode")
    .map(({ codec }) => describeAudioCodec(codec));
  if (videoTrack && plan.videoAction === "transcode")
    descriptions.unshift(describeVideoCodec(videoTrack.codec));
  return descriptions.length > 0
    ? createUndecodableError(descriptions, cause)
    : new UnreadableMediaError({ cause });
};
