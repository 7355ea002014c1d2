import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsStackedLayout } from "@/src/hooks/useScaledWindowSize";
import type { ColorName } from "@/src/theme/colors";
import { RADII, SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import AppIcon, { type GlyphName } from "./AppIcon";
import AppText from "./AppText";
import Touchable from "./Touchable";

const SEVERITY_APPEARANCE = {
  info: { fill: "surfaceMuted", content: "textPrimary", icon: "info-outline" },
  warning: { fill: "warningMuted", content: "warning", icon: "warning-amber" },
  error: { fill: "dangerMuted", content: "danger", icon: "error-outline" },
} satisfies Record<
  string,
  { fill: ColorName; content: ColorName; icon: GlyphName }
>;

type Props = {
  severity: keyof typeof SEVERITY_APPEARANCE;
  message: string;
  icon?: GlyphName;
  action?: { label: string; onPress: () => void };
};

const Banner = ({ severity, message, icon, action }: Props): ReactNode => {
  const palette = usePalette();
  const isStacked = useIsStackedLayout();
  const appearance = SEVERITY_APPEARANCE[severity];
  return (
    <View
      style={[
        styles.banner,
        !isStacked && styles.row,
        { backgroundColor: palette[appearance.fill] },
      ]}
    >
      <View style={[styles.row, !isStacked && styles.fill]}>
        <AppIcon
          name={icon ?? appearance.icon}
          size={22}
          color={appearance.content}
        />
        <AppText
          role="alert"
          aria-live="polite"
          variant="secondary"
          color={appearance.content}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>{" "}
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color={appearance.content}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, borderRadius: RADII.card },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  fill: { flex: 1 },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: {
    alignItems: "flex-end",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
  },
});

export default Banner;
