import type { TaskOptions } from "@/src/domain/cancellation";
import { DECODED_SAMPLE_RATE } from "@/src/domain/media/decodedAudio";
import { AAC_SAMPLE_RATE } from "@/src/domain/media/encodingSettings";
import type {
  AudioExtractRequest,
  AudioSource,
} from "@/src/services/mediaToolkit";

import {
  buildAacOptions,
  buildInputArguments,
  formatOptions,
  formatSeconds,
} from "./ffmpegArguments";
import type { FfmpegArgument, FfmpegRunner } from "./ffmpegRunner";
import { getSeekPositionMs } from "./getSeekPositionMs";
import { runFfmpeg, streamFfmpegOutput } from "./runFfmpeg";

/** Lossy decoders need preceding packets before their output is valid. */
export const PRE_ROLL_MS = 500;

/** Drops the first `skippedMs` exactly, and turns gaps into silence. */
export const buildAudioTrimFilter = (
  skippedMs: number,
  sampleRate: number,
): string =>
  [
    // rematrix_maxval keeps a downmix of float samples within full scale.
    `aresample=${sampleRate}:async=1:first_pts=0:rematrix_maxval=1`,
    `atrim=start_sample=${Math.round((skippedMs * sampleRate) / 1000)}`,
    "asetpts=PTS-STARTPTS",
  ].join(",");

/** Selects the audio track so that output sample 0 is at `startMs` and gaps become silence. */
const buildAudioSourceArguments = async (
  runner: FfmpegRunner,
  { sourceUri, audioTrackIndex, startMs }: AudioSource,
  sampleRate: number,
): Promise<FfmpegArgument[]> => {
  const seekMs = await getSeekPositionMs(
    runner,
    sourceUri,
    Math.max(0, startMs - PRE_ROLL_MS),
  );
  return [
    ...buildInputArguments(sourceUri, seekMs),
    ...formatOptions({
      map: `0:a:${audioTrackIndex}`,
      af: buildAudioTrimFilter(startMs - seekMs, sampleRate),
    }),
  ];
};

export async function* decodeAudioWithFfmpeg(
  runner: FfmpegRunner,
  source: AudioSource,
  signal?: AbortSignal,
): AsyncGenerator<Float32Array> {
  const args = [
    ...(await buildAudioSourceArguments(runner, source, DECODED_SAMPLE_RATE)),
    ...formatOptions({ ac: 1, f: "f32le", flush_packets: 0 }),
    "pipe:1",
  ];
  // A read from the pipe can end within a sample.
  let remainder = new Uint8Array(0);
  for await (const output of streamFfmpegOutput(runner, args, signal)) {
    const bytes = new Uint8Array(remainder.length + output.length);
    bytes.set(remainder);
    bytes.set(output, remainder.length);
    const samples = new Float32Array(
      bytes.buffer,
      0,
      Math.floor(bytes.length / Float32Array.BYTES_PER_ELEMENT),
    );
    remainder = bytes.slice(samples.byteLength);
    if (samples.length > 0) yield samples;
  }
}

export const extractAudioWithFfmpeg = async (
  runner: FfmpegRunner,
  request: AudioExtractRequest,
  options?: TaskOptions,
): Promise<void> => {
  const durationMs = request.endMs - request.startMs;
  return runFfmpeg(
    runner,
    [
      ...(await buildAudioSourceArguments(runner, request, AAC_SAMPLE_RATE)),
      ...buildAacOptions(0, 2),
      ...formatOptions({
        t: formatSeconds(durationMs),
        // An extract is shared, so it omits the source's tags, such as the recording's location.
        map_metadata: -1,
        map_chapters: -1,
        movflags: "+faststart",
        f: "ipod",
      }),
      { uri: request.outputUri, access: "write" },
    ],
    { ...options, durationMs },
  );
};
