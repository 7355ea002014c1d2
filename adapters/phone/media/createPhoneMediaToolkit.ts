import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";

import type { AdapterDependencies } from "@/adapters/common/adapterDependencies";
import { createFfmpegMediaToolkit } from "@/adapters/common/media/createFfmpegMediaToolkit";
import { addHttpsRelay } from "@/adapters/common/media/https-relay/addHttpsRelay";
import { getCaptionPainterModule } from "@/modules/caption-painter/captionPainterModule";
import { getFfmpegRunnerModule } from "@/modules/ffmpeg-runner/ffmpegRunnerModule";
import type { MediaToolkit } from "@/src/services/mediaToolkit";

import { addForegroundRetry } from "./addForegroundRetry";
import { createPhoneFfmpegRunner } from "./createPhoneFfmpegRunner";
import {
  getAndroidCapabilities,
  IOS_CAPABILITIES,
} from "./playbackCapabilities";
import { PHONE_SOCKETS } from "../dlna/phoneSockets";

export const createPhoneMediaToolkit = ({
  files,
}: AdapterDependencies): MediaToolkit => {
  const toolkit = createFfmpegMediaToolkit({
    files,
    runner: addHttpsRelay(createPhoneFfmpegRunner(files.resolveUri), {
      sockets: PHONE_SOCKETS,
      createId: randomUUID,
    }),
    painter: {
      measureText: (text, font) =>
        getCaptionPainterModule().measureText(text, font),
      writePng: (drawing, size, fileUrl) =>
        getCaptionPainterModule().writePng(drawing, size, fileUrl),
    },
    getPlaybackCapabilities: async () =>
      Platform.OS === "ios"
        ? IOS_CAPABILITIES
        : getAndroidCapabilities(await getFfmpegRunnerModule().listDecoders()),
  });
  return Platform.OS === "ios" ? addForegroundRetry(toolkit) : toolkit;
};
