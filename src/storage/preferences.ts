import {
  createDefaultPlayerPrefs,
  type PlayerPrefs,
} from "@/src/data/playerPrefs";
import { type AppSettings, DEFAULT_SETTINGS } from "@/src/data/settings";

import { SINGLETON_ID } from "./tables";
import type { RecordReader, Transaction } from "./transaction";

export const getSettings = (reader: RecordReader): AppSettings =>
  reader.getRecord("settings", SINGLETON_ID) ?? DEFAULT_SETTINGS;

export const getPlayerPrefs = (
  reader: RecordReader,
  mediaId: string,
): PlayerPrefs =>
  reader.getRecord("playerPrefs", mediaId) ??
  createDefaultPlayerPrefs(mediaId, getSettings(reader).defaultSpeed);

/** Does nothing when the media item has been deleted. */
export const putPlayerPrefs = (
  transaction: Transaction,
  mediaId: string,
  changes: Partial<PlayerPrefs>,
): void => {
  if (!transaction.getRecord("mediaItems", mediaId)) return;
  transaction.putRecord("playerPrefs", mediaId, {
    ...getPlayerPrefs(transaction, mediaId),
    ...changes,
  });
};
