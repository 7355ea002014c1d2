import formatDuration from "format-duration";

import type { PlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import { SIZE_RANGE_PCT } from "@/src/data/subtitleStyle";
import type { TrackSlot } from "@/src/data/subtitleTrack";
import {
  type GestureKind,
  type GestureMotion,
  getDraggedVerticalPos,
  getPinchedSizePct,
  getPinchedZoom,
  getSwipedLevel,
  getSwipedPositionMs,
  ZOOM_RANGE,
} from "@/src/domain/player/gestures";
import { formatMultiplier, formatPercent } from "@/src/domain/text/formatRatio";

import type { PlayerViewState } from "./usePlayerView";
import type { Readout } from "./useReadout";
import { useVolume } from "./useVolume";
import { usePlaybackState } from "../playback/usePlaybackState";
import type { StyleDraft } from "../subtitles/useStyleDraft";

/** Applies a gesture's total `motion` to the value that it started from. */
export type Adjustment = (motion: GestureMotion, isFinal: boolean) => Readout;

/** Each factory is called when its gesture starts, and captures the value at that moment. */
export type AdjustmentFactories = Record<
  GestureKind,
  (slot: TrackSlot) => Adjustment
>;

type Options = {
  session: PlaybackSession;
  view: PlayerViewState;
  styleDraft: StyleDraft;
  /** Returns the height over which a subtitle can be dragged. */
  measureFreeHeight(): number;
};

export const useGestureAdjustments = ({
  session,
  view,
  styleDraft,
  measureFreeHeight,
}: Options): AdjustmentFactories => {
  const durationMs = usePlaybackState(session, (state) => state.durationMs);
  const { volume, maximumVolume, setVolume } = useVolume(session);
  const { displayedStyles, previewStyle, commitStyle } = styleDraft;

  return {
    seek: () => {
      const startMs = session.getPositionMs();
      return ({ deltaX }, isFinal) => {
        const positionMs = getSwipedPositionMs(startMs, deltaX, durationMs);
        const deltaSeconds = Math.round((positionMs - startMs) / 1000);
        if (isFinal) session.seekTo(positionMs);
        return {
          label: `${deltaSeconds > 0 ? "+" : ""}${deltaSeconds} s`,
          value: formatDuration(positionMs),
          fraction: positionMs / durationMs,
        };
      };
    },
    brightness: () => (motion) => {
      const brightness = getSwipedLevel(view.brightness, motion.deltaY, 1);
      view.setBrightness(brightness);
      return {
        label: "Brightness",
        value: formatPercent(brightness),
        fraction: brightness,
      };
    },
    volume: () => (motion) => {
      const newVolume = getSwipedLevel(volume, motion.deltaY, maximumVolume);
      setVolume(newVolume);
      return {
        label: "Volume",
        value: formatPercent(newVolume),
        fraction: newVolume / maximumVolume,
      };
    },
    zoom: () => (motion) => {
      const zoom = getPinchedZoom(view.zoom, motion.scale);
      view.setZoom(zoom);
      return {
        label: "Zoom",
        value: formatMultiplier(zoom),
        fraction: zoom / ZOOM_RANGE.maximum,
      };
    },
    moveSubtitle: (slot) => {
      const freeHeight = measureFreeHeight();
      return (motion, isFinal) => {
        const verticalPos = getDraggedVerticalPos(
          displayedStyles[slot].verticalPos,
          motion.deltaY,
          freeHeight,
        );
        const applyStyle = isFinal ? commitStyle : previewStyle;
        applyStyle(slot, { verticalPos });
        return {
          label: "Subtitle position",
          value: formatPercent(verticalPos),
          fraction: verticalPos,
        };
      };
    },
    resizeSubtitle: (slot) => (motion, isFinal) => {
      const sizePct = getPinchedSizePct(
        displayedStyles[slot].sizePct,
        motion.scale,
      );
      const applyStyle = isFinal ? commitStyle : previewStyle;
      applyStyle(slot, { sizePct });
      return {
        label: "Subtitle size",
        value: `${sizePct}%`,
        fraction: sizePct / SIZE_RANGE_PCT.maximum,
      };
    },
  };
};
