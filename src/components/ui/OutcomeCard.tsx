import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/src/theme/metrics";

import AppIcon, { type GlyphName } from "./AppIcon";
import AppText from "./AppText";
import Card from "./Card";

type Props = {
  icon: GlyphName;
  title: string;
  message: string;
  children?: ReactNode;
};

const OutcomeCard = ({ icon, title, message, children }: Props): ReactNode => (
  <Card isPadded aria-live="polite">
    <View style={styles.header}>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppIcon name={icon} color="brand" />
    </View>
    <AppText color="textSecondary">{message}</AppText>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  title: { flex: 1 },
});

export default OutcomeCard;
