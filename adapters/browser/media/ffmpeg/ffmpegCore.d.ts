/** The parts of the Emscripten module that ffmpeg.worker.ts uses. The package has no type declarations. */
declare module "@ffmpeg/core" {
  type DeviceOperations = {
    write(
      stream: unknown,
      heap: Int8Array,
      offset: number,
      length: number,
      position: number,
    ): number;
    llseek(
      stream: { position: number },
      offset: number,
      whence: number,
    ): number;
  };

  export type FfmpegCore = {
    exec(...args: string[]): number;
    ffprobe(...args: string[]): number;
    setLogger(
      logger: (entry: { type: "stdout" | "stderr"; message: string }) => void,
    ): void;
    FS: {
      filesystems: { WORKERFS: object };
      makedev(major: number, minor: number): number;
      mkdev(path: string, deviceId: number): void;
      mkdir(path: string): void;
      mount(
        type: object,
        options: { blobs: { name: string; data: Blob }[] },
        path: string,
      ): void;
      registerDevice(deviceId: number, operations: DeviceOperations): void;
    };
  };

  export default function createFfmpegCore(): Promise<FfmpegCore>;
}
