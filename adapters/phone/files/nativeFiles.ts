import { Directory, File, Paths } from "expo-file-system";

import { isAppUri, parseAppUri } from "@/src/domain/files/appUri";

export const getAppDirectory = (name: string): Directory => {
  const directory = new Directory(Paths.document, name);
  directory.create({ idempotent: true });
  return directory;
};

/** Throws unless `appUri` is an app URI. */
export const getAppFile = (appUri: string): File => {
  const { directory, fileName } = parseAppUri(appUri);
  return new File(getAppDirectory(directory), fileName);
};

export const getNativeFile = (uri: string): File =>
  isAppUri(uri) ? getAppFile(uri) : new File(uri);
