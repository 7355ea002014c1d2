import createFfmpegCore from "@ffmpeg/core";
import { expose } from "comlink";
import once from "lodash/once";

import type { FfmpegResult } from "@/adapters/common/media/ffmpegRunner";

import { mountArguments, type WorkerArgument } from "./mountArguments";

const MAXIMUM_LOG_LENGTH = 4000;

const loadCore = once(() => createFfmpegCore());

const ffmpegWorkerApi = {
  async loadFfmpeg(): Promise<void> {
    await loadCore();
  },

  async runFfprobe(args: WorkerArgument[]): Promise<string> {
    const core = await loadCore();
    const outputLines: string[] = [];
    core.setLogger(({ type, message }) => {
      if (type === "stdout") outputLines.push(message);
    });
    core.ffprobe(...(await mountArguments(core, args)).commandLine);
    return outputLines.join("\n");
  },

  /** Posts each line of standard output to `outputPort`, which works while FFmpeg blocks this thread. */
  async runFfmpeg(
    args: WorkerArgument[],
    outputPort: MessagePort,
  ): Promise<FfmpegResult> {
    const core = await loadCore();
    let log = "";
    core.setLogger(({ type, message }) => {
      if (type === "stdout") outputPort.postMessage(`${message}\n`);
      else log = `${log}${message}\n`.slice(-MAXIMUM_LOG_LENGTH);
    });
    const { commandLine, outputs } = await mountArguments(core, args);
    try {
      const exitCode = core.exec(...commandLine);
      return { exitCode, log };
    } finally {
      outputs.forEach((output) => output.closeFile());
    }
  },
};

export type FfmpegWorkerApi = typeof ffmpegWorkerApi;

expose(ffmpegWorkerApi);
