import { Platform, type TextStyle } from "react-native";

export const SUBTITLE_FONT_FAMILIES = {
  system: undefined,
  serif: Platform.select({ ios: "Georgia", default: "serif" }),
  monospace: Platform.select({ ios: "Menlo", default: "monospace" }),
};

/** Keeps subtitles legible on a bright picture when their background is transparent. */
export const SUBTITLE_TEXT_SHADOW: TextStyle = {
  textShadowColor: "rgba(0, 0, 0, 0.9)",
  textShadowOffset: { width: 0, height: 1 },
  textShadowRadius: 3,
};

export const TEXT_DIRECTION_STYLES = {
  ltr: { writingDirection: "ltr", textAlign: "left" },
  rtl: { writingDirection: "rtl", textAlign: "right" },
} as const;
