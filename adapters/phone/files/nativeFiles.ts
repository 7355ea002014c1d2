import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { getBackupExclusion } from "@/modules/backup-exclusion/backupExclusion";
import { isAppUri, parseAppUri } from "@/src/domain/files/appUri";

/** The App Store requires that files the app can download or create again stay out of iCloud backups. */
const REPRODUCIBLE_DIRECTORIES = ["converted", "models", "temporary"];

export const getAppDirectory = (name: string): Directory => {
  const directory = new Directory(Paths.document, name);
  directory.create({ idempotent: true });
  // Android's backup rules are in app.config.ts.
  if (Platform.OS === "ios" && REPRODUCIBLE_DIRECTORIES.includes(name))
    getBackupExclusion().excludeFromBackup(directory.uri);
  return directory;
};

/** Throws unless `appUri` is an app URI. */
export const getAppFile = (appUri: string): File => {
  const { directory, fileName } = parseAppUri(appUri);
  return new File(getAppDirectory(directory), fileName);
};

export const getNativeFile = (uri: string): File =>
  isAppUri(uri) ? getAppFile(uri) : new File(uri);
