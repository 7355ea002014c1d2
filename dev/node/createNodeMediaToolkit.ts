import { createFfmpegMediaToolkit } from "@/adapters/common/media/createFfmpegMediaToolkit";
import { IOS_CAPABILITIES } from "@/adapters/phone/media/playbackCapabilities";
import type { PlaybackCapabilities } from "@/src/domain/media/conversionPlan";
import type { FileStore } from "@/src/services/fileStore";
import type { MediaToolkit } from "@/src/services/mediaToolkit";

import { createNodeCaptionPainter } from "./createNodeCaptionPainter";
import { createNodeFfmpegRunner } from "./createNodeFfmpegRunner";

/** The phones' toolkit on the system's FFmpeg. `files` comes from `createNodeFileStore`. */
export const createNodeMediaToolkit = (
  files: FileStore,
  capabilities: PlaybackCapabilities = IOS_CAPABILITIES,
): MediaToolkit =>
  createFfmpegMediaToolkit({
    files,
    runner: createNodeFfmpegRunner(files),
    painter: createNodeCaptionPainter(),
    getPlaybackCapabilities: async () => capabilities,
  });
