import type { PlayerPrefs } from "@/src/data/playerPrefs";
import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import { getPlayerPrefs } from "@/src/storage/preferences";

import type { AppContext } from "../appContext";
import { showToast } from "../toasts";
import { readSubtitleFile } from "./readSubtitleFile";
import { insertTrack } from "../tracks/insertTrack";

const describeOutcome = (
  { trackAId, trackBId }: PlayerPrefs,
  trackId: string,
): string => {
  if (trackId === trackAId) return "Subtitles added as track A";
  if (trackId === trackBId) return "Subtitles added as track B";
  return "Subtitles added. To show them, choose them as track A or B.";
};

/** Adds a picked subtitle file in the first empty slot. Returns null when the picker is cancelled. */
export const attachSubtitleFile = async (
  context: AppContext,
  mediaId: string,
): Promise<SubtitleTrack | null> => {
  const { database, services } = context;
  const file = await services.filePicker.pickDocument();
  if (!file) return null;

  const mediaDurationMs =
    database.getRecord("mediaItems", mediaId)?.durationMs ?? 0;
  const importedTrack = await readSubtitleFile(context, file, mediaDurationMs);
  const track = await database.runTransaction((transaction) =>
    insertTrack(transaction, {
      ...importedTrack,
      id: services.system.createId(),
      mediaId,
      slot: "firstEmpty",
    }),
  );
  showToast(
    context,
    describeOutcome(getPlayerPrefs(database, mediaId), track.id),
  );
  return track;
};
