import { useEffect } from "react";
import type { ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const ENTRANCE_DISTANCE = 48;
const TIMING = { duration: 160 };
const DRAG_ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

type SheetMotion = {
  panelStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  dragGesture: PanGesture;
};

/** Slides a sheet in, moves it with a downward drag and calls `onDismiss` after a long or fast one. */
export const useSheetMotion = (onDismiss: () => void): SheetMotion => {
  const translateY = useSharedValue(ENTRANCE_DISTANCE);
  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: translateY.get() }],
  }));
  useEffect(() => translateY.set(withTiming(0, TIMING)), [translateY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => translateY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      // The panel always returns, because `onDismiss` may ask a question and keep the sheet open.
      translateY.set(withTiming(0, TIMING));
      const isPastThreshold =
        translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isCompleted && isPastThreshold) onDismiss();
    });

  return { panelStyle, dragGesture };
};
