import QuickLRU from "quick-lru";

/** This worker-only API is missing from TypeScript's DOM library. */
declare const FileReaderSync: new () => {
  readAsArrayBuffer(blob: Blob): ArrayBuffer;
};

const BLOCK_BYTES = 1024 * 1024;
/** FFmpeg alternates between the tracks of a file that is not interleaved. */
const CACHED_BLOCK_COUNT = 8;

/** Returns at most `length` bytes, and none only at the end of the file. */
export type BlobReader = (position: number, length: number) => Uint8Array;

/** FFmpeg reads 32 kB at a time, and each read of a Blob is a round trip to the browser process. */
export const createBlobReader = (blob: Blob): BlobReader => {
  const reader = new FileReaderSync();
  const blocks = new QuickLRU<number, Uint8Array>({
    maxSize: CACHED_BLOCK_COUNT,
  });
  return (position, length) => {
    const offset = position % BLOCK_BYTES;
    const blockStart = position - offset;
    let block = blocks.get(blockStart);
    if (!block) {
      const slice = blob.slice(blockStart, blockStart + BLOCK_BYTES);
      block = new Uint8Array(reader.readAsArrayBuffer(slice));
      blocks.set(blockStart, block);
    }
    return block.subarray(offset, offset + length);
  };
};
