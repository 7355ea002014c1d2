import chunk from "lodash/chunk";
import compact from "lodash/compact";
import sum from "lodash/sum";
import sumBy from "lodash/sumBy";

import { assertMediaSize } from "@/src/domain/anki/mediaSizeLimit";
import { type TaskOptions, throwIfCancelled } from "@/src/domain/cancellation";
import type { FileStore } from "@/src/services/fileStore";

import type { ZipWriter } from "./createZipWriter";

/** Two batches are in memory at a time: one is read while the other is written. */
const BATCH_SIZE = 32;

type MediaFile = { uri: string; bytes: Uint8Array };

/** Returns null when the file is missing. */
const readMediaFile = async (
  files: FileStore,
  uri: string,
): Promise<MediaFile | null> => {
  try {
    return { uri, bytes: await files.readFile(uri) };
  } catch (error) {
    if ((await files.getFileSize(uri)) === null) return null;
    throw error;
  }
};

const readBatch = async (
  files: FileStore,
  uris: readonly string[],
): Promise<MediaFile[]> =>
  compact(await Promise.all(uris.map((uri) => readMediaFile(files, uri))));

/** Rejects when the files at `uris` exceed the limit of a package. It reads only their sizes. */
export const checkMediaSize = async (
  files: FileStore,
  uris: readonly string[],
  signal: AbortSignal | undefined,
): Promise<void> => {
  let totalBytes = 0;
  for (const batch of chunk(uris, BATCH_SIZE)) {
    throwIfCancelled(signal);
    totalBytes += sum(
      await Promise.all(batch.map((uri) => files.getFileSize(uri))),
    );
    assertMediaSize(totalBytes);
  }
};

/** Returns the URIs that were written. Each entry is named after its index in the result. */
export const writeAnkiMedia = async (
  files: FileStore,
  zip: ZipWriter,
  uris: readonly string[],
  { signal, onProgress }: TaskOptions,
): Promise<string[]> => {
  const writtenUris: string[] = [];
  let totalBytes = 0;
  const writeBatch = async (
    mediaFiles: readonly MediaFile[],
  ): Promise<void> => {
    totalBytes += sumBy(mediaFiles, ({ bytes }) => bytes.length);
    assertMediaSize(totalBytes);
    await zip.writeEntries(
      mediaFiles.map(({ bytes }, index) => ({
        name: String(writtenUris.length + index),
        bytes,
      })),
    );
    writtenUris.push(...mediaFiles.map(({ uri }) => uri));
    onProgress?.(writtenUris.length / uris.length);
  };

  const batches = chunk(uris, BATCH_SIZE);
  let mediaFiles = await readBatch(files, batches[0] ?? []);
  for (let index = 0; index < batches.length; index++) {
    throwIfCancelled(signal);
    [mediaFiles] = await Promise.all([
      readBatch(files, batches[index + 1] ?? []),
      writeBatch(mediaFiles),
    ]);
  }
  return writtenUris;
};
