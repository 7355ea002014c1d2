import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import {
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
} from "@/src/theme/metrics";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** The base of every control: button role, minimum touch size, and pressed and disabled feedback. */
const Touchable = ({
  style,
  disabled,
  ...pressableProps
}: Props): ReactNode => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [
      styles.base,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  base: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});

export default Touchable;
