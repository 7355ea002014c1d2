import { expose } from "comlink";

import { openOutputFile } from "./outputFile";
import {
  type ProgressCallback,
  throttleProgress,
} from "../workers/throttleProgress";

const fileCopyApi = {
  /** A worker writes to the file directly, where `createWritable` sends each chunk through the browser process. */
  async copyBlob(
    source: Blob,
    destinationAppUri: string,
    onProgress: ProgressCallback,
  ): Promise<void> {
    const reportProgress = throttleProgress(onProgress);
    const destination = await openOutputFile(destinationAppUri);
    let position = 0;
    const writeChunk = (chunk: Uint8Array): void => {
      destination.writeBytes(chunk, position);
      position += chunk.length;
      reportProgress(position / source.size);
    };
    try {
      // A file that exceeds the quota fails here, before any of it is copied.
      destination.resizeFile(source.size);
      await source.stream().pipeTo(new WritableStream({ write: writeChunk }));
    } finally {
      destination.closeFile();
    }
  },
};

export type FileCopyApi = typeof fileCopyApi;

expose(fileCopyApi);
