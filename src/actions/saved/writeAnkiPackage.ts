import { strToU8 } from "fflate";
import chunk from "lodash/chunk";
import compact from "lodash/compact";
import sumBy from "lodash/sumBy";

import type { SavedLine } from "@/src/data/savedLine";
import { createCollectionScript } from "@/src/domain/anki/collectionScript";
import { getAnkiMediaName } from "@/src/domain/anki/noteFields";
import { type TaskOptions, throwIfCancelled } from "@/src/domain/cancellation";
import { UserFacingError } from "@/src/domain/errors";
import { rejectOnAbort } from "@/src/domain/rejectOnAbort";
import { listSavedFileUris } from "@/src/domain/saved/savedLineContent";
import type { FileStore } from "@/src/services/fileStore";
import type { Services } from "@/src/services/services";

import { createZipWriter, type ZipWriter } from "./createZipWriter";

/** The number of media files that are in memory at a time. */
const MEDIA_BATCH_SIZE = 32;

/** fflate writes no Zip64 records, so an archive must stay under 4 GiB. */
const MAX_MEDIA_BYTES = 4_000_000_000;

/** Returns null when the file is missing. */
const readMediaFile = async (
  files: FileStore,
  uri: string,
): Promise<{ uri: string; bytes: Uint8Array } | null> => {
  try {
    return { uri, bytes: await files.readFile(uri) };
  } catch (error) {
    if ((await files.getFileSize(uri)) === null) return null;
    throw error;
  }
};

/** Returns the URIs that were written. Each entry is named after its index in the result. */
const writeMediaEntries = async (
  files: FileStore,
  zip: ZipWriter,
  uris: readonly string[],
  { signal, onProgress }: TaskOptions,
): Promise<string[]> => {
  const writtenUris: string[] = [];
  let totalBytes = 0;
  for (const batch of chunk(uris, MEDIA_BATCH_SIZE)) {
    throwIfCancelled(signal);
    const mediaFiles = compact(
      await Promise.all(batch.map((uri) => readMediaFile(files, uri))),
    );
    totalBytes += sumBy(mediaFiles, ({ bytes }) => bytes.length);
    if (totalBytes > MAX_MEDIA_BYTES)
      throw new UserFacingError(
        "One export holds up to 4 GB. Search first to export fewer lines.",
      );
    await zip.writeEntries(
      mediaFiles.map(({ bytes }, index) => ({
        name: String(writtenUris.length + index),
        bytes,
      })),
    );
    writtenUris.push(...mediaFiles.map(({ uri }) => uri));
    onProgress?.(writtenUris.length / uris.length);
  }
  return writtenUris;
};

const omitMissingFiles = (
  lines: readonly SavedLine[],
  mediaUris: readonly string[],
): SavedLine[] => {
  const presentUris = new Set<string | null>(mediaUris);
  return lines.map((line) => ({
    ...line,
    audioUri: presentUris.has(line.audioUri) ? line.audioUri : null,
    frameUri: presentUris.has(line.frameUri) ? line.frameUri : null,
  }));
};

/** The manifest maps each entry's name to the file name that the notes use. */
const encodeMediaManifest = (mediaUris: readonly string[]): Uint8Array =>
  strToU8(
    JSON.stringify(
      Object.fromEntries(mediaUris.map(getAnkiMediaName).entries()),
    ),
  );

/** Streams `lines` and their files to `outputUri` as an .apkg. A missing file is left out of its note. */
export const writeAnkiPackage = async (
  { files, sqlite }: Pick<Services, "files" | "sqlite">,
  lines: readonly SavedLine[],
  outputUri: string,
  options: TaskOptions = {},
): Promise<void> => {
  const file = await files.openWriter(outputUri);
  try {
    const zip = createZipWriter(file);
    const uris = lines.flatMap(listSavedFileUris);
    const mediaUris = await writeMediaEntries(files, zip, uris, options);
    const script = createCollectionScript(
      omitMissingFiles(lines, mediaUris),
      Date.now(),
    );
    const collection = await rejectOnAbort(
      sqlite.buildDatabase(script),
      options.signal,
    );
    await zip.writeEntries([
      { name: "collection.anki2", bytes: collection },
      { name: "media", bytes: encodeMediaManifest(mediaUris) },
    ]);
    await zip.finishArchive();
  } catch (error) {
    // Closing after a failed write can fail too, which must not hide `error`.
    await file.close().catch(console.warn);
    throw error;
  }
  await file.close();
};
