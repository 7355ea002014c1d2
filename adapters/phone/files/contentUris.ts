import clamp from "lodash/clamp";
import { Platform } from "react-native";

import { getDocumentAccess } from "@/modules/document-access/documentAccess";
import type { FileReadHandle } from "@/src/services/fileStore";

const ANDROID_11_API_LEVEL = 30;

/** Beyond this count Android silently revokes the app's oldest persisted permission. */
const getPersistedPermissionLimit = (): number =>
  Number(Platform.Version) >= ANDROID_11_API_LEVEL ? 512 : 128;

export const isContentUri = (uri: string): boolean =>
  uri.startsWith("content://");

/** Returns whether `uri` stays readable after a restart. */
export const persistContentUri = async (uri: string): Promise<boolean> => {
  const documentAccess = getDocumentAccess();
  const persistedUris = await documentAccess.listPersistedUris();
  if (persistedUris.includes(uri)) return true;
  if (persistedUris.length >= getPersistedPermissionLimit()) return false;
  return documentAccess.persistPermission(uri).then(
    () => true,
    () => false,
  );
};

export const releaseContentUri = async (uri: string): Promise<void> => {
  const documentAccess = getDocumentAccess();
  if ((await documentAccess.listPersistedUris()).includes(uri))
    await documentAccess.releasePermission(uri);
};

/**
 * expo-file-system's FileHandle is not used because it keeps no reference to a content URI's
 * ParcelFileDescriptor, whose finalizer then closes the file during a long read.
 */
export const openContentReader = async (
  uri: string,
  sizeBytes: number,
): Promise<FileReadHandle> => {
  const documentAccess = getDocumentAccess();
  const descriptor = await documentAccess.openDocument(uri);
  return {
    sizeBytes,
    readBytes: (offset, length) =>
      documentAccess.readDocument(
        descriptor,
        offset,
        clamp(sizeBytes - offset, 0, length),
      ),
    close: () => documentAccess.closeDocument(descriptor),
  };
};
