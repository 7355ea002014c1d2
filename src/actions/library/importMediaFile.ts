import isEqual from "lodash/isEqual";

import type { MediaItem } from "@/src/data/mediaItem";
import { throwIfCancelled } from "@/src/domain/cancellation";
import { createTitleFromFileName } from "@/src/domain/library/fileName";
import { listItemFileUris } from "@/src/domain/library/itemFileUris";
import type { PickedFile } from "@/src/services/filePicker";

import type { AppContext } from "../appContext";
import { resolveFolderId } from "./folders";
import type { ImportBatch } from "./importProblem";
import {
  importSubtitleFiles,
  insertImportedTracks,
  readSubtitleFiles,
} from "./importSubtitleFiles";
import { replaceMediaFile } from "./locateMediaFile";
import { deletePrivateFiles, persistMediaFile } from "./mediaFiles";
import { readEmbeddedTracks } from "./readEmbeddedTracks";
import { prepareMedia } from "../media/prepareMedia";

/** Commits the item and all its tracks in one transaction, or leaves nothing. */
const createMediaItem = async (
  context: AppContext,
  batch: ImportBatch,
  file: PickedFile,
  subtitleFiles: readonly PickedFile[],
): Promise<void> => {
  const { controls, folderId, addedAt } = batch;
  const id = context.services.system.createId();
  const uri = await persistMediaFile(context, file, controls);
  let createdUris = [uri];
  try {
    const { timelineOffsetMs, ...preparedFields } = await prepareMedia(
      context,
      { mediaId: id, sourceUri: uri },
      controls,
    );
    const item: MediaItem = {
      ...preparedFields,
      id,
      uri,
      source: "local",
      title: createTitleFromFileName(file.name),
      originalFile: { name: file.name, sizeBytes: file.sizeBytes },
      lastPositionMs: 0,
      lastPlayedAt: null,
      folderId,
      addedAt,
    };
    createdUris = listItemFileUris(item);
    const tracks = [
      ...(await readSubtitleFiles(
        context,
        batch,
        subtitleFiles,
        item.durationMs,
      )),
      ...(await readEmbeddedTracks(context, batch, {
        uri,
        fileName: file.name,
        timelineOffsetMs,
      })),
    ];
    throwIfCancelled(controls.signal);
    await context.database.runTransaction((transaction) => {
      transaction.putRecord("mediaItems", id, {
        ...item,
        folderId: resolveFolderId(transaction, folderId),
      });
      insertImportedTracks(context, transaction, id, tracks);
    });
  } catch (error) {
    await deletePrivateFiles(context, createdUris);
    throw error;
  }
};

/** Adds `file` to the library. A file with the name and size of an existing item is that item. */
export const importMediaFile = async (
  context: AppContext,
  batch: ImportBatch,
  file: PickedFile,
  subtitleFiles: readonly PickedFile[],
): Promise<void> => {
  const existingItem = context.database.listRecords("mediaItems").find((item) =>
    isEqual(item.originalFile, {
      name: file.name,
      sizeBytes: file.sizeBytes,
    }),
  );
  if (!existingItem)
    return createMediaItem(context, batch, file, subtitleFiles);

  if ((await context.services.files.getFileSize(existingItem.uri)) === null) {
    await replaceMediaFile(context, existingItem, file, batch.controls);
  } else {
    batch.onProblem({
      fileName: file.name,
      message: `Already in your library as ${existingItem.title}`,
      severity: "notice",
    });
  }
  await importSubtitleFiles(context, batch, existingItem, subtitleFiles);
};
