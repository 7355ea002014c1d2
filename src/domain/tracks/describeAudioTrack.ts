import compact from "lodash/compact";
import uniq from "lodash/uniq";

import type { MediaItem } from "@/src/data/mediaItem";
import { UNDETERMINED_LANGUAGE } from "@/src/data/primitives";

import { describeLanguage } from "../text/languages";

export const describeAudioTrack = (
  { language, label }: MediaItem["audioTracks"][number],
  index: number,
): string => {
  const languageName =
    language === UNDETERMINED_LANGUAGE ? null : describeLanguage(language).name;
  return (
    uniq(compact([languageName, label])).join(" · ") || `Audio ${index + 1}`
  );
};
