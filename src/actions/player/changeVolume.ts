import { getSettings } from "@/src/storage/preferences";

import type { AppContext } from "../appContext";
import { showToast } from "../toasts";
import { updateSettings } from "../updatePreferences";

/** Sets `volume`, where 1 is 100%, and warns about distortion the first time that it exceeds 1. */
export const changeVolume = async (
  context: AppContext,
  session: { setVolume(volume: number): void },
  volume: number,
): Promise<void> => {
  session.setVolume(volume);
  if (volume <= 1 || getSettings(context.database).hasSeenBoostWarning) return;
  showToast(context, "Volume above 100% can cause distortion");
  await updateSettings(context, { hasSeenBoostWarning: true });
};
