import type { DeviceOperations, FfmpegCore } from "@ffmpeg/core";

import { createBlobReader } from "./blobReader";
import { openOutputFile, type OutputFile } from "../../files/outputFile";
import { openPipeWriter, type SharedPipe } from "../../workers/sharedPipe";

export type WorkerArgument =
  string | { input: Blob } | { outputUri: string } | { outputPipe: SharedPipe };

type Output = Pick<OutputFile, "writeBytes" | "closeFile">;

/** A major number that none of Emscripten's own devices uses. */
const DEVICE_MAJOR_NUMBER = 200;
const SEEK_CUR = 1;

/** Emscripten's own files live in memory, so each input and output is a seekable device. */
const mountDevice = (
  { FS }: FfmpegCore,
  index: number,
  operations: DeviceOperations,
): string => {
  const path = `/dev/argument-${index}`;
  const deviceId = FS.makedev(DEVICE_MAJOR_NUMBER, index);
  FS.registerDevice(deviceId, {
    ...operations,
    llseek: (stream, offset, whence) =>
      whence === SEEK_CUR ? stream.position + offset : offset,
  });
  FS.mkdev(path, deviceId);
  return path;
};

const mountInput = (core: FfmpegCore, index: number, blob: Blob): string => {
  const readBytes = createBlobReader(blob);
  const path = mountDevice(core, index, {
    read(_stream, heap, offset, length, position) {
      const bytes = readBytes(position, length);
      new Uint8Array(heap.buffer).set(bytes, offset);
      return bytes.length;
    },
  });
  // A device has no size, so FFmpeg's subfile protocol supplies it.
  return `subfile,,start,0,end,${blob.size},,:${path}`;
};

const mountOutput = (core: FfmpegCore, index: number, output: Output): string =>
  mountDevice(core, index, {
    write(_stream, heap, offset, length, position) {
      output.writeBytes(new Uint8Array(heap.buffer, offset, length), position);
      return length;
    },
  });

/** Replaces each file in `args` with a location that FFmpeg can open. The caller closes `outputs`. */
export const mountArguments = async (
  core: FfmpegCore,
  args: WorkerArgument[],
): Promise<{ commandLine: string[]; outputs: Output[] }> => {
  const outputs: Output[] = [];
  const commandLine = await Promise.all(
    args.map(async (argument, index) => {
      if (typeof argument === "string") return argument;
      if ("input" in argument) return mountInput(core, index, argument.input);
      const output =
        "outputPipe" in argument
          ? openPipeWriter(argument.outputPipe)
          : await openOutputFile(argument.outputUri);
      outputs.push(output);
      return mountOutput(core, index, output);
    }),
  );
  return { commandLine, outputs };
};
