import type { AppSettings } from "@/src/data/settings";

/** Screen brightness, color scheme, orientation and sleep. */
export type Display = {
  /** False where the backlight cannot be set, so that the screen has to dim its own picture. */
  canSetBrightness: boolean;
  /** Returns a value from 0 to 1. */
  getBrightness(): Promise<number>;
  setBrightness(brightness: number): Promise<void>;
  /** Reverts every `setBrightness` call. */
  restoreBrightness(): Promise<void>;
  /** Themes what the platform draws: keyboards, dialogs, pickers and scroll bars. */
  setColorScheme(theme: AppSettings["theme"]): void;
  /** Full screen is landscape wherever the orientation can be locked. */
  setFullScreen(isFullScreen: boolean): Promise<void>;
  /** Reports every change, including the system's. Returns a function that removes `listener`. */
  addFullScreenListener(listener: (isFullScreen: boolean) => void): () => void;
  /** Prevents the screen from sleeping until the returned function is called. */
  keepScreenAwake(): () => void;
};
