/** The parts of the Emscripten module that the FFmpeg worker uses. The package has no type declarations. */
declare module "@ffmpeg/core" {
  /** Copies between `heap` at `offset` and the device at `position`, and returns the number of bytes. */
  type DeviceTransfer = (
    stream: unknown,
    heap: Int8Array,
    offset: number,
    length: number,
    position: number,
  ) => number;

  export type DeviceOperations = {
    read?: DeviceTransfer;
    write?: DeviceTransfer;
    llseek?(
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
      makedev(major: number, minor: number): number;
      mkdev(path: string, deviceId: number): void;
      registerDevice(deviceId: number, operations: DeviceOperations): void;
    };
  };

  export default function createFfmpegCore(): Promise<FfmpegCore>;
}
