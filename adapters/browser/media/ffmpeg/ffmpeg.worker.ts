import createFfmpegCore, { type FfmpegCore } from "@ffmpeg/core";
import { expose } from "comlink";
import once from "lodash/once";

import type { FfmpegResult } from "@/adapters/common/media/ffmpegRunner";

import { openOutputFile, type OutputFile } from "../outputFile";

export type WorkerArgument = string | { input: Blob } | { outputUri: string };

/** A major number that none of Emscripten's own devices uses. */
const DEVICE_MAJOR_NUMBER = 200;
const SEEK_CUR = 1;
const MAXIMUM_LOG_LENGTH = 4000;

/** WORKERFS reads slices of the Blob on demand. */
const mountInput = ({ FS }: FfmpegCore, blob: Blob, index: number): string => {
  const directory = `/input-${index}`;
  FS.mkdir(directory);
  FS.mount(
    FS.filesystems.WORKERFS,
    { blobs: [{ name: "source", data: blob }] },
    directory,
  );
  return `${directory}/source`;
};

/** Emscripten's own files live in memory, so the output is a seekable device that writes to disk. */
const mountOutput = (
  { FS }: FfmpegCore,
  file: OutputFile,
  index: number,
): string => {
  const path = `/dev/output-${index}`;
  const deviceId = FS.makedev(DEVICE_MAJOR_NUMBER, index);
  FS.registerDevice(deviceId, {
    write(_stream, heap, offset, length, position) {
      file.writeBytes(new Uint8Array(heap.buffer, offset, length), position);
      return length;
    },
    llseek: (stream, offset, whence) =>
      whence === SEEK_CUR ? stream.position + offset : offset,
  });
  FS.mkdev(path, deviceId);
  return path;
};

const mountArguments = async (
  core: FfmpegCore,
  args: WorkerArgument[],
): Promise<{ commandLine: string[]; outputFiles: OutputFile[] }> => {
  const outputFiles: OutputFile[] = [];
  const commandLine = await Promise.all(
    args.map(async (argument, index) => {
      if (typeof argument === "string") return argument;
      if ("input" in argument) return mountInput(core, argument.input, index);
      const file = await openOutputFile(argument.outputUri);
      outputFiles.push(file);
      return mountOutput(core, file, index);
    }),
  );
  return { commandLine, outputFiles };
};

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
    const { commandLine, outputFiles } = await mountArguments(core, args);
    try {
      const exitCode = core.exec(...commandLine);
      return { exitCode, log };
    } finally {
      outputFiles.forEach((file) => file.closeFile());
    }
  },
};

export type FfmpegWorkerApi = typeof ffmpegWorkerApi;

expose(ffmpegWorkerApi);
