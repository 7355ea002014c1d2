import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getKeyLabel, SHORTCUTS } from "@/src/domain/player/shortcuts";
import { RADII, SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import AppText from "../../ui/AppText";
import BottomSheet from "../../ui/BottomSheet";

type Props = { onClose: () => void };

const ShortcutsSheet = ({ onClose }: Props): ReactNode => {
  const palette = usePalette();
  return (
    <BottomSheet title="Keyboard shortcuts" layout="form" onClose={onClose}>
      <View role="list" tabIndex={0} style={styles.grid}>
        {SHORTCUTS.map(({ command, keys, description }) => (
          <View key={command} role="listitem" style={styles.row}>
            <AppText style={styles.description}>{description}</AppText>
            {keys.map((key) => (
              <AppText
                key={key}
                variant="label"
                style={[styles.key, { backgroundColor: palette.surfaceMuted }]}
              >
                {getKeyLabel(key)}
              </AppText>
            ))}
          </View>
        ))}
      </View>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACING.sm,
    columnGap: SPACING.xxl,
  },
  row: {
    flexGrow: 1,
    flexBasis: 260,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
  },
  description: { flex: 1 },
  key: {
    minWidth: 32,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.small,
    textAlign: "center",
  },
});

export default ShortcutsSheet;
