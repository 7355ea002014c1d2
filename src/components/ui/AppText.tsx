import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import type { ColorName } from "@/src/theme/colors";
import {
  MAX_SCALED_FONT_SIZE,
  type TextVariant,
  TYPOGRAPHY,
} from "@/src/theme/typography";
import { usePalette } from "@/src/theme/usePalette";

type Props = TextProps & { variant?: TextVariant; color?: ColorName };

const AppText = ({
  variant = "body",
  color = "textPrimary",
  style,
  ...textProps
}: Props): ReactNode => {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={
        MAX_SCALED_FONT_SIZE / TYPOGRAPHY[variant].fontSize
      }
      style={[TYPOGRAPHY[variant], { color: palette[color] }, style]}
      {...textProps}
    />
  );
};

export default AppText;
