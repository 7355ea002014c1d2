import type { Chapter } from "@/src/data/chapter";
import { throwIfCancelled } from "@/src/domain/cancellation";
import { normalizeChapters } from "@/src/domain/media/chapters";
import type { ChapterSource } from "@/src/services/mediaToolkit";

import type { AppContext } from "../appContext";

/** Returns no chapters when the metadata is damaged, because the media still plays. */
export const loadChapters = async (
  { services }: AppContext,
  source: ChapterSource,
  timeline: { durationMs: number; timelineOffsetMs: number },
  signal: AbortSignal,
): Promise<Chapter[]> => {
  if (source.container === "other") return [];
  try {
    const markers = await services.media.readChapters(source, signal);
    const shiftedMarkers = markers.map(({ startMs, title }) => ({
      startMs: Math.max(0, startMs + timeline.timelineOffsetMs),
      title,
    }));
    return normalizeChapters(shiftedMarkers, timeline.durationMs);
  } catch (error) {
    throwIfCancelled(signal);
    console.warn(error);
    return [];
  }
};
