import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";

import type { FilePicker } from "@/src/services/filePicker";

export const createPhoneFilePicker = (): FilePicker => ({
  // Only expo-file-system's picker persists the read permission on Android. iOS returns temporary copies.
  async pickMediaFiles() {
    const { result } = await File.pickFileAsync({ multipleFiles: true });
    return (result ?? []).map((file) => ({
      uri: file.uri,
      name: file.name,
      sizeBytes: file.size,
      isPersistent: Platform.OS === "android",
    }));
  },

  async pickDocument() {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    if (!assets) return null;
    const { uri, name, size = 0 } = assets[0];
    return { uri, name, sizeBytes: size, isPersistent: false };
  },
});
