import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from "expo-brightness";
import {
  lockAsync,
  OrientationLock,
  unlockAsync,
} from "expo-screen-orientation";
import { Appearance, Platform } from "react-native";

import type { Display } from "@/src/services/display";

import { createEventEmitter } from "../../common/createEventEmitter";
import { keepScreenAwake } from "../../common/player/keepScreenAwake";

/** Some Android devices turn the backlight off at 0. */
const MINIMUM_BRIGHTNESS = 0.01;

export const createPhoneDisplay = (): Display => {
  const fullScreenChanges = createEventEmitter<boolean>();
  let originalBrightness: Promise<number> | undefined;

  return {
    canSetBrightness: true,
    getBrightness: getBrightnessAsync,
    keepScreenAwake,
    addFullScreenListener: fullScreenChanges.addListener,
    setColorScheme: (theme) =>
      Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),

    async setBrightness(brightness) {
      originalBrightness ??= getBrightnessAsync();
      await originalBrightness;
      await setBrightnessAsync(Math.max(brightness, MINIMUM_BRIGHTNESS));
    },

    async restoreBrightness() {
      const brightness = await originalBrightness;
      if (brightness === undefined) return;
      originalBrightness = undefined;
      // Android overrides the brightness of the app's window, whereas iOS changes the system's.
      if (Platform.OS === "android") await restoreSystemBrightnessAsync();
      else await setBrightnessAsync(brightness);
    },

    async setFullScreen(isFullScreen) {
      if (isFullScreen) await lockAsync(OrientationLock.LANDSCAPE);
      else await unlockAsync();
      fullScreenChanges.emitEvent(isFullScreen);
    },
  };
};
