import { strToU8 } from "fflate";

import type { SavedLine } from "@/src/data/savedLine";
import { createCollectionScript } from "@/src/domain/anki/collectionScript";
import { canExceedMediaLimit } from "@/src/domain/anki/mediaSizeLimit";
import { getAnkiMediaName } from "@/src/domain/anki/noteFields";
import type { TaskOptions } from "@/src/domain/cancellation";
import { rejectOnAbort } from "@/src/domain/rejectOnAbort";
import { listSavedFileUris } from "@/src/domain/saved/savedLineContent";
import type { Services } from "@/src/services/services";

import { createZipWriter } from "./createZipWriter";
import { checkMediaSize, writeAnkiMedia } from "./writeAnkiMedia";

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
  {
    computeCrc32,
    files,
    sqlite,
  }: Pick<Services, "computeCrc32" | "files" | "sqlite">,
  lines: readonly SavedLine[],
  outputUri: string,
  options: TaskOptions = {},
): Promise<void> => {
  const uris = lines.flatMap(listSavedFileUris);
  // In a browser a file's size takes half as long to read as its content.
  if (canExceedMediaLimit(lines))
    await checkMediaSize(files, uris, options.signal);

  const file = await files.openWriter(outputUri);
  try {
    const zip = createZipWriter(file, computeCrc32);
    const mediaUris = await writeAnkiMedia(files, zip, uris, options);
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
