import { expose } from "comlink";

import { openOutputFile } from "./outputFile";
import {
  type ProgressCallback,
  throttleProgress,
} from "../workers/throttleProgress";

/** The file is read in slices, because reading `Blob.stream()` holds up to a third of it in memory. */
const CHUNK_BYTES = 4 * 1024 * 1024;

const fileCopyApi = {
  /** A worker writes to the file directly, where `createWritable` sends each chunk through the browser process. */
  async copyBlob(
    source: Blob,
    destinationAppUri: string,
    onProgress: ProgressCallback,
  ): Promise<void> {
    const reportProgress = throttleProgress(onProgress);
    const destination = await openOutputFile(destinationAppUri);
    try {
      // A file that exceeds the quota fails here, before any of it is copied.
      destination.resizeFile(source.size);
      for (let position = 0; position < source.size; position += CHUNK_BYTES) {
        const chunk = source.slice(position, position + CHUNK_BYTES);
        destination.writeBytes(
          new Uint8Array(await chunk.arrayBuffer()),
          position,
        );
        reportProgress((position + chunk.size) / source.size);
      }
    } finally {
      destination.closeFile();
    }
  },
};

export type FileCopyApi = typeof fileCopyApi;

expose(fileCopyApi);
