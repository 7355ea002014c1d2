import sumBy from "lodash/sumBy";

import type { CueContent } from "@/src/data/cue";
import type { SubtitleTrack } from "@/src/data/subtitleTrack";

import { assembleLine, splitIntoSegments, type Translations } from "./segments";
import { UserFacingError } from "../errors";

/** About 18 hours of speech. The cache holds this much text, which a retry depends on. */
const MAX_TRACK_LENGTH = 1_000_000;

/** A segment with the times of its cue. */
export type TimedSegment = Pick<CueContent, "startMs" | "endMs" | "text">;

export const splitIntoTimedSegments = (
  cues: readonly CueContent[],
): TimedSegment[] => {
  if (sumBy(cues, (cue) => cue.text.length) > MAX_TRACK_LENGTH) {
    throw new UserFacingError(
      "That's too much text to translate. The limit is 1,000,000 characters.",
    );
  }
  return cues.flatMap(({ startMs, endMs, text: line }) =>
    splitIntoSegments(line).map((text) => ({ startMs, endMs, text })),
  );
};

/** Omits the cues that are not translated yet. Italics and rubies index the source text, so they are dropped. */
export const buildTranslatedCues = (
  sourceCues: readonly CueContent[],
  translations: Translations,
  targetLanguage: string,
): CueContent[] =>
  sourceCues.flatMap(({ startMs, endMs, isSign, text: sourceText }) => {
    const text = assembleLine(sourceText, translations, targetLanguage);
    return text === null ? [] : [{ startMs, endMs, text, isSign }];
  });

export const findTranslatedTrack = (
  tracks: readonly SubtitleTrack[],
  sourceTrackId: string,
  targetLanguage: string,
): SubtitleTrack | undefined =>
  tracks.find(
    (track) =>
      track.origin === "translated" &&
      track.parentTrackId === sourceTrackId &&
      track.language === targetLanguage,
  );
