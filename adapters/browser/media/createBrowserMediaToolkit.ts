import type { AdapterDependencies } from "@/adapters/common/adapterDependencies";
import { probeWithFfmpeg } from "@/adapters/common/media/probeWithFfmpeg";
import type { ChapterMarker } from "@/src/domain/media/chapters";
import type { MediaToolkit } from "@/src/services/mediaToolkit";

import type { ChaptersApi } from "./chapters.worker";
import { convertInBrowser } from "./convertInBrowser";
import { createWasmFfmpegRunner } from "./ffmpeg/createWasmFfmpegRunner";
import { getBrowserCapabilities } from "./getBrowserCapabilities";
import {
  decodeAudioWithMediabunny,
  runWithMediabunny,
} from "./mediabunny/mediabunnyClient";
import { getFile } from "../files/originFileSystem";
import { writeFromWorker } from "../files/writeFromWorker";
import { runInWorker } from "../workers/startWorker";

/** Uses Mediabunny, which decodes through WebCodecs, and downloads ffmpeg.wasm only for what that cannot read. */
export const createBrowserMediaToolkit = ({
  files,
}: AdapterDependencies): MediaToolkit => {
  const ffmpegRunner = createWasmFfmpegRunner();

  return {
    getPlaybackCapabilities: getBrowserCapabilities,
    decodeAudio: decodeAudioWithMediabunny,

    async probeMedia(sourceUri, signal) {
      const probe = await runWithMediabunny(
        sourceUri,
        signal,
        async (api, source) => api.probeInput(source),
      );
      if (probe) return probe;
      // Even if the file plays, extracts and clips need a copy that Mediabunny can read.
      const ffmpegProbe = await probeWithFfmpeg(
        ffmpegRunner,
        sourceUri,
        signal,
      );
      return { ...ffmpegProbe, needsRemux: true };
    },

    readChapters: ({ sourceUri, container }, signal) =>
      runInWorker<ChaptersApi, ChapterMarker[]>(
        "chapters",
        signal,
        async (api) => api.readChapters(await getFile(sourceUri), container),
      ),

    convertMedia: (request, options) =>
      convertInBrowser(files, request, options),

    extractAudio: (request, options = {}) =>
      writeFromWorker(files, request.outputUri, options, (reportProgress) =>
        runWithMediabunny(request.sourceUri, options.signal, (api, source) =>
          api.extractAudioRange(source, request, reportProgress),
        ),
      ),

    renderClip: (request, options = {}) =>
      writeFromWorker(files, request.outputUri, options, (reportProgress) =>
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
