import uniq from "lodash/uniq";

import { applyOffset } from "@/src/domain/export/applyOffset";
import type { ImportedTrack } from "@/src/domain/subtitles/parseSubtitles";
import { describeLanguage } from "@/src/domain/text/languages";

import type { AppContext } from "../appContext";
import type { ImportBatch } from "./importProblem";
import { readEmbeddedSubtitles } from "../subtitles/readEmbeddedSubtitles";

type MediaFile = { uri: string; fileName: string; timelineOffsetMs: number };

const formatTrackList = (
  tracks: readonly { language: string; codecName: string }[],
): string =>
  uniq(
    tracks.map(
      ({ language, codecName }) =>
        `${describeLanguage(language).name} (${codecName})`,
    ),
  ).join(", ");

/** Returns the text tracks inside a media file, and reports its other subtitle tracks. */
export const readEmbeddedTracks = async (
  context: AppContext,
  { controls, onProblem }: ImportBatch,
  { uri, fileName, timelineOffsetMs }: MediaFile,
): Promise<ImportedTrack[]> => {
  controls.setLabel("Reading subtitles");
  const { tracks, pictureTracks, unreadableTracks } =
    await readEmbeddedSubtitles(context, uri, controls);
  if (pictureTracks.length > 0) {
    const message = `It has picture subtitles, which contain no text to study: ${formatTrackList(pictureTracks)}. Attach a subtitle file or generate subtitles instead.`;
    onProblem({ fileName, message, severity: "notice" });
  }
  if (unreadableTracks.length > 0) {
    const message = `Some of its subtitles couldn't be read: ${formatTrackList(unreadableTracks)}.`;
    onProblem({ fileName, message, severity: "notice" });
  }
  return tracks.map((track) => ({
    ...track,
    cues: applyOffset(track.cues, timelineOffsetMs),
  }));
};
