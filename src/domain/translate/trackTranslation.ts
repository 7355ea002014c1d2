import partition from "lodash/partition";

import type { CueContent } from "@/src/data/cue";
import type { SubtitleTrack } from "@/src/data/subtitleTrack";

import { assembleLine, type Translations } from "./segments";

/** Returns the lines from `cueTimeMs` to the end, followed by the earlier ones. */
export const orderLinesFromPlayhead = (
  cues: readonly CueContent[],
  cueTimeMs: number,
): string[] =>
  partition(cues, (cue) => cue.endMs > cueTimeMs)
    .flat()
    .map((cue) => cue.text);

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
