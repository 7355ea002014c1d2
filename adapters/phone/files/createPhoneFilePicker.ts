import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Linking, Platform } from "react-native";

import { StoragePermissionError } from "@/src/domain/files/storagePermissionError";
import type { FilePicker, PickedFile } from "@/src/services/filePicker";

import {
  isContentUri,
  persistContentUri,
  releaseContentUri,
} from "./contentUris";

/** Expo wraps Android's SecurityException in a generic error, so only the message identifies it. */
const rethrowPickerError = (error: unknown): never => {
  const isPermissionError =
    error instanceof Error && error.message.includes("SecurityException");
  throw isPermissionError
    ? new StoragePermissionError({ cause: error })
    : error;
};

/**
 * Android returns content URIs, and iOS returns copies in the app's temporary directory.
 * expo-file-system's picker is not used: it reports errors as cancellation and omits display names.
 */
const pickFiles = async (multiple: boolean): Promise<PickedFile[]> => {
  const { assets } = await getDocumentAsync({
    multiple,
    copyToCacheDirectory: false,
  }).catch(rethrowPickerError);
  return (assets ?? []).map(({ uri, name, size }) => ({
    uri,
    name,
    sizeBytes: size ?? 0,
    isPersistent: false,
  }));
};

export const createPhoneFilePicker = (): FilePicker => ({
  async pickMediaFiles() {
    const files = await pickFiles(true);
    // Sequential, because each call checks the count that the previous call increased.
    for (const file of files)
      file.isPersistent =
        isContentUri(file.uri) && (await persistContentUri(file.uri));
    return files;
  },

  pickDocument: async () => (await pickFiles(false))[0] ?? null,

  async releaseFile(uri) {
    if (Platform.OS === "android") return releaseContentUri(uri);
    const temporaryCopy = new File(uri);
    if (temporaryCopy.exists) temporaryCopy.delete();
  },

  openSystemSettings: () => Linking.openSettings(),
});
