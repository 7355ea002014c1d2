import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getUserMessage } from "@/src/domain/errors";
import { formatBillingPeriod } from "@/src/domain/premium/billingPeriod";
import { useCheckout } from "@/src/hooks/premium/useCheckout";
import { SPACING } from "@/src/theme/metrics";

import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";

const CheckoutPanel = (): ReactNode => {
  const { productQuery, ...checkout } = useCheckout();
  const product = productQuery.data;

  return (
    <View style={styles.panel}>
      {checkout.error && (
        <Banner severity="error" message={getUserMessage(checkout.error)} />
      )}
      {checkout.isPaymentPending && (
        <Banner
          severity="info"
          icon="hourglass-empty"
          message="Your payment is waiting for approval. Premium unlocks as soon as the store confirms it."
        />
      )}
      {productQuery.isLoadingError && (
        <Banner
          severity="warning"
          message={getUserMessage(productQuery.error)}
          action={{ label: "Retry", onPress: () => productQuery.refetch() }}
        />
      )}
      {product && (
        <View>
          <AppText color="textSecondary" style={styles.centred}>
            <AppText variant="heading">{product.displayPrice}</AppText>
            {` every ${formatBillingPeriod(product.period)}`}
          </AppText>
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.centred}
          >
            Renews automatically. Cancel any time.
          </AppText>
        </View>
      )}
      <View>
        <Button
          label="Subscribe"
          disabled={!product || checkout.isRestoring}
          isBusy={productQuery.isPending || checkout.isPurchasing}
          onPress={() => product && checkout.startPurchase(product.id)}
        />
        <Button
          label="Restore"
          variant="text"
          disabled={checkout.isPurchasing}
          isBusy={checkout.isRestoring}
          onPress={checkout.startRestore}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
  centred: { textAlign: "center" },
});

export default CheckoutPanel;
