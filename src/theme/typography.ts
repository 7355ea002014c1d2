import type { TextStyle } from "react-native";

export const TYPOGRAPHY = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: "700" },
  heading: { fontSize: 24, lineHeight: 30, fontWeight: "700" },
  title: { fontSize: 18, lineHeight: 24, fontWeight: "600" },
  label: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 23 },
  secondary: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  time: { fontSize: 14, lineHeight: 20, fontVariant: ["tabular-nums"] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** The system's font scale enlarges text up to this size, so headings grow less than body text. */
export const MAX_SCALED_FONT_SIZE = 40;
