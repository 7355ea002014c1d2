import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/src/theme/colors";

import AppIcon, { type GlyphName } from "./AppIcon";
import Touchable from "./Touchable";

type Props = {
  icon: GlyphName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  size?: number;
  color?: ColorName;
  disabled?: boolean;
  /** Shows the premium lock. */
  isLocked?: boolean;
};

const IconButton = ({
  icon,
  label,
  onPress,
  size,
  color,
  disabled,
  isLocked,
}: Props): ReactNode => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    onPress={onPress}
    style={styles.button}
  >
    <AppIcon name={icon} size={size} color={color} />
    {isLocked && (
      <View testID="premium-lock" style={styles.lock}>
        <AppIcon name="lock" size={13} color="brand" />
      </View>
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
  lock: { position: "absolute", top: 0, right: 0 },
});

export default IconButton;
