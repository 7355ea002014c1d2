import { useMemo } from "react";
import { useStore } from "zustand";

import { UNDETERMINED_LANGUAGE } from "@/src/data/primitives";
import type {
  LoadedTrack,
  SelectedTracks,
} from "@/src/domain/playback/loadedTrack";

import { useAppContext } from "./useAppContext";
import { useCues } from "./useCues";
import { usePlayerPrefs } from "./usePlayerPrefs";
import { useRecord } from "./useRecords";

/** `ownerId` is the id of a track, or of a generation job, which has no track record yet. */
const useLoadedTrack = (ownerId: string | null): LoadedTrack | null => {
  const track = useRecord("tracks", ownerId);
  const job = useRecord("generationJobs", ownerId);
  const cues = useCues(ownerId);
  const language =
    track?.language ?? job?.recognizedLanguage ?? UNDETERMINED_LANGUAGE;
  const offsetMs = track?.offsetMs ?? 0;
  return useMemo(
    () => (ownerId && cues ? { id: ownerId, language, offsetMs, cues } : null),
    [ownerId, language, offsetMs, cues],
  );
};

const useRunningJobId = (mediaId: string): string | undefined =>
  useStore(
    useAppContext().database.records,
    ({ generationJobs }) =>
      [...generationJobs.values()].find(
        (job) => job.mediaId === mediaId && job.state === "running",
      )?.id,
  );

/** Loads tracks A and B. While subtitles are being generated, track A is the lines recognised so far. */
export const useSelectedTracks = (mediaId: string): SelectedTracks => {
  const { trackAId, trackBId } = usePlayerPrefs(mediaId);
  const runningJobId = useRunningJobId(mediaId);
  const a = useLoadedTrack(runningJobId ?? trackAId);
  const b = useLoadedTrack(trackBId);
  return useMemo(() => ({ a, b }), [a, b]);
};
