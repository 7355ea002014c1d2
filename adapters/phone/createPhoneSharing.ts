import { setStringAsync } from "expo-clipboard";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { Sharing } from "@/src/services/sharing";

import { getNativeFile } from "./files/nativeFiles";

export const createPhoneSharing = (): Sharing => ({
  async copyText(text) {
    await setStringAsync(text);
  },

  async shareFile({ uri, fileName, mimeType }) {
    // The receiving app sees the file's name on disk, and on Android may read it after the sheet closes.
    // A named copy therefore stays in the cache until the next share.
    const directory = new Directory(Paths.cache, "shared");
    // On Android, `create({ overwrite: true })` throws for a directory that is not empty.
    if (directory.exists) directory.delete();
    directory.create();
    const copy = new File(directory, fileName);
    await getNativeFile(uri).copy(copy);
    await shareAsync(copy.uri, { mimeType });
  },

  async shareText(text) {
    await Share.share({ message: text });
    return "shared";
  },
});
