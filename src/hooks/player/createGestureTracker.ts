import meanBy from "lodash/meanBy";
import minBy from "lodash/minBy";
import sumBy from "lodash/sumBy";
import type { View } from "react-native";

import type { TrackSlot } from "@/src/data/subtitleTrack";
import {
  type GestureMotion,
  getDistanceToRectangle,
  type Point,
} from "@/src/domain/player/gestures";

import type { Adjustment } from "./useGestureAdjustments";
import type { Readout } from "./useReadout";

const TEXT_BOX_HIT_SLOP = 12;

export type GestureTracker = {
  registerPicture(picture: View | null): void;
  registerTextBox(slot: TrackSlot, textBox: View | null): void;
  /** Returns the slot whose text box is at `point`, which is relative to the picture. */
  findSlotAt(point: Point): TrackSlot | undefined;
  measureTextHeight(): number;
  recordTouchDown(point: Point): void;
  getTouchDownPoint(): Point;
  recordPinchTouches(points: Point[]): void;
  getPinchCenter(): Point;
  /** True when the latest touch became a swipe or a pinch. */
  hasTouchMoved(): boolean;
  /** `adjustment` is null for a gesture that is turned off. */
  startGesture(adjustment: Adjustment | null): void;
  updateGesture(motion: GestureMotion): void;
  endGesture(): void;
};

/** Holds the state of the touch in progress, which changes between renders. */
export const createGestureTracker = (
  showReadout: (readout: Readout) => void,
): GestureTracker => {
  const textBoxes = new Map<TrackSlot, View>();
  let pictureView: View | null = null;
  let touchDownPoint: Point = { x: 0, y: 0 };
  let pinchCenter: Point = { x: 0, y: 0 };
  let hasTouchMoved = false;
  let activeAdjustment: Adjustment | null = null;
  let latestMotion: GestureMotion | null = null;

  return {
    registerPicture(picture) {
      pictureView = picture;
    },
    registerTextBox(slot, textBox) {
      if (textBox) textBoxes.set(slot, textBox);
      else textBoxes.delete(slot);
    },
    findSlotAt(point) {
      if (!pictureView) return undefined;
      const { left, top } = pictureView.getBoundingClientRect();
      const windowPoint = { x: left + point.x, y: top + point.y };
      const candidates = [...textBoxes]
        .map(([slot, textBox]) => ({
          slot,
          distance: getDistanceToRectangle(
            windowPoint,
            textBox.getBoundingClientRect(),
          ),
        }))
        .filter(({ distance }) => distance <= TEXT_BOX_HIT_SLOP);
      return minBy(candidates, "distance")?.slot;
    },
    measureTextHeight: () =>
      sumBy(
        [...textBoxes.values()],
        (textBox) => textBox.getBoundingClientRect().height,
      ),
    recordTouchDown(point) {
      touchDownPoint = point;
      hasTouchMoved = false;
    },
    getTouchDownPoint: () => touchDownPoint,
    recordPinchTouches(points) {
      pinchCenter = { x: meanBy(points, "x"), y: meanBy(points, "y") };
    },
    getPinchCenter: () => pinchCenter,
    hasTouchMoved: () => hasTouchMoved,
    startGesture(adjustment) {
      hasTouchMoved = true;
      activeAdjustment = adjustment;
      latestMotion = null;
    },
    updateGesture(motion) {
      if (!activeAdjustment) return;
      latestMotion = motion;
      showReadout({
        ...activeAdjustment(motion, false),
        isGestureActive: true,
      });
    },
    endGesture() {
      if (activeAdjustment && latestMotion)
        showReadout(activeAdjustment(latestMotion, true));
      activeAdjustment = null;
    },
  };
};
