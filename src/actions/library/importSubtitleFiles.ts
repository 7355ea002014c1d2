import isEqual from "lodash/isEqual";

import type { CueContent } from "@/src/data/cue";
import type { MediaItem } from "@/src/data/mediaItem";
import { throwIfCancelled } from "@/src/domain/cancellation";
import type { ImportedTrack } from "@/src/domain/subtitles/parseSubtitles";
import type { PickedFile } from "@/src/services/filePicker";
import type { Transaction } from "@/src/storage/transaction";

import type { AppContext } from "../appContext";
import { readSubtitleFile } from "../subtitles/readSubtitleFile";
import { showToast } from "../toasts";
import { type ImportBatch, reportFileFailure } from "./importProblem";
import { insertTrack } from "../tracks/insertTrack";

/** Returns the tracks of the readable `files` and reports the others. */
export const readSubtitleFiles = async (
  context: AppContext,
  batch: ImportBatch,
  files: readonly PickedFile[],
  mediaDurationMs: number,
): Promise<ImportedTrack[]> => {
  const tracks: ImportedTrack[] = [];
  for (const file of files) {
    const track = await reportFileFailure(batch, file, () =>
      readSubtitleFile(context, file, mediaDurationMs),
    );
    throwIfCancelled(batch.controls.signal);
    if (track) tracks.push(track);
  }
  return tracks;
};

export const insertImportedTracks = (
  { services }: AppContext,
  transaction: Transaction,
  mediaId: string,
  tracks: readonly ImportedTrack[],
): void => {
  for (const track of tracks) {
    insertTrack(transaction, {
      slot: "firstEmpty",
      ...track,
      id: services.system.createId(),
      mediaId,
    });
  }
};

const listCueFields = (cues: readonly CueContent[]): unknown[] =>
  cues.map(({ startMs, endMs, text }) => [startMs, endMs, text]);

const isTrackAttached = async (
  { database }: AppContext,
  mediaId: string,
  track: ImportedTrack,
): Promise<boolean> => {
  for (const storedTrack of database.listRecords("tracks")) {
    if (storedTrack.mediaId !== mediaId || storedTrack.label !== track.label)
      continue;
    // A track with damaged cues is repaired by importing its file again.
    const storedCues = await database.loadCues(storedTrack.id).catch(() => []);
    if (isEqual(listCueFields(storedCues), listCueFields(track.cues)))
      return true;
  }
  return false;
};

/** Attaches `files` to an item that is already in the library, except those that it already has. */
export const importSubtitleFiles = async (
  context: AppContext,
  batch: ImportBatch,
  item: MediaItem,
  files: readonly PickedFile[],
): Promise<void> => {
  for (const track of await readSubtitleFiles(
    context,
    batch,
    files,
    item.durationMs,
  )) {
    if (await isTrackAttached(context, item.id, track)) {
      batch.onProblem({
        fileName: track.label ?? "",
        message: `Already attached to ${item.title}`,
        severity: "notice",
      });
      continue;
    }
    await context.database.runTransaction((transaction) =>
      insertImportedTracks(context, transaction, item.id, [track]),
    );
    showToast(context, `Subtitles added to ${item.title}`);
  }
};
