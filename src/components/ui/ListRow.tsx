import type { ReactNode } from "react";
import { type PressableProps, StyleSheet, View } from "react-native";

import { SPACING } from "@/src/theme/metrics";

import AppIcon, { type GlyphName } from "./AppIcon";
import AppText from "./AppText";
import Touchable from "./Touchable";

type Props = Pick<PressableProps, "role" | "aria-checked" | "disabled"> & {
  title: string;
  detail?: string;
  onPress: () => void;
  icon?: GlyphName;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Shows the premium lock. */
  isLocked?: boolean;
};

/** A pressable row for cards and sheets: a title over a detail line, and a trailing icon. */
const ListRow = ({
  title,
  detail,
  onPress,
  icon,
  trailing,
  isDestructive,
  isLocked,
  ...pressableProps
}: Props): ReactNode => {
  const color = isDestructive ? "danger" : "textPrimary";
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={detail}
      onPress={onPress}
      style={styles.row}
      {...pressableProps}
    >
      <View style={styles.text}>
        <AppText variant="title" color={color} style={styles.line}>
          {title}
        </AppText>
        {detail && detail !== title ? (
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.line}
          >
            {detail}
          </AppText>
        ) : null}
      </View>
      {isLocked && (
        <View testID="premium-lock">
          <AppIcon name="lock" size={18} color="brand" />
        </View>
      )}
      {trailing}
      {icon && <AppIcon name={icon} color={color} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, alignItems: "flex-start", gap: 2 },
  line: { maxWidth: "100%" },
});

export default ListRow;
