import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "@/src/theme/colors";
import { SPACING } from "@/src/theme/metrics";

import AppIcon, { type GlyphName } from "../ui/AppIcon";
import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";

type Props = {
  icon: GlyphName;
  label: string;
  hint?: string;
  color?: ColorName;
  disabled?: boolean;
  onPress: () => void;
};

const ToolButton = ({
  icon,
  label,
  hint,
  color,
  disabled,
  onPress,
}: Props): ReactNode => (
  <Touchable
    aria-label={label}
    accessibilityHint={hint}
    disabled={disabled}
    onPress={onPress}
    style={styles.button}
  >
    <AppIcon name={icon} size={22} color={color} />
    <AppText variant="caption" color={color}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: { flexGrow: 1, alignItems: "center", gap: 2, padding: SPACING.xs },
});

export default ToolButton;
