import { type ComposedGesture, Gesture } from "react-native-gesture-handler";

import {
  classifyPinch,
  classifySwipe,
  type GestureMotion,
  type Point,
} from "@/src/domain/player/gestures";

import { useSettings } from "../useSettings";
import type { GestureTracker } from "./createGestureTracker";
import type { AdjustmentFactories } from "./useGestureAdjustments";

type Options = {
  tracker: GestureTracker;
  adjustments: AdjustmentFactories;
  pictureWidth: number;
  isSeekable: boolean;
  /** Without video there is nothing to zoom, and the lines stay centred. */
  hasVideo: boolean;
  isEnabled: boolean;
};

/**
 * Recognises swipes and pinches over the whole picture and routes them by hit-testing. Handlers on
 * the text boxes themselves would be cancelled when their cue ends.
 */
export const usePictureGesture = ({
  tracker,
  adjustments,
  pictureWidth,
  isSeekable,
  hasVideo,
  isEnabled,
}: Options): ComposedGesture => {
  const { gestures } = useSettings();
  const enabledGestures = {
    ...gestures,
    seek: gestures.seek && isSeekable,
    zoom: gestures.zoom && hasVideo,
  };

  // The event's own translation excludes the movement that preceded activation.
  const getPanMotion = (event: Point): GestureMotion => {
    const { x, y } = tracker.getTouchDownPoint();
    return { deltaX: event.x - x, deltaY: event.y - y, scale: 1 };
  };

  const startSwipe = (event: Point): void => {
    const touchDownPoint = tracker.getTouchDownPoint();
    const slot = tracker.findSlotAt(touchDownPoint);
    const origin = {
      isOnSubtitle: slot !== undefined && hasVideo,
      isOnLeftHalf: touchDownPoint.x < pictureWidth / 2,
    };
    const kind = classifySwipe(origin, getPanMotion(event), enabledGestures);
    tracker.startGesture(kind && adjustments[kind](slot ?? "a"));
    tracker.updateGesture(getPanMotion(event));
  };

  // The event's focal point is not used: it is relative to the view on phones and to the window in a browser.
  const startPinch = (): void => {
    const slot = tracker.findSlotAt(tracker.getPinchCenter());
    const kind = classifyPinch(slot !== undefined, enabledGestures);
    tracker.startGesture(kind && adjustments[kind](slot ?? "a"));
  };

  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(isEnabled)
    .maxPointers(1)
    .onBegin((event) => tracker.recordTouchDown(event))
    .onStart(startSwipe)
    .onUpdate((event) => tracker.updateGesture(getPanMotion(event)))
    .onEnd(() => tracker.endGesture());

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .enabled(isEnabled)
    .onTouchesDown((event) => tracker.recordPinchTouches(event.allTouches))
    .onStart(startPinch)
    .onUpdate(({ scale }) =>
      tracker.updateGesture({ deltaX: 0, deltaY: 0, scale }),
    )
    .onEnd(() => tracker.endGesture());

  return Gesture.Race(pinch, pan);
};
