import sortBy from "lodash/sortBy";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import {
  PREMIUM_FEATURES,
  type PremiumFeature,
} from "@/src/domain/premium/premiumFeatures";
import { RADII, SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import { FEATURE_ICONS } from "./featureIcons";
import AppIcon from "../ui/AppIcon";
import AppText from "../ui/AppText";
import Card from "../ui/Card";

type Props = {
  /** The feature that opened the Paywall. It is listed first and highlighted. */
  requestedFeature?: PremiumFeature;
};

const FeatureList = ({ requestedFeature }: Props): ReactNode => {
  const palette = usePalette();
  const features = sortBy(
    Object.keys(PREMIUM_FEATURES) as PremiumFeature[],
    (feature) => feature !== requestedFeature,
  );
  return (
    <Card role="list" aria-label="Premium features" style={styles.card}>
      {features.map((feature) => {
        const isRequested = feature === requestedFeature;
        return (
          <View
            key={feature}
            role="listitem"
            style={[
              styles.row,
              isRequested && styles.requestedRow,
              isRequested && { backgroundColor: palette.brandMuted },
            ]}
          >
            <AppIcon name={FEATURE_ICONS[feature]} size={22} color="brand" />
            <AppText
              variant={isRequested ? "label" : "body"}
              style={styles.text}
            >
              {PREMIUM_FEATURES[feature]}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.small,
  },
  requestedRow: { paddingVertical: SPACING.md, marginBottom: SPACING.xs },
  text: { flex: 1 },
});

export default FeatureList;
