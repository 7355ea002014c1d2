import { transfer } from "comlink";

import { formatOptions } from "@/adapters/common/media/ffmpegArguments";
import type {
  FfmpegArgument,
  FfmpegProcess,
  FfmpegResult,
  FfmpegRunner,
} from "@/adapters/common/media/ffmpegRunner";
import { CancellationError } from "@/src/domain/cancellation";

import type { FfmpegWorkerApi } from "./ffmpeg.worker";
import type { WorkerArgument } from "./mountArguments";
import { getFile } from "../../files/originFileSystem";
import { waitForFileUnlock } from "../../files/outputFile";
import type { SharedPipe } from "../../workers/sharedPipe";
import { startWorker, type WorkerHandle } from "../../workers/startWorker";
import { WorkerLoadError } from "../../workers/workerErrors";

/** The output argument that names the runner's `outputPipe`. */
export const SHARED_PIPE_ARGUMENT = "pipe:3";

const resolveArguments = (
  args: FfmpegArgument[],
  outputPipe?: SharedPipe,
): Promise<WorkerArgument[]> =>
  Promise.all(
    args.map(async (argument) => {
      if (outputPipe && argument === SHARED_PIPE_ARGUMENT)
        return { outputPipe };
      if (typeof argument === "string") return argument;
      return argument.access === "read"
        ? { input: await getFile(argument.uri) }
        : { outputUri: argument.uri };
    }),
  );

const loadFfmpeg = (worker: WorkerHandle<FfmpegWorkerApi>): Promise<void> =>
  worker
    .callWorker((api) => api.loadFfmpeg())
    .catch((cause) => {
      throw cause instanceof CancellationError
        ? cause
        : new WorkerLoadError({ cause });
    });

const startFfmpeg = async (
  args: FfmpegArgument[],
  outputPipe?: SharedPipe,
): Promise<FfmpegProcess> => {
  const workerArgs = await resolveArguments(args, outputPipe);
  const worker = startWorker<FfmpegWorkerApi>("ffmpeg");
  const { port1: receivingPort, port2: sendingPort } = new MessageChannel();
  const { readable, writable } = new TextEncoderStream();
  const reader = readable.getReader();
  const writer = writable.getWriter();
  receivingPort.onmessage = (event) => void writer.write(event.data);

  const runToExit = async (): Promise<FfmpegResult> => {
    try {
      await loadFfmpeg(worker);
      return await worker.callWorker((api) =>
        api.runFfmpeg(workerArgs, transfer(sendingPort, [sendingPort])),
      );
    } finally {
      worker.terminateWorker();
      for (const argument of args) {
        if (typeof argument !== "string" && argument.access === "write")
          await waitForFileUnlock(argument.uri);
      }
    }
  };
  const closeOutput = (): void => {
    receivingPort.onmessage = null;
    void writer.close();
  };
  const result = runToExit();
  result.then(closeOutput, closeOutput);

  return {
    readOutput: async () => (await reader.read()).value ?? null,
    waitForExit: () => result,
    stopProcess: worker.terminateWorker,
  };
};

/** Runs ffmpeg.wasm on local files. Its `pipe:1` carries text only and has no back-pressure. */
export const createWasmFfmpegRunner = (
  outputPipe?: SharedPipe,
): FfmpegRunner => ({
  startFfmpeg: (args) => startFfmpeg(args, outputPipe),
  videoEncoders: [
    formatOptions({
      "c:v": "libx264",
      preset: "ultrafast",
      crf: 23,
      pix_fmt: "yuv420p",
    }),
  ],

  async runFfprobe(args, signal) {
    const workerArgs = await resolveArguments(args);
    const worker = startWorker<FfmpegWorkerApi>("ffmpeg", signal);
    try {
      await loadFfmpeg(worker);
      return await worker.callWorker((api) => api.runFfprobe(workerArgs));
    } finally {
      worker.terminateWorker();
    }
  },
});
