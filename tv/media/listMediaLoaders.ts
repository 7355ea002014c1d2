import type { LoadMessage } from "@/src/data/castProtocol";
import type { ByteReader } from "@/src/domain/files/byteReader";

import type { FileWorker } from "./fileWorkerClient";
import type { MediaLoader } from "./mediaLoader";

/**
 * The service worker lets the TV's own demuxer read the phone's file. Remuxing covers pages served
 * over plain http, which have no service worker, and media engines that bypass it.
 */
export const listMediaLoaders = (
  source: LoadMessage["source"],
  readBytes: ByteReader["readBytes"],
  fileWorker: FileWorker,
): MediaLoader[] => {
  if ("url" in source) return [async () => source.url];

  const file = { sizeBytes: source.sizeBytes, readBytes };
  const loadThroughWorker: MediaLoader = async ({ signal }) =>
    fileWorker.serveFile(file, signal);
  const loadByRemuxing: MediaLoader = async (context) => {
    const { openRemuxedSource } = await import("./remux/openRemuxedSource");
    return openRemuxedSource(file, context);
  };
  return fileWorker.isActive()
    ? [loadThroughWorker, loadByRemuxing]
    : [loadByRemuxing];
};
