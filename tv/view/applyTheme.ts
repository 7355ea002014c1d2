import { MEDIA_COLORS, PALETTES } from "@/src/theme/colors";
import {
  READOUT_BACKGROUND_COLOR,
  TRANSLUCENT_CONTROL_COLOR,
} from "@/src/theme/playerColors";

const COLORS = {
  ...PALETTES.light,
  ...MEDIA_COLORS,
  accent: PALETTES.dark.brand,
  onAccent: PALETTES.dark.onBrand,
  readoutBackground: READOUT_BACKGROUND_COLOR,
  translucentControl: TRANSLUCENT_CONTROL_COLOR,
};

/** Defines the app's colours as CSS variables. */
export const applyTheme = (): void => {
  for (const [name, color] of Object.entries(COLORS))
    document.documentElement.style.setProperty(`--${name}`, color);
};
