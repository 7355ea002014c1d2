import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import {
  listSyncFindings,
  type SyncFinding,
} from "@/src/domain/sync/describeSync";
import type { Reference, ReferenceKind } from "@/src/domain/sync/reference";
import {
  assertWithinSyncLimit,
  createTrackReference,
  syncCues,
} from "@/src/domain/sync/syncCues";

import type { AppContext } from "../appContext";
import { createYieldControl } from "../createYieldControl";
import { runTask, type TaskControls } from "../runTask";
import { loadSpeechReference } from "./loadSpeechReference";
import { saveTrackRevision } from "../tracks/saveTrackRevision";

export type SyncRequest = {
  track: SubtitleTrack;
  /** Without one, `track` is synced to the speech in the audio. */
  referenceTrack?: SubtitleTrack;
};

export type SyncOutcome =
  | { status: "synced"; revision: SubtitleTrack; findings: SyncFinding[] }
  | { status: "alreadyInSync" | "noMatch"; referenceKind: ReferenceKind };

export const getSyncTaskKey = (mediaId: string): string => `sync:${mediaId}`;

const loadReference = async (
  context: AppContext,
  { track, referenceTrack }: SyncRequest,
  controls: TaskControls,
): Promise<Reference> => {
  if (referenceTrack) {
    const cues = await context.database.loadCues(referenceTrack.id);
    return createTrackReference(cues, referenceTrack.offsetMs);
  }
  controls.setLabel("Listening for speech");
  return loadSpeechReference(context, track.mediaId, controls);
};

const executeSync = async (
  context: AppContext,
  request: SyncRequest,
  controls: TaskControls,
): Promise<SyncOutcome> => {
  const { track } = request;
  const cues = await context.database.loadCues(track.id);
  // Checked here as well, so that a refusal does not wait for the audio to be decoded.
  assertWithinSyncLimit(cues);
  const reference = await loadReference(context, request, controls);

  controls.setLabel("Matching the lines");
  const result = await syncCues(
    cues,
    reference,
    createYieldControl(controls.signal),
  );
  if (!result) return { status: "noMatch", referenceKind: reference.kind };
  const findings = listSyncFindings({ cues, offsetMs: track.offsetMs }, result);
  if (findings.length === 0)
    return { status: "alreadyInSync", referenceKind: reference.kind };

  // The synced cues are in media time, so the parent's offset must not apply to them.
  const revision = await saveTrackRevision(context, track, {
    cues: result.cues,
    offsetMs: 0,
  });
  return { status: "synced", revision, findings };
};

/** Saves a retimed revision of the track. Nothing is stored unless the status is "synced". */
export const syncTrack = (
  context: AppContext,
  request: SyncRequest,
): Promise<SyncOutcome> =>
  runTask(
    context,
    {
      key: getSyncTaskKey(request.track.mediaId),
      label: "Reading the subtitles",
      mediaId: request.track.mediaId,
    },
    (controls) => executeSync(context, request, controls),
  );
