import { UNDETERMINED_LANGUAGE } from "@/src/data/primitives";
import type { SubtitleTrack, TrackSlot } from "@/src/data/subtitleTrack";

import { formatCount } from "../text/formatCount";
import { describeLanguage } from "../text/languages";

export const SLOT_LABELS: Record<TrackSlot, string> = {
  a: "Track A",
  b: "Track B",
};

const ORIGIN_LABELS: Record<SubtitleTrack["origin"], string> = {
  file: "File",
  embedded: "Embedded",
  generated: "Generated",
  translated: "Translated",
  edited: "Edited",
};

const getTrackName = ({ language, label, origin }: SubtitleTrack): string =>
  language === UNDETERMINED_LANGUAGE
    ? (label ?? ORIGIN_LABELS[origin])
    : describeLanguage(language).name;

/** Returns the two lines of text that identify `track` in a list. */
export const describeTrack = (
  track: SubtitleTrack,
): { title: string; detail: string } => {
  const name = getTrackName(track);
  const lineCount = formatCount(track.cueCount, "line");
  return {
    title: track.revision > 1 ? `${name}, revision ${track.revision}` : name,
    detail: [ORIGIN_LABELS[track.origin], track.label, lineCount]
      .filter((part) => part && part !== name)
      .join(" · "),
  };
};

export const formatOffset = (offsetMs: number): string =>
  `${offsetMs > 0 ? "+" : ""}${(offsetMs / 1000).toFixed(2)} s`;
