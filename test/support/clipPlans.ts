import { DEFAULT_TRACK_STYLES } from "@/src/data/subtitleStyle";
import { planClip } from "@/src/domain/clips/clipPlan";

import { buildProbe } from "./mediaProbes";
import { buildLoadedTrack } from "./records";

export const buildClipPlan = (overrides = {}) =>
  planClip({
    probe: buildProbe("mp4", "h264", ["aac"]),
    range: { startMs: 1000, endMs: 3000 },
    audioTrackIndex: 0,
    tracks: { a: buildLoadedTrack([[1000, 2500, "Hello"]]), b: null },
    trackStyles: DEFAULT_TRACK_STYLES,
    ...overrides,
  });
