const FILE_EXTENSION = /\.[a-z0-9]{1,5}$/i;

/** Returns the lower-case extension including its dot, or an empty string. */
export const getFileExtension = (fileName: string): string =>
  FILE_EXTENSION.exec(fileName)?.[0].toLowerCase() ?? "";

export const createTitleFromFileName = (fileName: string): string =>
  fileName.replace(FILE_EXTENSION, "").normalize("NFC").trim() || "Untitled";
