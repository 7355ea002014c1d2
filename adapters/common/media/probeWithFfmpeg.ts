import { z } from "zod";

import type {
  AudioTrackProbe,
  Container,
  MediaProbe,
  PixelFormat,
  VideoTrackProbe,
} from "@/src/domain/media/mediaProbe";
import {
  BITRATE_SAMPLE_PACKET_COUNT,
  hasVariableBitrate,
} from "@/src/domain/media/variableBitrate";
import { normalizeLanguageTag } from "@/src/domain/text/normalizeLanguageTag";

import { formatOptions } from "./ffmpegArguments";
import type { FfmpegRunner } from "./ffmpegRunner";
import { readFfprobeReport } from "./readFfprobeReport";

const streamSchema = z.object({
  codec_type: z.string().optional(),
  codec_name: z.string().optional(),
  codec_tag_string: z.string().default(""),
  pix_fmt: z.string().default(""),
  width: z.number().default(0),
  height: z.number().default(0),
  sample_aspect_ratio: z.string().default(""),
  side_data_list: z
    .array(z.object({ rotation: z.number().default(0) }))
    .default([]),
  has_b_frames: z.number().default(0),
  channels: z.number().default(0),
  disposition: z.object({ attached_pic: z.number(), default: z.number() }),
  tags: z.record(z.string(), z.string()).default({}),
});

const reportSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({
    format_name: z.string(),
    start_time: z.coerce.number().nonnegative().catch(0),
    duration: z.coerce.number().nonnegative().catch(0),
  }),
});

const packetsSchema = z.object({
  packets: z.array(z.object({ size: z.coerce.number() })),
});

type Stream = z.infer<typeof streamSchema>;

const CONTAINERS_BY_DEMUXER: Partial<Record<string, Container>> = {
  mov: "mp4",
  matroska: "matroska",
  ogg: "ogg",
  mp3: "mp3",
  flac: "flac",
  wav: "wav",
};

const classifyPixelFormat = (name: string): PixelFormat => {
  // FFmpeg reports no pixel format for a codec that it has no decoder for, such as AV1 on phones.
  if (/^(yuv[aj]?420p)?$/.test(name)) return "8-bit";
  return name === "yuv420p10le" ? "10-bit" : "other";
};

/** A codec that FFmpeg does not know is named by its FourCC, if that is printable. */
const getCodec = ({ codec_name, codec_tag_string }: Stream): string =>
  codec_name ?? (/^\w+$/.test(codec_tag_string) ? codec_tag_string : "unknown");

const getDisplaySize = (stream: Stream): VideoTrackProbe["displaySize"] => {
  const [numerator, denominator] = stream.sample_aspect_ratio.split(":");
  // An unknown ratio is omitted or given as "0:1".
  const pixelAspectRatio = Number(numerator) / Number(denominator) || 1;
  const width = Math.round(stream.width * pixelAspectRatio);
  const isSideways = stream.side_data_list.some(
    ({ rotation }) => Math.abs(rotation) % 180 === 90,
  );
  return isSideways
    ? { width: stream.height, height: width }
    : { width, height: stream.height };
};

const describeVideoStream = (
  stream: Stream,
  demuxer: string,
): VideoTrackProbe => ({
  codec: getCodec(stream),
  codecTag: stream.codec_tag_string,
  pixelFormat: classifyPixelFormat(stream.pix_fmt),
  width: stream.width,
  height: stream.height,
  displaySize: getDisplaySize(stream),
  hasPresentationTimestamps: demuxer !== "avi" || stream.has_b_frames === 0,
});

const describeAudioStream = (stream: Stream): AudioTrackProbe => ({
  codec: getCodec(stream),
  channelCount: stream.channels,
  isDefault: stream.disposition.default === 1,
  language: normalizeLanguageTag(stream.tags.language),
  label: stream.tags.title ?? null,
});

const describeReport = ({
  streams,
  format,
}: z.infer<typeof reportSchema>): Omit<MediaProbe, "isVariableBitrateMp3"> => {
  const [demuxer] = format.format_name.split(",");
  const videoStream = streams.find(
    ({ codec_type, disposition }) =>
      codec_type === "video" && !disposition.attached_pic,
  );
  return {
    container: CONTAINERS_BY_DEMUXER[demuxer] ?? "other",
    durationMs: Math.round(format.duration * 1000),
    startMs: Math.round(format.start_time * 1000),
    // A file that was written as a stream has neither a duration nor a seek index.
    needsRemux: format.duration === 0,
    hasVideo: videoStream !== undefined,
    hasCoverArt: streams.some(({ disposition }) => disposition.attached_pic),
    videoTrack: videoStream ? describeVideoStream(videoStream, demuxer) : null,
    audioTracks: streams
      .filter(({ codec_type }) => codec_type === "audio")
      .map(describeAudioStream),
  };
};

export const probeWithFfmpeg = async (
  runner: FfmpegRunner,
  sourceUri: string,
  signal?: AbortSignal,
): Promise<MediaProbe> => {
  const probe = describeReport(
    await readFfprobeReport(
      runner,
      {
        sourceUri,
        options: ["-show_format", "-show_streams"],
        schema: reportSchema,
      },
      signal,
    ),
  );
  if (probe.container !== "mp3")
    return { ...probe, isVariableBitrateMp3: false };
  const options = formatOptions({
    select_streams: "a",
    show_entries: "packet=size",
    read_intervals: `%+#${BITRATE_SAMPLE_PACKET_COUNT}`,
  });
  const { packets } = await readFfprobeReport(
    runner,
    { sourceUri, options, schema: packetsSchema },
    signal,
  );
  const packetSizes = packets.map(({ size }) => size);
  return { ...probe, isVariableBitrateMp3: hasVariableBitrate(packetSizes) };
};
