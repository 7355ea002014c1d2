import type { Cue } from "@/src/data/cue";
import { UserFacingError } from "@/src/domain/errors";
import { applyOffset } from "@/src/domain/export/applyOffset";
import {
  formatOmittedCount,
  formatShift,
} from "@/src/domain/sync/describeSync";

import type { AppContext } from "../appContext";
import { showUndoToast } from "./undoRevision";
import { saveTrackRevision } from "../tracks/saveTrackRevision";

const describeMove = (shiftMs: number, omittedCount: number): string => {
  const message = `Subtitles moved ${formatShift(shiftMs)} ${shiftMs < 0 ? "earlier" : "later"}`;
  return omittedCount === 0
    ? message
    : `${message}. ${formatOmittedCount(omittedCount)} at the start.`;
};

/**
 * Shifts the whole track of `cue` so that `cue` starts at `positionMs`. The shift is written into
 * a revision's cues, so it is not limited to the range of a track's offset.
 */
export const alignLine = async (
  context: AppContext,
  cue: Cue,
  positionMs: number,
): Promise<void> => {
  const track = context.database.getRecord("tracks", cue.trackId);
  if (!track) throw new UserFacingError("These subtitles were removed.");
  const offsetMs = positionMs - cue.startMs;
  const cues = applyOffset(await context.database.loadCues(track.id), offsetMs);
  const revision = await saveTrackRevision(context, track, {
    cues,
    offsetMs: 0,
  });
  showUndoToast(
    context,
    describeMove(offsetMs - track.offsetMs, track.cueCount - cues.length),
    revision,
  );
};
