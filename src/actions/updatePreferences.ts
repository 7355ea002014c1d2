import type { PlayerPrefs } from "@/src/data/playerPrefs";
import type { AppSettings } from "@/src/data/settings";
import {
  getPlayerPrefs,
  getSettings,
  putPlayerPrefs,
} from "@/src/storage/preferences";
import { SINGLETON_ID } from "@/src/storage/tables";

import type { AppContext } from "./appContext";

/** The changed fields, or a function that derives them from the latest stored value. */
export type Update<Value> =
  Partial<Value> | ((current: Value) => Partial<Value>);

const resolveUpdate = <Value>(
  update: Update<Value>,
  current: Value,
): Partial<Value> => (typeof update === "function" ? update(current) : update);

export const updateSettings = (
  { database }: AppContext,
  update: Update<AppSettings>,
): Promise<void> =>
  database.runTransaction((transaction) => {
    const settings = getSettings(transaction);
    transaction.putRecord("settings", SINGLETON_ID, {
      ...settings,
      ...resolveUpdate(update, settings),
    });
  });

export const updatePlayerPrefs = (
  { database }: AppContext,
  mediaId: string,
  update: Update<PlayerPrefs>,
): Promise<void> =>
  database.runTransaction((transaction) => {
    putPlayerPrefs(
      transaction,
      mediaId,
      resolveUpdate(update, getPlayerPrefs(transaction, mediaId)),
    );
  });
