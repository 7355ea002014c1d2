import type { KeyboardEvent, ReactNode } from "react";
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

type Props = Omit<PressableProps, "style" | "onPress"> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a role, the minimum touch size, and pressed and disabled feedback. */
const Touchable = ({
  role = "button",
  onPress,
  style,
  disabled,
  ...pressableProps
}: Props): ReactNode => {
  // react-native-web activates on Space only for the button role.
  const handleKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== " " || role === "button" || disabled) return;
    event.preventDefault();
    onPress();
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      onKeyDown={handleKeyDown}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  base: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});

export default Touchable;
