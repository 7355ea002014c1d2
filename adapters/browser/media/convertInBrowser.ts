import { convertWithFfmpeg } from "@/adapters/common/media/convertWithFfmpeg";
import { writeOutputFile } from "@/adapters/common/media/writeOutputFile";
import type { TaskOptions } from "@/src/domain/cancellation";
import type { FileStore } from "@/src/services/fileStore";
import type { ConversionRequest } from "@/src/services/mediaToolkit";

import { createWasmFfmpegRunner } from "./ffmpeg/createWasmFfmpegRunner";
import { runWithMediabunny } from "./mediabunny/mediabunnyClient";
import { transcodeWithBrowserEncoder } from "./transcodeWithBrowserEncoder";
import { getFile } from "../files/originFileSystem";
import { writeFromWorker } from "../files/writeFromWorker";

/** From the fastest to the slowest. */
type ConversionEngine = "mediabunny" | "ffmpeg-and-browser-encoder" | "ffmpeg";

const chooseEngine = (
  file: Blob,
  { sourceUri, probe, plan }: ConversionRequest,
  signal: AbortSignal | undefined,
): Promise<ConversionEngine> =>
  runWithMediabunny(sourceUri, signal, async (api) => {
    if (await api.canConvertFile(file, plan)) return "mediabunny";
    // Without isolation the pipe has no back-pressure, and decoded frames would exhaust the memory.
    const canUseBrowserEncoder =
      crossOriginIsolated &&
      plan.videoAction === "transcode" &&
      probe.videoTrack &&
      (await api.canEncodeRawVideo(probe.videoTrack));
    return canUseBrowserEncoder ? "ffmpeg-and-browser-encoder" : "ffmpeg";
  });

export const convertInBrowser = async (
  files: FileStore,
  request: ConversionRequest,
  options: TaskOptions = {},
): Promise<void> => {
  const { sourceUri, outputUri } = request;
  const file = await getFile(sourceUri);
  switch (await chooseEngine(file, request, options.signal)) {
    case "mediabunny":
      return writeFromWorker(files, outputUri, options, (reportProgress) =>
        runWithMediabunny(sourceUri, options.signal, (api) =>
          api.convertFile(file, request, reportProgress),
        ),
      );
    case "ffmpeg-and-browser-encoder":
      return transcodeWithBrowserEncoder(files, request, options);
    case "ffmpeg":
      return writeOutputFile(files, outputUri, () =>
        convertWithFfmpeg(createWasmFfmpegRunner(), request, options),
      );
  }
};
