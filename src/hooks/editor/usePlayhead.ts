import type { RangePreview } from "@/src/actions/playback/createRangePreview";
import type { SubtitleTrack } from "@/src/data/subtitleTrack";
import type { MediaRange } from "@/src/domain/playback/cueRange";

import { usePlaybackState } from "../playback/usePlaybackState";
import { useRangePreview } from "../playback/useRangePreview";

/** The editor's media preview. Times are in track time, which excludes `offsetMs`. */
export type Playhead = Pick<RangePreview, "store" | "pause"> & {
  offsetMs: number;
  isReady: boolean;
  /** Returns null until the media is loaded. */
  getTimeMs(): number | null;
  seekTo(timeMs: number): void;
  playRange(range: MediaRange): void;
  playToEnd(): void;
};

export const usePlayhead = ({ mediaId, offsetMs }: SubtitleTrack): Playhead => {
  const preview = useRangePreview(mediaId);
  const isReady = usePlaybackState(preview, ({ status }) => status === "ready");
  const convertToMediaTime = (timeMs: number): number =>
    Math.max(0, timeMs + offsetMs);

  return {
    store: preview.store,
    pause: preview.pause,
    offsetMs,
    isReady,
    getTimeMs: () =>
      isReady
        ? Math.max(0, Math.round(preview.getPositionMs() - offsetMs))
        : null,
    seekTo: (timeMs) => preview.showFrame(convertToMediaTime(timeMs)),
    playRange: ({ startMs, endMs }) =>
      preview.playRange({
        startMs: convertToMediaTime(startMs),
        endMs: convertToMediaTime(endMs),
      }),
    playToEnd: () =>
      preview.playRange({
        startMs: preview.getPositionMs(),
        endMs: preview.store.getState().durationMs,
      }),
  };
};
