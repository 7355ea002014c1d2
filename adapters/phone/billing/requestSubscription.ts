import {
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
} from "expo-iap";

import { fetchBasePlan } from "./fetchBasePlan";

/** Shows the store's payment sheet. expo-iap reports the outcome through events, not the return value. */
export const requestSubscription = async (sku: string): Promise<Purchase> => {
  // Google Play rejects the offer token of outdated product details, so they are fetched again.
  const offerToken = (await fetchBasePlan(sku))?.offerToken;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  const listeners: { remove(): void }[] = [];
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      listeners.push(
        // StoreKit answers an existing subscriber with a known transaction, which deduplication would drop.
        purchaseUpdatedListener(resolve, { dedupeTransactionIOS: false }),
        purchaseErrorListener(reject),
      );
      requestPurchase({
        type: "subs",
        request: {
          apple: { sku },
          google: { skus: [sku], subscriptionOffers },
        },
      }).catch(reject);
    });
  } finally {
    for (const listener of listeners) listener.remove();
  }
};
