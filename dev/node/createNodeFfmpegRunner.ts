import type {
  FfmpegArgument,
  FfmpegRunner,
} from "@/adapters/common/media/ffmpegRunner";
import type { FileStore } from "@/src/services/fileStore";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import which from "which";

/** Runs the `ffmpeg` and `ffprobe` on PATH. */
export const createNodeFfmpegRunner = (files: FileStore): FfmpegRunner => {
  const resolveArguments = (args: FfmpegArgument[]): Promise<string[]> =>
    Promise.all(
      args.map(async (argument) =>
        typeof argument === "string"
          ? argument
          : `file:${await files.resolveUri(argument.uri)}`,
      ),
    );

  return {
    videoEncoders: [
      ["-c:v", "libx264", "-preset", "ultrafast", "-pix_fmt", "yuv420p"],
    ],

    async runFfprobe(args) {
      const child = spawn(
        await which("ffprobe"),
        await resolveArguments(args),
        { stdio: ["ignore", "pipe", "ignore"] },
      );
      return text(child.stdout);
    },

    async startFfmpeg(args) {
      const child = spawn(await which("ffmpeg"), await resolveArguments(args));
      const outputChunks = child.stdout[Symbol.asyncIterator]();
      const exit = Promise.all([once(child, "exit"), text(child.stderr)]);
      return {
        readOutput: async () => (await outputChunks.next()).value ?? null,
        async waitForExit() {
          const [[exitCode], log] = await exit;
          return { exitCode: exitCode ?? -1, log };
        },
        stopProcess() {
          child.stdout.destroy();
          child.kill("SIGKILL");
        },
      };
    },
  };
};
