import formatDuration from "format-duration";
import uniq from "lodash/uniq";

import type { MediaItem } from "@/src/data/mediaItem";
import { UNDETERMINED_LANGUAGE } from "@/src/data/primitives";
import type { SubtitleTrack } from "@/src/data/subtitleTrack";

import { isItemFinished } from "../playback/resumePosition";
import { getPrimarySubtag } from "../text/languages";

const MAX_BADGE_LANGUAGE_COUNT = 2;

/** An earlier position would be displayed as 0:00. */
export const MIN_DISPLAYED_POSITION_MS = 1000;

export const describeLastPosition = ({
  lastPositionMs,
  durationMs,
  lastPlayedAt,
}: MediaItem): string => {
  if (lastPositionMs < MIN_DISPLAYED_POSITION_MS)
    return lastPlayedAt ? "Started" : "Not started";
  if (isItemFinished({ lastPositionMs, durationMs })) return "Finished";
  return `Stopped at ${formatDuration(lastPositionMs)}`;
};

/** Returns the text of the subtitle badge, such as "ES · EN +2". `tracks` must not be empty. */
export const describeTrackLanguages = (
  tracks: readonly Pick<SubtitleTrack, "language">[],
): string => {
  const languageCodes = uniq(
    tracks
      .filter((track) => track.language !== UNDETERMINED_LANGUAGE)
      .map((track) => getPrimarySubtag(track.language).toUpperCase()),
  ).sort();
  if (languageCodes.length === 0) return "CC";
  const label = languageCodes.slice(0, MAX_BADGE_LANGUAGE_COUNT).join(" · ");
  const omittedCount = languageCodes.length - MAX_BADGE_LANGUAGE_COUNT;
  return omittedCount > 0 ? `${label} +${omittedCount}` : label;
};
