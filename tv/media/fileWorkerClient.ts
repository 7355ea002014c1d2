import type { ByteReader } from "@/src/domain/files/byteReader";

import {
  FILE_PATH_PREFIX,
  type RangeRequest,
  type RangeResponse,
} from "./fileWorkerProtocol";

const SCRIPT_PATH = "/tv/fileServiceWorker.js";

export type FileWorker = {
  isActive(): boolean;
  /** Returns a URL at which this page can load `file` with Range requests until `signal` is aborted. */
  serveFile(file: ByteReader, signal: AbortSignal): string;
};

export const registerFileWorker = (): FileWorker => {
  // The property is undefined on a page served over plain http.
  const container = navigator.serviceWorker as
    ServiceWorkerContainer | undefined;
  const filesByPath = new Map<string, ByteReader>();

  const readRange = async (request: RangeRequest): Promise<RangeResponse> => {
    const file = filesByPath.get(request.path);
    if (!file) return null;
    const bytes = await file.readBytes(request.offset, request.length);
    return { bytes, sizeBytes: file.sizeBytes };
  };

  container?.addEventListener("message", async ({ data, ports: [port] }) =>
    port?.postMessage(await readRange(data)),
  );
  container?.register(SCRIPT_PATH, { scope: "/tv" }).catch(console.warn);

  return {
    isActive: () => !!container?.controller?.scriptURL.endsWith(SCRIPT_PATH),
    serveFile(file, signal) {
      // The browser caches media by URL, so each file needs its own.
      const path = `${FILE_PATH_PREFIX}${Date.now()}`;
      filesByPath.set(path, file);
      signal.addEventListener("abort", () => filesByPath.delete(path));
      return path;
    },
  };
};
