import Constants from "expo-constants";
import {
  deepLinkToSubscriptions,
  ErrorCode,
  getAvailablePurchases,
  initConnection,
  purchaseUpdatedListener,
  restorePurchases,
} from "expo-iap";

import { PREMIUM_PRODUCT_ID } from "@/src/data/subscriptionProduct";
import type {
  Billing,
  PurchaseResult,
  StorePurchase,
} from "@/src/services/billing";

import { fetchBasePlan } from "./fetchBasePlan";
import { requestSubscription } from "./requestSubscription";
import { convertStoreError, getStoreErrorCode } from "./storeErrors";
import { convertPurchase, getStoreName, isPaidPremium } from "./storePurchase";

const findActivePurchase = async (): Promise<StorePurchase | null> => {
  const purchase = (await getAvailablePurchases()).find(isPaidPremium);
  return purchase ? convertPurchase(purchase) : null;
};

const purchaseProduct = async (productId: string): Promise<PurchaseResult> => {
  try {
    const purchase = await requestSubscription(productId);
    // Google Play reports a pending payment as a purchase, and StoreKit as an error.
    return isPaidPremium(purchase)
      ? { status: "purchased", purchase: convertPurchase(purchase) }
      : { status: "pending" };
  } catch (error) {
    const code = getStoreErrorCode(error);
    if (code === ErrorCode.UserCancelled) return { status: "cancelled" };
    if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) {
      return { status: "pending" };
    }
    throw error;
  }
};

/** initConnection returns at once when connected, and reconnects after Google Play has disconnected. */
const callStore = async <Result>(
  operation: () => Promise<Result>,
): Promise<Result> => {
  try {
    await initConnection();
    return await operation();
  } catch (error) {
    throw convertStoreError(error);
  }
};

export const createPhoneBilling = (): Billing => {
  let isPurchasing = false;

  return {
    store: getStoreName(),

    getProducts: () =>
      callStore(async () => {
        const plan = await fetchBasePlan(PREMIUM_PRODUCT_ID);
        return plan ? [plan.product] : [];
      }),

    async purchase(productId) {
      isPurchasing = true;
      try {
        return await callStore(() => purchaseProduct(productId));
      } finally {
        isPurchasing = false;
      }
    },

    getActivePurchase: () => callStore(findActivePurchase),

    restore: () =>
      callStore(async () => {
        await restorePurchases();
        return findActivePurchase();
      }),

    addPurchaseListener(listener) {
      const subscription = purchaseUpdatedListener((purchase) => {
        // The event of a purchase in progress is the result of `purchase`.
        if (!isPurchasing && isPaidPremium(purchase)) {
          listener(convertPurchase(purchase));
        }
      });
      return () => subscription.remove();
    },

    openSubscriptionSettings: () =>
      callStore(() =>
        deepLinkToSubscriptions({
          skuAndroid: PREMIUM_PRODUCT_ID,
          packageNameAndroid: Constants.expoConfig?.android?.package,
        }),
      ),
  };
};
