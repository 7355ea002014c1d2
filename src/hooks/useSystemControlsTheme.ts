import { useEffect } from "react";

import { useAppContext } from "./useAppContext";
import { useSettings } from "./useSettings";

/** Applies the theme setting to the controls that the platform draws. */
export const useSystemControlsTheme = (): void => {
  const { display } = useAppContext().services;
  const { theme } = useSettings();
  useEffect(() => display.setColorScheme(theme), [display, theme]);
};
