import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import AppText from "./AppText";

type Props = { label: string };

const LoadingView = ({ label }: Props): ReactNode => {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={label}
        size="large"
        color={palette.brand}
      />
      <AppText color="textSecondary">{label}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});

export default LoadingView;
