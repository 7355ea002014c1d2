import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";

import ToastHost from "@/src/components/ui/ToastHost";
import { useSettings } from "@/src/hooks/useSettings";
import { useSystemControlsTheme } from "@/src/hooks/useSystemControlsTheme";
import { PALETTES, type ThemeName } from "@/src/theme/colors";
import { ThemeProvider } from "@/src/theme/usePalette";

import { LINKING } from "./linking";
import RootStack from "./RootStack";

type Props = { systemThemeName: ThemeName };

const ThemedNavigation = ({ systemThemeName }: Props): ReactNode => {
  const { theme } = useSettings();
  useSystemControlsTheme();
  const themeName = theme === "system" ? systemThemeName : theme;
  const baseTheme = themeName === "dark" ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: PALETTES[themeName].page },
  };

  return (
    <ThemeProvider value={themeName}>
      <StatusBar style={themeName === "dark" ? "light" : "dark"} />
      <NavigationContainer
        theme={navigationTheme}
        linking={LINKING}
        documentTitle={{
          formatter: (_options, route) => `${route?.name} · Cuewren`,
        }}
      >
        <RootStack />
      </NavigationContainer>
      <ToastHost />
    </ThemeProvider>
  );
};

export default ThemedNavigation;
