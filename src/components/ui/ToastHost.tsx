import { type ReactNode, use, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { dismissToast } from "@/src/actions/toasts";
import { useAppContext } from "@/src/hooks/useAppContext";
import { CONTENT_COLUMN, RADII, TOAST_SHADOW } from "@/src/theme/metrics";
import { ThemeProvider } from "@/src/theme/usePalette";

import Banner from "./Banner";
import { HEADER_HEIGHT } from "./ScreenLayout";

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 10_000;

/** Displays the current toast below the header, where neither a sheet nor the keyboard covers it. */
const ToastHost = (): ReactNode => {
  const context = useAppContext();
  const themeName = use(ThemeProvider);
  const insets = useSafeAreaInsets();
  const toast = useStore(context.toasts, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => dismissToast(context),
      toast.action || toast.severity === "error"
        ? LONG_DURATION_MS
        : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [context, toast]);

  if (!toast) return null;

  const handlePress = (): void => {
    dismissToast(context);
    toast.action?.onPress();
  };

  return (
    <View style={[styles.container, { top: insets.top + HEADER_HEIGHT }]}>
      <View style={styles.toast}>
        {/* The opposite theme separates the toast from the cards beneath it. */}
        <ThemeProvider value={themeName === "light" ? "dark" : "light"}>
          <Banner
            severity={toast.severity}
            message={toast.message}
            action={{
              label: toast.action?.label ?? "Dismiss",
              onPress: handlePress,
            }}
          />
        </ThemeProvider>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    ...CONTENT_COLUMN,
    maxWidth: 480,
    position: "absolute",
    pointerEvents: "box-none",
  },
  toast: { borderRadius: RADII.card, boxShadow: TOAST_SHADOW },
});

export default ToastHost;
