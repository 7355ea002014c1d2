import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/src/theme/metrics";

import AppText from "./AppText";

type Props = { title: string; children: ReactNode };

const TitledGroup = ({ title, children }: Props): ReactNode => (
  <View style={styles.group}>
    <AppText role="heading" variant="label" color="textSecondary">
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
});

export default TitledGroup;
