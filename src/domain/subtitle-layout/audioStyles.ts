import mapValues from "lodash/mapValues";

import type { TrackStyles } from "@/src/data/subtitleStyle";

const AUDIO_SIZE_FACTORS = { a: 1.65, b: 1.35 };

/** Adapts `trackStyles` to media without a picture: large, centred and with no background. */
export const getAudioStyles = (trackStyles: TrackStyles): TrackStyles =>
  mapValues(trackStyles, (style, slot) => ({
    ...style,
    sizePct: style.sizePct * AUDIO_SIZE_FACTORS[slot as keyof TrackStyles],
    bgOpacity: 0,
    verticalPos: slot === "a" ? 0.48 : 0.52,
  }));
