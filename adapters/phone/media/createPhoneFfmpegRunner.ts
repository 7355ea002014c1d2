import once from "lodash/once";
import { Platform } from "react-native";

import type {
  FfmpegArgument,
  FfmpegProcess,
  FfmpegRunner,
} from "@/adapters/common/media/ffmpegRunner";
import { getFfmpegRunnerModule } from "@/modules/ffmpeg-runner/ffmpegRunnerModule";

/** The LGPL build has no software H.264 encoder, and devices differ in the pixel formats that theirs accept. */
const ANDROID_VIDEO_ENCODERS = [
  ["-c:v", "h264_mediacodec", "-pix_fmt", "nv12"],
  ["-c:v", "h264_mediacodec", "-pix_fmt", "yuv420p"],
  ["-c:v", "hevc_mediacodec", "-pix_fmt", "nv12", "-tag:v", "hvc1"],
];

const IOS_VIDEO_ENCODERS = [
  ["-c:v", "h264_videotoolbox", "-pix_fmt", "yuv420p", "-allow_sw", "1"],
];

const resolveArguments = (
  args: FfmpegArgument[],
  resolveUri: (uri: string) => Promise<string>,
): Promise<string[]> =>
  Promise.all(
    args.map(async (argument) =>
      typeof argument === "string"
        ? argument
        : getFfmpegRunnerModule().resolveLocation(
            await resolveUri(argument.uri),
          ),
    ),
  );

const startSession = async (args: string[]): Promise<FfmpegProcess> => {
  const nativeModule = getFfmpegRunnerModule();
  const sessionId = await nativeModule.startSession(args);
  return {
    readOutput: () => nativeModule.readOutput(sessionId),
    stopProcess: () => nativeModule.cancelSession(sessionId),
    waitForExit: once(async () => {
      while (await nativeModule.readOutput(sessionId)) {
        // Discarding unread output unblocks a cancelled session that is waiting to write.
      }
      return nativeModule.closeSession(sessionId);
    }),
  };
};

/** `resolveUri` is the FileStore's. */
export const createPhoneFfmpegRunner = (
  resolveUri: (uri: string) => Promise<string>,
): FfmpegRunner => ({
  videoEncoders:
    Platform.OS === "ios" ? IOS_VIDEO_ENCODERS : ANDROID_VIDEO_ENCODERS,
  startFfmpeg: async (args) =>
    startSession(await resolveArguments(args, resolveUri)),
  runFfprobe: async (args) =>
    getFfmpegRunnerModule().runProbe(await resolveArguments(args, resolveUri)),
});
