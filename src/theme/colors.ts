export type ThemeName = "light" | "dark";

const LIGHT_COLORS = {
  page: "#F0F0F2",
  surface: "#FFFFFF",
  surfaceMuted: "#E6E6EA",
  divider: "#DCDCE1",
  outline: "#84848E",
  sliderTrack: "#84848E",
  textPrimary: "#18181B",
  textSecondary: "#585862",
  brand: "#A8431C",
  brandMuted: "#FBE9E0",
  onBrand: "#FFFFFF",
  danger: "#B3202C",
  dangerMuted: "#FCE8E9",
  warning: "#6E4B00",
  warningMuted: "#FFF1CC",
  scrim: "rgba(0, 0, 0, 0.45)",
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorName, string>;

const DARK_COLORS: Palette = {
  page: "#111113",
  surface: "#1E1E22",
  surfaceMuted: "#2E2E34",
  divider: "#35353C",
  outline: "#85858F",
  sliderTrack: "rgba(255, 255, 255, 0.45)",
  textPrimary: "#F4F4F6",
  textSecondary: "#B0B0BA",
  brand: "#F5A47E",
  brandMuted: "#3D2418",
  onBrand: "#2B1105",
  danger: "#FF9CA1",
  dangerMuted: "#41191C",
  warning: "#F5D27A",
  warningMuted: "#382C0C",
  scrim: "rgba(0, 0, 0, 0.6)",
};

export const PALETTES: Record<ThemeName, Palette> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** Colours on and around the picture, which do not follow the theme. */
export const MEDIA_COLORS = {
  videoBackdrop: "#000000",
  audioBackdrop: "#7A3014",
  foreground: "#FFFFFF",
  foregroundMuted: "#E4DEDB",
  scrim: "rgba(0, 0, 0, 0.6)",
};

export const SUBTITLE_COLORS = {
  White: "#FFFFFF",
  Yellow: "#FFE08A",
  Orange: "#FFB98F",
  Green: "#A8F0B4",
  Blue: "#9FDCFF",
  Pink: "#FFB8DC",
};

/** White text is legible on `strong`, and `deep` text on `pastel`. */
export const LEVEL_COLORS = {
  A1: { strong: "#2B7A4B", pastel: "#DDF2E3", deep: "#14452A" },
  A2: { strong: "#0F7482", pastel: "#D8F0F3", deep: "#08414A" },
  B1: { strong: "#2F63B8", pastel: "#DFE9FA", deep: "#18366A" },
  B2: { strong: "#7150B5", pastel: "#EAE3F8", deep: "#3E2870" },
  C1: { strong: "#AD3A72", pastel: "#F9E0EC", deep: "#631C3F" },
  C2: { strong: "#946000", pastel: "#FAEBC8", deep: "#523500" },
};
