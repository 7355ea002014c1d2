import type { SubtitleStyle } from "@/src/data/subtitleStyle";
import type { TrackSlot } from "@/src/data/subtitleTrack";
import { getSettings } from "@/src/storage/preferences";

import type { AppContext } from "../appContext";
import { updatePlayerPrefs } from "../updatePreferences";

/** Changes one media item's style for `slot`. The first change copies the default styles. */
export const updateTrackStyle = (
  context: AppContext,
  mediaId: string,
  slot: TrackSlot,
  changes: Partial<SubtitleStyle>,
): Promise<void> =>
  updatePlayerPrefs(context, mediaId, (prefs) => {
    const styles =
      prefs.trackStyles ?? getSettings(context.database).defaultTrackStyles;
    return {
      trackStyles: { ...styles, [slot]: { ...styles[slot], ...changes } },
    };
  });
