import type { FileStore } from "@/src/services/fileStore";
import type { MediaToolkit } from "@/src/services/mediaToolkit";

import type { CaptionPainter } from "./captionPainter";
import { captureFrameWithFfmpeg } from "./captureFrameWithFfmpeg";
import { convertWithFfmpeg } from "./convertWithFfmpeg";
import { decodeAudioWithFfmpeg, extractAudioWithFfmpeg } from "./ffmpegAudio";
import type { FfmpegRunner } from "./ffmpegRunner";
import { probeWithFfmpeg } from "./probeWithFfmpeg";
import { readChaptersWithFfmpeg } from "./readChaptersWithFfmpeg";
import { renderClipWithFfmpeg } from "./renderClipWithFfmpeg";
import { writeOutputFile } from "./writeOutputFile";

type Dependencies = Pick<MediaToolkit, "getPlaybackCapabilities"> & {
  files: FileStore;
  runner: FfmpegRunner;
  painter: CaptionPainter;
};

/** The toolkit of the phones, and of command-line tools and tests on the system's FFmpeg. */
export const createFfmpegMediaToolkit = ({
  files,
  runner,
  painter,
  getPlaybackCapabilities,
}: Dependencies): MediaToolkit => ({
  getPlaybackCapabilities,
  probeMedia: (sourceUri, signal) => probeWithFfmpeg(runner, sourceUri, signal),
  readChapters: ({ sourceUri }, signal) =>
    readChaptersWithFfmpeg(runner, sourceUri, signal),
  decodeAudio: (source, signal) =>
    decodeAudioWithFfmpeg(runner, source, signal),
  convertMedia: (request, options) =>
    writeOutputFile(files, request.outputUri, () =>
      convertWithFfmpeg(runner, request, options),
    ),
  extractAudio: (request, options) =>
    writeOutputFile(files, request.outputUri, () =>
      extractAudioWithFfmpeg(runner, request, options),
    ),
  renderClip: (request, options) =>
    writeOutputFile(files, request.outputUri, () =>
      renderClipWithFfmpeg({ files, runner, painter }, request, options),
    ),
  captureFrame: (request, signal) =>
    writeOutputFile(files, request.outputUri, async () =>
      files.writeFile(
        request.outputUri,
        await captureFrameWithFfmpeg(runner, request, signal),
      ),
    ),
});
