import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { SyncFinding } from "@/src/domain/sync/describeSync";
import { RADII, SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import AppIcon, { type GlyphName } from "../ui/AppIcon";
import AppText from "../ui/AppText";

const ICONS: Record<SyncFinding["kind"], GlyphName> = {
  offset: "schedule",
  drift: "speed",
  cuts: "content-cut",
  omittedLines: "playlist-remove",
};

type Props = { finding: SyncFinding };

const FindingRow = ({ finding }: Props): ReactNode => {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor: palette.brandMuted }]}>
        <AppIcon name={ICONS[finding.kind]} color="brand" />
      </View>
      <View style={styles.text}>
        <AppText variant="label">{finding.title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {finding.detail}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  badge: { padding: SPACING.sm, borderRadius: RADII.pill },
  text: { flex: 1 },
});

export default FindingRow;
