import { toHex } from "@exodus/bytes/hex.js";
import { CryptoDigestAlgorithm, digest } from "expo-crypto";

import type { ModelFileId, ReadyModelFile } from "@/src/data/speechModel";
import { type TaskOptions, throwIfCancelled } from "@/src/domain/cancellation";
import { StorageFullError, UserFacingError } from "@/src/domain/errors";
import type { FileStore } from "@/src/services/fileStore";

import type { ByteRange, ModelServer } from "./modelServer";
import {
  deleteStagingFiles,
  getModelUri,
  getStagedBytes,
  getStagingUri,
} from "./modelStorage";

// Each chunk is staged as a file of its own. A browser keeps a write only once the file is closed,
// and the platforms' native SHA-256 functions take a whole buffer instead of a stream.
type Chunk = ByteRange & { uri: string; sha256: string };

const listChunks = (id: ModelFileId, file: ReadyModelFile): Chunk[] =>
  file.chunkChecksums.map((sha256, index) => ({
    uri: getStagingUri(id, `chunk-${index}`),
    offset: index * file.chunkSizeBytes,
    length: file.chunkSizeBytes,
    sha256,
  }));

const computeSha256 = async (bytes: Uint8Array): Promise<string> => {
  const hash = await digest(
    CryptoDigestAlgorithm.SHA256,
    bytes as Uint8Array<ArrayBuffer>,
  );
  return toHex(new Uint8Array(hash));
};

const isChunkStaged = async (
  files: FileStore,
  chunk: Chunk,
): Promise<boolean> =>
  (await files.getFileSize(chunk.uri)) !== null &&
  (await computeSha256(await files.readFile(chunk.uri))) === chunk.sha256;

const joinChunks = async (
  files: FileStore,
  chunks: Chunk[],
  outputUri: string,
  signal: AbortSignal | undefined,
): Promise<void> => {
  const writer = await files.openWriter(outputUri);
  try {
    for (const chunk of chunks) {
      throwIfCancelled(signal);
      await writer.writeBytes(await files.readFile(chunk.uri));
    }
  } finally {
    await writer.close();
  }
};

/** Downloads and verifies the chunks that are not staged yet, joins them, and moves the result into place. */
export const downloadModelFile = async (
  { files, server }: { files: FileStore; server: ModelServer },
  id: ModelFileId,
  file: ReadyModelFile,
  { signal, onProgress }: TaskOptions,
): Promise<void> => {
  const requiredBytes = 2 * file.sizeBytes - (await getStagedBytes(files, id));
  if ((await files.getFreeBytes()) < requiredBytes)
    throw new StorageFullError();

  const chunks = listChunks(id, file);
  for (const [index, chunk] of chunks.entries()) {
    throwIfCancelled(signal);
    onProgress?.(index / chunks.length);
    if (await isChunkStaged(files, chunk)) continue;
    const bytes = await server.fetchRange(id, chunk);
    if ((await computeSha256(bytes)) !== chunk.sha256)
      throw new UserFacingError("Part of the model arrived damaged.");
    await files.writeFile(chunk.uri, bytes);
  }

  const joinedUri = getStagingUri(id, "joined");
  await joinChunks(files, chunks, joinedUri, signal);
  await files.moveFile(joinedUri, getModelUri(id));
  await deleteStagingFiles(files, id);
  onProgress?.(1);
};
