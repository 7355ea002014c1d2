import {
  fetchProducts,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
} from "expo-iap";

import { parseBillingPeriod } from "@/src/domain/premium/billingPeriod";
import type { StoreProduct } from "@/src/services/billing";

/** A subscription at its regular price. Google Play identifies it by `offerToken`. */
type BasePlan = { product: StoreProduct; offerToken: string | null };

const getApplePlan = ({
  id,
  displayPrice,
  subscriptionPeriodNumberIOS: count,
  subscriptionPeriodUnitIOS: unit,
}: ProductSubscriptionIOS): BasePlan | null => {
  if (!count || !unit || unit === "empty") return null;
  return {
    product: { id, displayPrice, period: { count: Number(count), unit } },
    offerToken: null,
  };
};

/** Promotional offers put further pricing phases before the recurring one; the base plan has one phase. */
const getGooglePlan = ({
  id,
  subscriptionOffers,
}: ProductSubscriptionAndroid): BasePlan | null => {
  const offer = subscriptionOffers.find(
    ({ pricingPhasesAndroid }) =>
      pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const phase = offer?.pricingPhasesAndroid?.pricingPhaseList[0];
  const period = phase && parseBillingPeriod(phase.billingPeriod);
  if (!period || !offer.offerTokenAndroid) return null;
  return {
    product: { id, displayPrice: phase.formattedPrice, period },
    offerToken: offer.offerTokenAndroid,
  };
};

/** Returns null when the store does not sell `productId` to this account. */
export const fetchBasePlan = async (
  productId: string,
): Promise<BasePlan | null> => {
  const products = await fetchProducts({ skus: [productId], type: "subs" });
  const product = products?.[0];
  if (product?.type !== "subs") return null;
  return product.platform === "ios"
    ? getApplePlan(product)
    : getGooglePlan(product);
};
