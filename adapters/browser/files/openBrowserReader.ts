import DataLoader from "dataloader";

import { isAppUri } from "@/src/domain/files/appUri";
import type { FileReadHandle } from "@/src/services/fileStore";

import { createBlobReader } from "./createBlobReader";
import { getFile } from "./originFileSystem";
import type { ByteRange, RangeReaderApi } from "./rangeReader.worker";
import { startWorker, type WorkerHandle } from "../workers/startWorker";

/** Each Blob read is a round trip to the browser process, so this many concurrent reads are faster in a worker. */
const MIN_WORKER_BATCH_SIZE = 16;

export const openBrowserReader = async (
  uri: string,
): Promise<FileReadHandle> => {
  const blobReader = createBlobReader(await getFile(uri));
  let worker: WorkerHandle<RangeReaderApi> | undefined;

  const readBlobRange = async ({
    offset,
    length,
  }: ByteRange): Promise<Uint8Array> => blobReader.readBytes(offset, length);

  const readRanges = (ranges: readonly ByteRange[]): Promise<Uint8Array[]> => {
    if (!isAppUri(uri) || ranges.length < MIN_WORKER_BATCH_SIZE)
      return Promise.all(ranges.map(readBlobRange));
    worker ??= startWorker("rangeReader");
    return worker.callWorker((api) => api.readRanges(uri, ranges));
  };

  const loader = new DataLoader(readRanges, {
    cache: false,
    batchScheduleFn: (dispatchBatch) => queueMicrotask(dispatchBatch),
  });

  return {
    sizeBytes: blobReader.sizeBytes,
    readBytes: (offset, length) => loader.load({ offset, length }),
    close: () => worker?.releaseWorker(),
  };
};
