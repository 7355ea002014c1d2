/** A literal argument, or a local file that the runner replaces with a location that FFmpeg can open. */
export type FfmpegArgument = string | { uri: string; access: "read" | "write" };

export type FfmpegResult = { exitCode: number; log: string };

export type FfmpegProcess = {
  /** Returns the next bytes written to `pipe:1`, or null after the last. FFmpeg blocks while the pipe is full. */
  readOutput(): Promise<Uint8Array | null>;
  /** Resolves once FFmpeg has exited and closed its files. */
  waitForExit(): Promise<FfmpegResult>;
  /** Does nothing after FFmpeg has exited. */
  stopProcess(): void;
};

/** Executes FFmpeg argument lists. No argument passes through a shell. */
export type FfmpegRunner = {
  /** Options that select each video encoder of this build, in order of preference. */
  videoEncoders: readonly (readonly string[])[];
  startFfmpeg(args: FfmpegArgument[]): Promise<FfmpegProcess>;
  /** Returns ffprobe's standard output, whatever its exit code. */
  runFfprobe(args: FfmpegArgument[], signal?: AbortSignal): Promise<string>;
};
