import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import AppText from "./AppText";
import IconButton from "./IconButton";

type Props = { title: string; onClose: () => void };

const SheetHeader = ({ title, onClose }: Props): ReactNode => {
  const palette = usePalette();
  return (
    <>
      {" "}
      <View style={[styles.grip, { backgroundColor: palette.divider }]} />
      <View style={[styles.header, { borderColor: palette.divider }]}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={2}
          style={styles.title}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
        <IconButton
          icon="close"
          label="Close"
          color="textSecondary"
          onPress={onClose}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  grip: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    paddingRight: 10,
    paddingVertical: SPACING.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  title: { flex: 1 },
});

export default SheetHeader;
