import pick from "lodash/pick";

import type { TrackSlot } from "@/src/data/subtitleTrack";
import type {
  CastPresentation,
  CastSettings,
} from "@/src/domain/cast/castPresentation";
import type { LoadedTrack } from "@/src/domain/playback/loadedTrack";
import { getPremiumStatus } from "@/src/domain/premium/entitlement";
import type { Database } from "@/src/storage/database";
import { getPlayerPrefs, getSettings } from "@/src/storage/preferences";
import { SINGLETON_ID } from "@/src/storage/tables";

type CachedCues = { key: string; cues: Promise<LoadedTrack["cues"]> };

const readCastSettings = (
  database: Database,
  mediaId: string,
): CastSettings => {
  const prefs = getPlayerPrefs(database, mediaId);
  const { defaultTrackStyles, linePaddingMs } = getSettings(database);
  const entitlement = database.getRecord("entitlement", SINGLETON_ID);
  const isPremium = getPremiumStatus(entitlement, Date.now()) === "active";
  return {
    ...pick(prefs, "speed", "repeatCount", "repeatDelayMs", "trackVisibility"),
    linePaddingMs,
    trackStyles: prefs.trackStyles ?? defaultTrackStyles,
    canStepLines: isPremium,
    autoPause: isPremium && prefs.autoPause,
    autoRepeat: isPremium && prefs.autoRepeat,
    autoSkip: isPremium && prefs.autoSkip,
  };
};

/** Returns a function that reads what a TV should currently show for `mediaId`. */
export const createPresentationLoader = (
  database: Database,
  mediaId: string,
): (() => Promise<CastPresentation>) => {
  const cache: Partial<Record<TrackSlot, CachedCues>> = {};

  const loadTrack = async (
    slot: TrackSlot,
    trackId: string | null,
  ): Promise<LoadedTrack | null> => {
    const track = trackId && database.getRecord("tracks", trackId);
    if (!track) return null;
    const { id, language, offsetMs } = track;
    const key = `${id}:${database.cueVersions.getState()[id]}`;
    if (cache[slot]?.key !== key)
      cache[slot] = { key, cues: database.loadCues(id) };
    return { id, language, offsetMs, cues: await cache[slot].cues };
  };

  return async () => {
    const { trackAId, trackBId } = getPlayerPrefs(database, mediaId);
    const [a, b] = await Promise.all([
      loadTrack("a", trackAId),
      loadTrack("b", trackBId),
    ]);
    return { tracks: { a, b }, settings: readCastSettings(database, mediaId) };
  };
};
