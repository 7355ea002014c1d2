import {
  AAC_BITRATE_PER_CHANNEL,
  AAC_SAMPLE_RATE,
} from "@/src/domain/media/encodingSettings";
import { isRemoteUri } from "@/src/domain/media/remoteUri";

import type { FfmpegArgument } from "./ffmpegRunner";

/** Demuxers that read one file only. Playlist formats (hls, concat, dash) would open other files. */
const SELF_CONTAINED_FORMATS =
  "mov,matroska,avi,mpegts,mpeg,mpegvideo,asf,flv,rm,ogg,dv,mp3,aac,ac3,eac3,dts,truehd,flac,wav,w64,aiff,caf,ape,wv,amr";
const NETWORK_TIMEOUT_MICROSECONDS = 15_000_000;

/** "crypto" decrypts HLS segments. */
export const CLEARTEXT_PROTOCOLS = "http,tcp,crypto";
export const NETWORK_PROTOCOLS = `${CLEARTEXT_PROTOCOLS},https,tls`;

/** Converts `{ t: 2 }` to `["-t", "2"]`. */
export const formatOptions = (
  options: Record<string, string | number>,
): string[] =>
  Object.entries(options).flatMap(([name, value]) => [`-${name}`, `${value}`]);

export const formatSeconds = (milliseconds: number): string =>
  (milliseconds / 1000).toFixed(6);

/** Opens `sourceUri` so that a local file can reference nothing else, and a stream no local file. */
export const buildInputArguments = (
  sourceUri: string,
  seekMs = 0,
): FfmpegArgument[] => {
  const seekOptions = seekMs > 0 ? ["-ss", formatSeconds(seekMs)] : [];
  if (isRemoteUri(sourceUri)) {
    const remoteOptions = formatOptions({
      protocol_whitelist: NETWORK_PROTOCOLS,
      format_whitelist: `${SELF_CONTAINED_FORMATS},hls,webvtt`,
      rw_timeout: NETWORK_TIMEOUT_MICROSECONDS,
      // Servers close a connection that back-pressure has left idle.
      reconnect: 1,
      reconnect_delay_max: 4,
    });
    return [...remoteOptions, ...seekOptions, "-i", sourceUri];
  }
  const localOptions = formatOptions({
    // FFmpegKit opens Android content URIs with "saf", and the browser's runner opens files with "subfile".
    protocol_whitelist: "file,saf,subfile",
    format_whitelist: SELF_CONTAINED_FORMATS,
  });
  return [
    ...localOptions,
    ...seekOptions,
    "-i",
    { uri: sourceUri, access: "read" },
  ];
};

/** Encodes the output's audio stream at `outputIndex` as AAC. */
export const buildAacOptions = (
  outputIndex: number,
  channelCount: number,
): string[] =>
  formatOptions({
    [`c:a:${outputIndex}`]: "aac",
    // The default two-loop coder is several times slower and no better at this bitrate.
    [`aac_coder:a:${outputIndex}`]: "fast",
    [`ac:a:${outputIndex}`]: channelCount,
    [`ar:a:${outputIndex}`]: AAC_SAMPLE_RATE,
    [`b:a:${outputIndex}`]: channelCount * AAC_BITRATE_PER_CHANNEL,
  });
