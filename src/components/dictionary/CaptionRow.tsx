import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/src/theme/metrics";

import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";

type Props = {
  message: string;
  action: { label: string; onPress: () => void } | null;
};

/** A caption with an optional text button at its end. */
const CaptionRow = ({ message, action }: Props): ReactNode => (
  <View style={styles.row}>
    <AppText variant="caption" color="textSecondary" style={styles.message}>
      {message}
    </AppText>
    {action && (
      <Touchable onPress={action.onPress} style={styles.action}>
        <AppText variant="label" color="brand">
          {action.label}
        </AppText>
      </Touchable>
    )}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  message: { flex: 1 },
  action: { justifyContent: "center" },
});

export default CaptionRow;
