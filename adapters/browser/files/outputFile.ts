import { StorageFullError } from "@/src/domain/errors";

import { getFileHandle, rethrowWriteError } from "./originFileSystem";
import { openSyncAccessHandle } from "./syncAccessHandle";

/** Chromium waits 2 s before it forces a busy worker to stop. */
const UNLOCK_TIMEOUT_MS = 10_000;
const UNLOCK_POLL_INTERVAL_MS = 25;

/** `resizeFile` and `writeBytes` throw StorageFullError when the origin's quota is exhausted. */
export type OutputFile = {
  resizeFile(sizeBytes: number): void;
  writeBytes(bytes: Uint8Array, position: number): void;
  closeFile(): void;
};

/** Opens an app file for synchronous random-access writes. It works in workers only, and locks the file. */
export const openOutputFile = async (appUri: string): Promise<OutputFile> => {
  const handle = await openSyncAccessHandle(appUri, { create: true }).catch(
    rethrowWriteError,
  );
  return {
    resizeFile(sizeBytes) {
      try {
        handle.truncate(sizeBytes);
      } catch (error) {
        rethrowWriteError(error);
      }
    },
    writeBytes(bytes, position) {
      try {
        if (handle.write(bytes, { at: position }) !== bytes.length)
          throw new StorageFullError();
      } catch (error) {
        rethrowWriteError(error);
      }
    },
    closeFile() {
      handle.flush();
      handle.close();
    },
  };
};

/** A terminated worker releases its lock asynchronously, without an event; until then the file cannot be deleted. */
export const waitForFileUnlock = async (appUri: string): Promise<void> => {
  const deadlineMs = Date.now() + UNLOCK_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    try {
      const writable = await (await getFileHandle(appUri)).createWritable();
      return await writable.abort();
    } catch (error) {
      if ((error as DOMException).name !== "NoModificationAllowedError") return;
    }
    await new Promise((resolve) =>
      setTimeout(resolve, UNLOCK_POLL_INTERVAL_MS),
    );
  }
};
