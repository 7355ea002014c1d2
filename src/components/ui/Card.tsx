import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { CARD_SHADOW, RADII, SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

type Props = ViewProps & {
  /** Rows carry their own padding; other content sets this. */
  isPadded?: boolean;
};

const Card = ({ isPadded, style, ...viewProps }: Props): ReactNode => {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: palette.surface },
        style,
      ]}
      {...viewProps}
    />
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, boxShadow: CARD_SHADOW },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});

export default Card;
