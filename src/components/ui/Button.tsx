import type { ReactNode } from "react";
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import type { ColorName } from "@/src/theme/colors";
import { RADII, SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import AppIcon, { type GlyphName } from "./AppIcon";
import AppText from "./AppText";
import Touchable from "./Touchable";

type Variant = "primary" | "secondary" | "destructive" | "text";

const VARIANT_COLORS: Record<
  Variant,
  { fill: ColorName | null; content: ColorName }
> = {
  primary: { fill: "brand", content: "onBrand" },
  secondary: { fill: "surfaceMuted", content: "textPrimary" },
  destructive: { fill: "dangerMuted", content: "danger" },
  text: { fill: null, content: "brand" },
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: GlyphName;
  disabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

const Button = ({
  label,
  onPress,
  variant = "primary",
  icon,
  disabled,
  isBusy,
  style,
}: Props): ReactNode => {
  const palette = usePalette();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.button, fill && { backgroundColor: palette[fill] }, style]}
    >
      <AppText variant="label" color={content} style={styles.label}>
        {label}
      </AppText>
      {isBusy && <ActivityIndicator aria-hidden color={palette[content]} />}
      {icon && !isBusy && <AppIcon name={icon} size={20} color={content} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1, textAlign: "center" },
});

export default Button;
