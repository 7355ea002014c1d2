import { getDocumentAsync } from "expo-document-picker";

import type { FilePicker, PickedFile } from "@/src/services/filePicker";

import { registerPickedFile, unregisterPickedFile } from "./originFileSystem";

const pickFiles = async (multiple: boolean): Promise<PickedFile[]> => {
  const { assets } = await getDocumentAsync({ multiple, base64: false });
  return (assets ?? []).map(({ uri, name, size = 0, file }) => {
    if (file) registerPickedFile(uri, file);
    return { uri, name, sizeBytes: size, isPersistent: false };
  });
};

export const createBrowserFilePicker = (): FilePicker => ({
  async pickMediaFiles() {
    const files = await pickFiles(true);
    // Without persistence the browser may evict the private copies when the disk is low.
    if (files.length > 0) navigator.storage.persist().catch(console.warn);
    return files;
  },
  pickDocument: async () => (await pickFiles(false))[0] ?? null,
  releaseFile: async (uri) => unregisterPickedFile(uri),
  openSystemSettings: null,
});
