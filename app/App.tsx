import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import ErrorView from "@/src/components/ui/ErrorView";
import { AppContextProvider } from "@/src/hooks/useAppContext";
import { useStartup } from "@/src/hooks/useStartup";
import type { Services } from "@/src/services/services";
import { PALETTES } from "@/src/theme/colors";
import { ThemeProvider } from "@/src/theme/usePalette";

import ThemedNavigation from "./ThemedNavigation";

type Props = { services: Services };

// Screens offer Retry themselves, so a failed request is neither repeated nor paused.
const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: "always" },
      mutations: { networkMode: "always" },
    },
  });

const App = ({ services }: Props): ReactNode => {
  const [queryClient] = useState(createQueryClient);
  const systemThemeName = useColorScheme() === "dark" ? "dark" : "light";
  const { startup, retryStartup } = useStartup(services);
  // Loads the icon font alongside the stored data. Icons that load it themselves throw on a slow network.
  useFonts(MaterialIcons.font);

  useEffect(() => {
    if (startup.status !== "loading") hideSplashScreen();
  }, [startup.status]);

  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: PALETTES[systemThemeName].page }]}
    >
      <SafeAreaProvider>
        <KeyboardProvider>
          {startup.status === "failed" && (
            <ThemeProvider value={systemThemeName}>
              <ErrorView
                title="Can't open your library"
                error={startup.error}
                onRetry={retryStartup}
              />
            </ThemeProvider>
          )}
          {startup.status === "ready" && (
            <AppContextProvider value={startup.context}>
              <QueryClientProvider client={queryClient}>
                <ThemedNavigation systemThemeName={systemThemeName} />
              </QueryClientProvider>
            </AppContextProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default App;
