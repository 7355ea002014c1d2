import groupBy from "lodash/groupBy";
import sumBy from "lodash/sumBy";

import type { MediaItem } from "@/src/data/mediaItem";
import type { AppDirectory } from "@/src/domain/files/appUri";
import { listConvertedUris } from "@/src/domain/library/itemFileUris";
import type { FileStore } from "@/src/services/fileStore";
import type { StoredSpeechModel } from "@/src/services/speechModels";

import type { AppContext } from "../appContext";

type ItemUsage = { mediaId: string; title: string; sizeBytes: number };

export type StorageUsage = {
  totalBytes: number;
  freeBytes: number;
  /** Private copies of imported files, and thumbnails. */
  libraryBytes: number;
  savedLineBytes: number;
  dictionaryBytes: number;
  models: StoredSpeechModel[];
  clipsByItem: ItemUsage[];
  convertedCopiesByItem: ItemUsage[];
};

const readFileSizes = async (
  files: FileStore,
  directory: AppDirectory,
): Promise<Map<string, number>> => {
  const sizesByUri = new Map<string, number>();
  for (const uri of await files.listFiles(directory))
    sizesByUri.set(uri, (await files.getFileSize(uri)) ?? 0);
  return sizesByUri;
};

const sumSizes = (
  sizesByUri: Map<string, number>,
  uris = [...sizesByUri.keys()],
): number => sumBy(uris, (uri) => sizesByUri.get(uri) ?? 0);

/** Measures the app's files on disk. */
export const measureStorageUsage = async ({
  services,
  database,
}: AppContext): Promise<StorageUsage> => {
  const directories = [
    "media",
    "thumbnails",
    "converted",
    "clips",
    "saved-lines",
    "dictionaries",
  ] as const;
  const directorySizes = await Promise.all(
    directories.map((directory) => readFileSizes(services.files, directory)),
  );
  const [media, thumbnails, converted, clips, savedLines, dictionaries] =
    directorySizes;
  const models = await services.speechModels.listStoredModels();
  const clipsByMediaId = groupBy(database.listRecords("clips"), "mediaId");

  const listItemUsage = (
    getSizeBytes: (item: MediaItem) => number,
  ): ItemUsage[] =>
    database
      .listRecords("mediaItems")
      .map((item) => ({
        mediaId: item.id,
        title: item.title,
        sizeBytes: getSizeBytes(item),
      }))
      .filter((usage) => usage.sizeBytes > 0)
      .sort((first, second) => second.sizeBytes - first.sizeBytes);

  return {
    totalBytes: sumBy(directorySizes, sumSizes) + sumBy(models, "sizeBytes"),
    freeBytes: await services.files.getFreeBytes(),
    libraryBytes: sumSizes(media) + sumSizes(thumbnails),
    savedLineBytes: sumSizes(savedLines),
    dictionaryBytes: sumSizes(dictionaries),
    models,
    clipsByItem: listItemUsage((item) =>
      sumSizes(
        clips,
        (clipsByMediaId[item.id] ?? []).map((clip) => clip.fileUri),
      ),
    ),
    convertedCopiesByItem: listItemUsage((item) =>
      sumSizes(converted, listConvertedUris(item)),
    ),
  };
};
