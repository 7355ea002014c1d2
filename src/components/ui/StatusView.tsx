import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import AppIcon, { type GlyphName } from "./AppIcon";
import AppText from "./AppText";

type Props = {
  icon: GlyphName;
  title: string;
  message?: string;
  /** Omits the icon and puts the buttons in a row, so that they fit in a short area. */
  isCompact?: boolean;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
};

/** A screen's empty, offline or error state. */
const StatusView = ({
  icon,
  title,
  message,
  isCompact,
  children,
}: Props): ReactNode => {
  const palette = usePalette();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isCompact && styles.compact]}
    >
      {!isCompact && (
        <View
          style={[styles.iconCircle, { backgroundColor: palette.brandMuted }]}
        >
          <AppIcon name={icon} size={40} color="brand" />
        </View>
      )}
      <AppText
        role="heading"
        variant={isCompact ? "title" : "heading"}
        style={styles.text}
      >
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      <View style={[styles.actions, isCompact && styles.compactActions]}>
        {children}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  compact: { gap: SPACING.xs, paddingVertical: SPACING.md },
  iconCircle: { padding: SPACING.lg, borderRadius: RADII.pill },
  text: { maxWidth: 420, textAlign: "center" },
  actions: { minWidth: 180, marginTop: SPACING.sm, gap: SPACING.sm },
  compactActions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
  },
});

export default StatusView;
