import { proxy } from "comlink";

import type { AdapterDependencies } from "@/adapters/common/adapterDependencies";
import { convertWithFfmpeg } from "@/adapters/common/media/convertWithFfmpeg";
import { probeWithFfmpeg } from "@/adapters/common/media/probeWithFfmpeg";
import { writeOutputFile } from "@/adapters/common/media/writeOutputFile";
import type { TaskOptions } from "@/src/domain/cancellation";
import type { MediaToolkit } from "@/src/services/mediaToolkit";

import { createWasmFfmpegRunner } from "./ffmpeg/createWasmFfmpegRunner";
import { getBrowserCapabilities } from "./getBrowserCapabilities";
import {
  decodeAudioWithMediabunny,
  runWithMediabunny,
} from "./mediabunny/mediabunnyClient";
import { waitForFileUnlock } from "./outputFile";
import { getFile } from "../files/originFileSystem";

type ProgressCallback = (fraction: number) => void;

/** Uses Mediabunny, which decodes through WebCodecs, and downloads ffmpeg.wasm only for what that cannot read. */
export const createBrowserMediaToolkit = ({
  files,
}: AdapterDependencies): MediaToolkit => {
  const ffmpegRunner = createWasmFfmpegRunner();

  /** Passes `writeFile` a progress callback that a worker can call. */
  const writeFromWorker = (
    outputUri: string,
    { onProgress }: TaskOptions,
    writeFile: (reportProgress: ProgressCallback) => Promise<void>,
  ): Promise<void> =>
    writeOutputFile(files, outputUri, async () => {
      // Progress travels on its own channel, so a report can arrive after the result.
      let isRunning = true;
      try {
        await writeFile(
          proxy((fraction: number) => {
            if (isRunning) onProgress?.(fraction);
          }),
        );
        onProgress?.(1);
      } finally {
        isRunning = false;
        await waitForFileUnlock(outputUri);
      }
    });

  return {
    getPlaybackCapabilities: async () => getBrowserCapabilities(),
    decodeAudio: decodeAudioWithMediabunny,

    async probeMedia(sourceUri, signal) {
      const probe = await runWithMediabunny(
        sourceUri,
        signal,
        async (api, source) => api.probeInput(source),
      );
      return probe ?? probeWithFfmpeg(ffmpegRunner, sourceUri, signal);
    },

    async convertMedia(request, options = {}) {
      const { sourceUri, plan, outputUri } = request;
      const file = await getFile(sourceUri);
      const canUseMediabunny = await runWithMediabunny(
        sourceUri,
        options.signal,
        async (api) => api.canConvertFile(file, plan),
      );
      if (!canUseMediabunny) {
        return writeOutputFile(files, outputUri, () =>
          convertWithFfmpeg(ffmpegRunner, request, options),
        );
      }
      return writeFromWorker(outputUri, options, (reportProgress) =>
        runWithMediabunny(sourceUri, options.signal, (api) =>
          api.convertFile(file, request, reportProgress),
        ),
      );
    },

    extractAudio: (request, options = {}) =>
      writeFromWorker(request.outputUri, options, (reportProgress) =>
        runWithMediabunny(request.sourceUri, options.signal, (api, source) =>
          api.extractAudioRange(source, request, reportProgress),
        ),
      ),

    renderClip: (request, options = {}) =>
      writeFromWorker(request.outputUri, options, (reportProgress) =>
        runWithMediabunny(request.sourceUri, options.signal, (api, source) =>
          api.renderClip(source, request, reportProgress),
        ),
      ),

    async captureFrame(request, signal) {
      const jpeg = await runWithMediabunny(
        request.sourceUri,
        signal,
        (api, source) => api.captureJpeg(source, request),
      );
      await files.writeFile(request.outputUri, jpeg);
    },
  };
};
