import noop from "lodash/noop";

import { UserFacingError } from "@/src/domain/errors";
import type { Display } from "@/src/services/display";

import { keepScreenAwake } from "../../common/player/keepScreenAwake";

const enterFullScreen = async (): Promise<void> => {
  if (!document.fullscreenEnabled)
    throw new UserFacingError("This browser doesn't allow full screen.");
  // The whole page, because subtitles and sheets are outside the video element.
  await document.documentElement.requestFullscreen();
  // Only mobile browsers can lock the orientation. The lock ends with full screen.
  await screen.orientation.lock?.("landscape").catch(noop);
};

export const createBrowserDisplay = (): Display => ({
  canSetBrightness: false,
  getBrightness: async () => 1,
  setBrightness: async () => {},
  restoreBrightness: async () => {},
  keepScreenAwake,

  setColorScheme(theme) {
    document.documentElement.style.colorScheme =
      theme === "system" ? "light dark" : theme;
  },

  async setFullScreen(isFullScreen) {
    if (isFullScreen) await enterFullScreen();
    else if (document.fullscreenElement) await document.exitFullscreen();
  },

  addFullScreenListener(listener) {
    const reportChange = (): void =>
      listener(document.fullscreenElement !== null);
    document.addEventListener("fullscreenchange", reportChange);
    return () => document.removeEventListener("fullscreenchange", reportChange);
  },
});
