import { useIsFocused } from "@react-navigation/native";
import clamp from "lodash/clamp";
import { useEffect, useState } from "react";

import { showError } from "@/src/actions/toasts";

import { useAppContext } from "../useAppContext";

/** Keeps the picture visible at brightness 0. */
const MAXIMUM_DIM_OPACITY = 0.85;

type DisplayControls = {
  /** From 0 to 1. */
  brightness: number;
  setBrightness(brightness: number): void;
  /** The opacity of a black overlay that stands for the brightness where the backlight cannot be set. */
  dimOpacity: number;
  isFullScreen: boolean;
  toggleFullScreen(): void;
};

/** Controls brightness and full screen, and restores both when the calling screen loses focus. */
export const useDisplay = (): DisplayControls => {
  const context = useAppContext();
  const { display } = context.services;
  const isFocused = useIsFocused();
  const [brightness, setBrightness] = useState(1);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const reportError = (error: unknown): void => showError(context, error);

  useEffect(() => display.addFullScreenListener(setIsFullScreen), [display]);

  useEffect(() => {
    if (!isFocused) return;
    display.getBrightness().then(setBrightness, console.error);
    return () => {
      display.restoreBrightness().catch(console.error);
      display.setFullScreen(false).catch(console.error);
    };
  }, [display, isFocused]);

  return {
    brightness,
    isFullScreen,
    dimOpacity: display.canSetBrightness
      ? 0
      : (1 - brightness) * MAXIMUM_DIM_OPACITY,
    setBrightness(requestedBrightness) {
      const newBrightness = clamp(requestedBrightness, 0, 1);
      setBrightness(newBrightness);
      display.setBrightness(newBrightness).catch(reportError);
    },
    toggleFullScreen() {
      display.setFullScreen(!isFullScreen).catch(reportError);
    },
  };
};
