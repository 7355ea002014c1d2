import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useScaledWindowSize } from "@/src/hooks/useScaledWindowSize";
import { usePalette } from "@/src/theme/usePalette";

const MIN_TWO_COLUMN_WIDTH = 640;

type Props = { leading: ReactNode; trailing: ReactNode };

/** Two sections of a sheet: side by side in a wide window, and otherwise one above the other. */
const SheetColumns = ({ leading, trailing }: Props): ReactNode => {
  const palette = usePalette();
  const isWide = useScaledWindowSize().width >= MIN_TWO_COLUMN_WIDTH;
  return (
    <View style={isWide && styles.row}>
      <View style={isWide && styles.column}>{leading}</View>
      <View style={[styles.divider, { backgroundColor: palette.divider }]} />
      <View style={isWide && styles.column}>{trailing}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  column: { flex: 1 },
  divider: {
    minWidth: StyleSheet.hairlineWidth,
    minHeight: StyleSheet.hairlineWidth,
  },
});

export default SheetColumns;
