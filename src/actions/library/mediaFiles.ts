import { createAppUri, isAppUri } from "@/src/domain/files/appUri";
import { getFileExtension } from "@/src/domain/library/fileName";
import type { PickedFile } from "@/src/services/filePicker";

import type { AppContext } from "../appContext";
import type { TaskControls } from "../runTask";

/** Returns a URI for `file` that is valid after a restart. It makes a private copy only when it must. */
export const persistMediaFile = async (
  { services }: AppContext,
  file: PickedFile,
  controls: TaskControls,
): Promise<string> => {
  if (file.isPersistent) return file.uri;
  // The extension is kept because AVPlayer detects the container from it.
  const copyUri = createAppUri(
    "media",
    services.system.createId() + getFileExtension(file.name),
  );
  await services.files.importFile(file.uri, copyUri, controls);
  return copyUri;
};

/** Deletes the app URIs among `uris`. A file that cannot be deleted is left to `deleteOrphanFiles`. */
export const deletePrivateFiles = async (
  { services }: AppContext,
  uris: readonly string[],
): Promise<void> => {
  for (const uri of uris) {
    if (isAppUri(uri)) await services.files.deleteFile(uri).catch(console.warn);
  }
};

/** Gives up access to the picked files among `uris` that no library item refers to. */
export const releaseUnusedFiles = async (
  { services, database }: AppContext,
  uris: readonly string[],
): Promise<void> => {
  const usedUris = new Set(
    database.listRecords("mediaItems").map((item) => item.uri),
  );
  for (const uri of uris) {
    if (!isAppUri(uri) && !usedUris.has(uri))
      await services.filePicker.releaseFile(uri).catch(console.warn);
  }
};
