import type { PlaybackConfig } from "@/src/actions/playback/openPlayback";

import { usePremiumGate } from "../premium/usePremiumGate";
import { usePlayerPrefs } from "../usePlayerPrefs";
import { useSelectedTracks } from "../useSelectedTracks";
import { useSettings } from "../useSettings";

/** Collects what playback of `mediaId` follows. A locked auto mode is off, whatever was stored. */
export const usePlaybackConfig = (mediaId: string): PlaybackConfig => {
  const prefs = usePlayerPrefs(mediaId);
  const { backgroundPlayback, linePaddingMs } = useSettings();
  const tracks = useSelectedTracks(mediaId);
  const isAutoPauseLocked = usePremiumGate("autoPause").isLocked;
  const isAutoRepeatLocked = usePremiumGate("autoRepeat").isLocked;
  const isAutoSkipLocked = usePremiumGate("autoSkip").isLocked;

  return {
    tracks,
    linePaddingMs,
    backgroundPlayback,
    speed: prefs.speed,
    audioTrackIndex: prefs.audioTrackIndex,
    autoPause: prefs.autoPause && !isAutoPauseLocked,
    autoRepeat: prefs.autoRepeat && !isAutoRepeatLocked,
    autoSkip: prefs.autoSkip && !isAutoSkipLocked,
    repeatCount: prefs.repeatCount,
    repeatDelayMs: prefs.repeatDelayMs,
  };
};
