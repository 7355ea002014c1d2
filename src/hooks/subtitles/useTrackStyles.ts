import type { TrackStyles } from "@/src/data/subtitleStyle";

import { usePlayerPrefs } from "../usePlayerPrefs";
import { useSettings } from "../useSettings";

/** Returns the media item's own subtitle styles, or the defaults when it has none. */
export const useTrackStyles = (mediaId: string): TrackStyles => {
  const { defaultTrackStyles } = useSettings();
  return usePlayerPrefs(mediaId).trackStyles ?? defaultTrackStyles;
};
