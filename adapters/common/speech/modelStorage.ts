import sum from "lodash/sum";

import { getModelFileName, type ModelFileId } from "@/src/data/speechModel";
import { createAppUri } from "@/src/domain/files/appUri";
import type { FileStore } from "@/src/services/fileStore";

/** A file exists at this URI only when it is complete and verified. */
export const getModelUri = (id: ModelFileId): string =>
  createAppUri("models", getModelFileName(id));

export const getStagingUri = (id: ModelFileId, suffix: string): string =>
  `${getModelUri(id)}.${suffix}`;

export const isModelFileStored = async (
  files: FileStore,
  id: ModelFileId,
): Promise<boolean> => (await files.getFileSize(getModelUri(id))) !== null;

const listStagingUris = async (
  files: FileStore,
  id: ModelFileId,
): Promise<string[]> =>
  (await files.listFiles("models")).filter((uri) =>
    uri.startsWith(getStagingUri(id, "")),
  );

export const getStagedBytes = async (
  files: FileStore,
  id: ModelFileId,
): Promise<number> =>
  sum(
    await Promise.all(
      (await listStagingUris(files, id)).map(files.getFileSize),
    ),
  );

export const deleteStagingFiles = async (
  files: FileStore,
  id: ModelFileId,
): Promise<void> => {
  await Promise.all((await listStagingUris(files, id)).map(files.deleteFile));
};
