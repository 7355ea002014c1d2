import { finishTransaction, type Purchase } from "expo-iap";
import { Platform } from "react-native";

import type { StoreName } from "@/src/data/apiContract";
import { PREMIUM_PRODUCT_ID } from "@/src/data/subscriptionProduct";
import type { StorePurchase } from "@/src/services/billing";

/** `purchaseToken` is the signed transaction on iOS and the Play purchase token on Android. */
type PaidPurchase = Purchase & { purchaseToken: string };

export const getStoreName = (): StoreName =>
  Platform.OS === "ios" ? "apple" : "google";

export const isPaidPremium = (purchase: Purchase): purchase is PaidPurchase =>
  purchase.productId === PREMIUM_PRODUCT_ID &&
  purchase.purchaseState === "purchased" &&
  Boolean(purchase.purchaseToken);

const isAcknowledged = (purchase: Purchase): boolean =>
  "isAcknowledgedAndroid" in purchase &&
  purchase.isAcknowledgedAndroid === true;

export const convertPurchase = (purchase: PaidPurchase): StorePurchase => ({
  store: getStoreName(),
  receipt: purchase.purchaseToken,
  async finishTransaction() {
    if (isAcknowledged(purchase)) return;
    await finishTransaction({ purchase, isConsumable: false });
  },
});
