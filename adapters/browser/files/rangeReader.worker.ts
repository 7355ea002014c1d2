import { expose } from "comlink";

import { openSyncAccessHandle } from "./syncAccessHandle";

export type ByteRange = { offset: number; length: number };

const rangeReaderApi = {
  /** A synchronous handle is exclusive, so readers of one file take turns and close it before they return. */
  readRanges: (
    appUri: string,
    ranges: readonly ByteRange[],
  ): Promise<Uint8Array[]> =>
    navigator.locks.request(appUri, async () => {
      const handle = await openSyncAccessHandle(appUri);
      try {
        return ranges.map(({ offset, length }) => {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, handle.read(bytes, { at: offset }));
        });
      } finally {
        handle.close();
      }
    }),
};

export type RangeReaderApi = typeof rangeReaderApi;

expose(rangeReaderApi);
