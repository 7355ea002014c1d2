import compact from "lodash/compact";

import {
  buildAudioOptions,
  buildMuxerOptions,
  buildSourceArguments,
  VIDEO_FILTER_OPTIONS,
  VIDEO_MAP_OPTIONS,
} from "@/adapters/common/media/conversionArguments";
import { formatOptions } from "@/adapters/common/media/ffmpegArguments";
import type { FfmpegArgument } from "@/adapters/common/media/ffmpegRunner";
import { runFfmpeg } from "@/adapters/common/media/runFfmpeg";
import type { TaskOptions } from "@/src/domain/cancellation";
import { createAppUri, parseAppUri } from "@/src/domain/files/appUri";
import type { FileStore } from "@/src/services/fileStore";
import type { ConversionRequest } from "@/src/services/mediaToolkit";

import {
  createWasmFfmpegRunner,
  SHARED_PIPE_ARGUMENT,
} from "./ffmpeg/createWasmFfmpegRunner";
import { runWithMediabunny } from "./mediabunny/mediabunnyClient";
import { getFile } from "../files/originFileSystem";
import { writeFromWorker } from "../files/writeFromWorker";
import { createSharedPipe } from "../workers/sharedPipe";

const PIPE_CAPACITY_BYTES = 16 * 1024 * 1024;
const AUDIO_PROGRESS_FRACTION = 0.15;

/**
 * FFmpeg derives the timeline of MPEG-TS and MPEG-PS from the tracks in use. This second output makes
 * both passes use the same tracks, so that their timestamps agree.
 */
const NULL_OUTPUT_OPTIONS = formatOptions({ c: "copy", f: "null" }).concat("-");

const MP4_ONLY_CODECS = ["flac", "opus", "vorbis"];

/** In MP4, MP3 from an AVI would keep its WAVE header, for which Firefox ignores the track. */
const chooseAudioContainer = ({ probe }: ConversionRequest): "mov" | "mp4" =>
  probe.audioTracks.some(({ codec }) => MP4_ONLY_CODECS.includes(codec))
    ? "mp4"
    : "mov";

const buildAudioArguments = (
  request: ConversionRequest,
  audioUri: string,
): FfmpegArgument[] => [
  ...buildSourceArguments(request.sourceUri),
  ...buildAudioOptions(request),
  ...buildMuxerOptions(chooseAudioContainer(request)),
  { uri: audioUri, access: "write" },
  ...VIDEO_MAP_OPTIONS,
  ...NULL_OUTPUT_OPTIONS,
];

const buildRawVideoArguments = ({
  sourceUri,
  plan,
}: ConversionRequest): FfmpegArgument[] => [
  ...buildSourceArguments(sourceUri),
  ...VIDEO_MAP_OPTIONS,
  ...VIDEO_FILTER_OPTIONS,
  ...formatOptions({
    "c:v": "rawvideo",
    pix_fmt: "yuv420p",
    write_crc32: 0,
    f: "matroska",
  }),
  SHARED_PIPE_ARGUMENT,
  ...plan.audioActions.flatMap((action, index) =>
    action === "discard" ? [] : ["-map", `0:a:${index}`],
  ),
  ...NULL_OUTPUT_OPTIONS,
];

const encodeVideo = async (
  files: FileStore,
  request: ConversionRequest,
  audioFile: Blob | null,
  { signal, onProgress }: TaskOptions,
): Promise<void> => {
  const { sourceUri, probe, outputUri } = request;
  const pipe = createSharedPipe(PIPE_CAPACITY_BYTES);
  // When one worker fails, the other would wait on the pipe forever.
  const controller = new AbortController();
  const workerSignal = AbortSignal.any(compact([signal, controller.signal]));
  await writeFromWorker(files, outputUri, {}, async () => {
    await Promise.all([
      runFfmpeg(createWasmFfmpegRunner(pipe), buildRawVideoArguments(request), {
        signal: workerSignal,
        onProgress,
        durationMs: probe.durationMs,
      }),
      runWithMediabunny(sourceUri, workerSignal, (api) =>
        api.encodeRawVideo(pipe, audioFile, outputUri),
      ),
    ]).finally(() => controller.abort());
  });
};

/**
 * Transcodes video that only FFmpeg can decode. FFmpeg converts the audio, and then pipes decoded frames
 * to the browser's H.264 encoder, which is several times as fast as x264 in WebAssembly.
 */
export const transcodeWithBrowserEncoder = async (
  files: FileStore,
  request: ConversionRequest,
  { signal, onProgress }: TaskOptions,
): Promise<void> => {
  if (request.probe.audioTracks.length === 0)
    return encodeVideo(files, request, null, { signal, onProgress });

  const audioUri = createAppUri(
    "temporary",
    `${parseAppUri(request.outputUri).fileName}.m4a`,
  );
  try {
    await runFfmpeg(
      createWasmFfmpegRunner(),
      buildAudioArguments(request, audioUri),
      {
        signal,
        durationMs: request.probe.durationMs,
        onProgress: (fraction) =>
          onProgress?.(fraction * AUDIO_PROGRESS_FRACTION),
      },
    );
    await encodeVideo(files, request, await getFile(audioUri), {
      signal,
      onProgress: (fraction) =>
        onProgress?.(
          AUDIO_PROGRESS_FRACTION + fraction * (1 - AUDIO_PROGRESS_FRACTION),
        ),
    });
  } finally {
    await files.deleteFile(audioUri);
  }
};
