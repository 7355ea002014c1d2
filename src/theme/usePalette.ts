import { createContext, use } from "react";

import { type Palette, PALETTES, type ThemeName } from "./colors";

/** Nest `<ThemeProvider value="dark">` around controls that are drawn over the picture. */
export const ThemeProvider = createContext<ThemeName>("light");

export const usePalette = (): Palette => PALETTES[use(ThemeProvider)];
