import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { CONTENT_COLUMN, SPACING } from "@/src/theme/metrics";

type Props = { children: ReactNode };

/** A scrolling column of cards that keeps the focused field above the keyboard. */
const ScrollContent = ({ children }: Props): ReactNode => (
  <KeyboardAwareScrollView
    bottomOffset={SPACING.xxl}
    keyboardShouldPersistTaps="handled"
  >
    <View style={styles.column}>{children}</View>
  </KeyboardAwareScrollView>
);

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, gap: SPACING.lg },
});

export default ScrollContent;
