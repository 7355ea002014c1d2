import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MEDIA_COLORS } from "@/src/theme/colors";
import { RADII, SPACING } from "@/src/theme/metrics";

import AppText from "../ui/AppText";

const MIN_WIDTH_FOR_LOGO = 360;

const PaywallHeader = (): ReactNode => {
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText role="heading" variant="heading" style={styles.title}>
          Learn from every line
        </AppText>
        <AppText variant="secondary" style={styles.subtitle}>
          Stop, repeat and translate until you catch every word.
        </AppText>
      </View>
      {width / fontScale >= MIN_WIDTH_FOR_LOGO && (
        <Image
          accessibilityLabel=""
          source={require("@/assets/icon.png")}
          style={styles.logo}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: MEDIA_COLORS.audioBackdrop,
  },
  text: { flex: 1, gap: SPACING.xs },
  title: { color: MEDIA_COLORS.foreground },
  subtitle: { color: MEDIA_COLORS.foregroundMuted },
  logo: { width: 80, height: 80, borderRadius: 40 },
});

export default PaywallHeader;
