import { use } from "react";

import { LEVEL_COLORS, MEDIA_COLORS, PALETTES } from "@/src/theme/colors";
import { ThemeProvider } from "@/src/theme/usePalette";

type LevelColors = Record<
  "background" | "text" | "accent" | "onAccent",
  string
>;

/** For a level that a newer catalogue adds. */
const NEUTRAL_COLORS = {
  strong: PALETTES.light.textSecondary,
  pastel: PALETTES.light.surfaceMuted,
  deep: PALETTES.dark.surfaceMuted,
};

export const useLevelColors = (level: string): LevelColors => {
  const isDark = use(ThemeProvider) === "dark";
  const { strong, pastel, deep } =
    LEVEL_COLORS[level as keyof typeof LEVEL_COLORS] ?? NEUTRAL_COLORS;
  return {
    background: isDark ? deep : pastel,
    text: isDark ? pastel : deep,
    accent: isDark ? pastel : strong,
    onAccent: isDark ? deep : MEDIA_COLORS.foreground,
  };
};
