import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import AppIcon, { type GlyphName } from "../ui/AppIcon";
import AppText from "../ui/AppText";

type Props = { icon: GlyphName; label: string };

const MediaBadge = ({ icon, label }: Props): ReactNode => {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette.surfaceMuted }]}>
      <AppIcon name={icon} size={14} color="textSecondary" />
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
  },
  label: { flexShrink: 1, fontWeight: "600" },
});

export default MediaBadge;
