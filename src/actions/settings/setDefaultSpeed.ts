import { getSettings } from "@/src/storage/preferences";
import { SINGLETON_ID } from "@/src/storage/tables";

import type { AppContext } from "../appContext";

/**
 * Also updates the items that are at the previous default. Their preferences copied it when their
 * first track was attached, so the setting alone would not affect them.
 */
export const setDefaultSpeed = (
  { database }: AppContext,
  speed: number,
): Promise<void> =>
  database.runTransaction((transaction) => {
    const settings = getSettings(transaction);
    transaction.putRecord("settings", SINGLETON_ID, {
      ...settings,
      defaultSpeed: speed,
    });
    for (const prefs of database.listRecords("playerPrefs")) {
      if (prefs.speed === settings.defaultSpeed)
        transaction.updateRecord("playerPrefs", prefs.mediaId, { speed });
    }
  });
