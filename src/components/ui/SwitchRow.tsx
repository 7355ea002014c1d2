import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import ListRow from "./ListRow";

type Props = {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  isLocked?: boolean;
};

/** The whole row is the switch, so it is one large target and one screen reader stop. */
const SwitchRow = ({ value, onChange, ...rowProps }: Props): ReactNode => {
  const palette = usePalette();
  const indicator = (
    <View
      style={[
        styles.track,
        value && styles.trackOn,
        { backgroundColor: value ? palette.brand : palette.outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: palette.surface }]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={indicator}
      {...rowProps}
    />
  );
};

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADII.pill },
  trackOn: { alignItems: "flex-end" },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill },
});

export default SwitchRow;
