import type { ReactNode } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import type { PremiumFeature } from "@/src/domain/premium/premiumFeatures";
import { usePremiumStatus } from "@/src/hooks/premium/usePremiumStatus";
import { useAppContext } from "@/src/hooks/useAppContext";
import { CONTENT_COLUMN, SPACING } from "@/src/theme/metrics";
import { usePalette } from "@/src/theme/usePalette";

import CheckoutPanel from "./CheckoutPanel";
import FeatureList from "./FeatureList";
import PaywallHeader from "./PaywallHeader";
import ReverificationBanner from "./ReverificationBanner";
import SubscriptionTerms from "./SubscriptionTerms";
import Banner from "../ui/Banner";
import Card from "../ui/Card";
import ScrollContent from "../ui/ScrollContent";

type Props = { requestedFeature?: PremiumFeature };

/** The features scroll, while the price stays in view below them or, in landscape, beside them. */
const PremiumOffer = ({ requestedFeature }: Props): ReactNode => {
  const palette = usePalette();
  const { store } = useAppContext().services.billing;
  const status = usePremiumStatus();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  return (
    <View style={[styles.container, isLandscape && styles.landscapeContainer]}>
      <View style={styles.features}>
        <ScrollContent>
          {status === "unverified" && <ReverificationBanner />}
          <PaywallHeader />
          <FeatureList requestedFeature={requestedFeature} />
          {store && <SubscriptionTerms store={store} />}
        </ScrollContent>
      </View>
      <Card
        style={
          isLandscape
            ? styles.sideCheckout
            : [styles.bottomCheckout, { borderColor: palette.divider }]
        }
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.checkoutContent}
        >
          {store ? (
            <CheckoutPanel />
          ) : (
            <Banner
              severity="info"
              icon="smartphone"
              message="Subscriptions are sold in the phone app. Get Cuewren for iPhone or Android to use Premium there."
            />
          )}
        </ScrollView>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  landscapeContainer: {
    flexDirection: "row",
    width: "100%",
    maxWidth: 960,
    alignSelf: "center",
  },
  features: { flex: 1 },
  bottomCheckout: {
    maxHeight: "60%",
    borderRadius: 0,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  sideCheckout: {
    width: "38%",
    maxHeight: "88%",
    alignSelf: "flex-start",
    marginTop: SPACING.lg,
    marginRight: SPACING.lg,
  },
  checkoutContent: { ...CONTENT_COLUMN, paddingVertical: SPACING.md },
});

export default PremiumOffer;
