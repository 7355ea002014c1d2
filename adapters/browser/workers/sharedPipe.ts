/**
 * A byte pipe between two workers, as a ring buffer in shared memory. Its writer blocks without an event
 * loop, as FFmpeg requires. Creating one needs a cross-origin isolated page.
 */
export type SharedPipe = {
  ring: Uint8Array;
  /** One counter. It becomes CLOSED after the last byte has been read. */
  unreadBytes: Int32Array;
};

const CLOSED = -1;

export const createSharedPipe = (capacityBytes: number): SharedPipe => ({
  ring: new Uint8Array(new SharedArrayBuffer(capacityBytes)),
  unreadBytes: new Int32Array(
    new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT),
  ),
});

/** Both methods block the calling thread until the reader has caught up. */
export type PipeWriter = {
  writeBytes(bytes: Uint8Array): void;
  closeFile(): void;
};

export const openPipeWriter = ({
  ring,
  unreadBytes,
}: SharedPipe): PipeWriter => {
  let writeOffset = 0;

  const waitForFreeBytes = (minimumBytes: number): number => {
    while (true) {
      const unreadCount = Atomics.load(unreadBytes, 0);
      const freeBytes = ring.length - unreadCount;
      if (freeBytes >= minimumBytes) return freeBytes;
      Atomics.wait(unreadBytes, 0, unreadCount);
    }
  };

  return {
    writeBytes(bytes) {
      let remainder = bytes;
      while (remainder.length > 0) {
        const length = Math.min(waitForFreeBytes(1), ring.length - writeOffset);
        const chunk = remainder.subarray(0, length);
        ring.set(chunk, writeOffset);
        writeOffset = (writeOffset + chunk.length) % ring.length;
        remainder = remainder.subarray(chunk.length);
        Atomics.add(unreadBytes, 0, chunk.length);
        Atomics.notify(unreadBytes, 0);
      }
    },
    closeFile() {
      waitForFreeBytes(ring.length);
      Atomics.store(unreadBytes, 0, CLOSED);
      Atomics.notify(unreadBytes, 0);
    },
  };
};

export const openPipeReader = ({
  ring,
  unreadBytes,
}: SharedPipe): ReadableStream<Uint8Array> => {
  let readOffset = 0;
  return new ReadableStream({
    async pull(controller) {
      while (Atomics.load(unreadBytes, 0) === 0)
        await Atomics.waitAsync(unreadBytes, 0, 0).value;
      const unreadCount = Atomics.load(unreadBytes, 0);
      if (unreadCount === CLOSED) return controller.close();
      const chunk = ring.slice(readOffset, readOffset + unreadCount);
      readOffset = (readOffset + chunk.length) % ring.length;
      Atomics.sub(unreadBytes, 0, chunk.length);
      Atomics.notify(unreadBytes, 0);
      controller.enqueue(chunk);
    },
  });
};
