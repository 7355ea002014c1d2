import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SUBTITLE_COLORS } from "@/src/theme/colors";
import { RADII } from "@/src/theme/metrics";
import { ThemeProvider, usePalette } from "@/src/theme/usePalette";

import AppIcon from "../ui/AppIcon";
import Touchable from "../ui/Touchable";

type Props = { value: string; onChange: (color: string) => void };

const ColorSwatches = ({ value, onChange }: Props): ReactNode => {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.group}>
      {/* Every swatch is pale, so the check mark is dark in both themes. */}
      <ThemeProvider value="light">
        {Object.entries(SUBTITLE_COLORS).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[
              styles.swatch,
              { backgroundColor: color, borderColor: palette.outline },
            ]}
          >
            {color === value && <AppIcon name="check" />}
          </Touchable>
        ))}
      </ThemeProvider>
    </View>
  );
};

const styles = StyleSheet.create({
  // The gaps shrink, so that the swatches share one row on a 320-point screen.
  group: {
    maxWidth: 304,
    flexDirection: "row",
    justifyContent: "space-between",
  },
  swatch: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});

export default ColorSwatches;
