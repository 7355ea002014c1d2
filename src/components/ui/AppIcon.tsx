import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactNode } from "react";

import type { ColorName } from "@/src/theme/colors";
import { usePalette } from "@/src/theme/usePalette";

export type GlyphName = keyof typeof MaterialIcons.glyphMap;

type Props = { name: GlyphName; size?: number; color?: ColorName };

/** A decorative icon. The control that contains it supplies the accessible name. */
const AppIcon = ({
  name,
  size = 24,
  color = "textPrimary",
}: Props): ReactNode => {
  const palette = usePalette();
  return (
    <MaterialIcons aria-hidden name={name} size={size} color={palette[color]} />
  );
};

export default AppIcon;
