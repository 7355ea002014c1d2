import { PREMIUM_PRODUCT_ID } from "@/src/data/subscriptionProduct";
import { UserFacingError } from "@/src/domain/errors";
import type {
  Billing,
  StoreProduct,
  StorePurchase,
} from "@/src/services/billing";
import type { Services } from "@/src/services/services";

import { encodeDevReceipt } from "./devReceipt";

const RECEIPT_KEY = "dev-store-receipt";
const SUBSCRIPTION_DURATION_MS = 30 * 24 * 60 * 60 * 1000;

const PRODUCT: StoreProduct = {
  id: PREMIUM_PRODUCT_ID,
  displayPrice: "$4.99",
  period: { count: 1, unit: "month" },
};

const createPurchase = (receipt: string): StorePurchase => ({
  store: "apple",
  receipt,
  finishTransaction: async () => {},
});

/** A store with one product whose purchase always succeeds. The receipt survives a restart. */
export const createFakeBilling = ({
  keyValueStore,
  system,
}: Pick<Services, "keyValueStore" | "system">): Billing => {
  const getActivePurchase = async (): Promise<StorePurchase | null> => {
    const receipt = (await keyValueStore.getMany([RECEIPT_KEY]))[RECEIPT_KEY];
    return receipt ? createPurchase(receipt) : null;
  };

  return {
    store: "apple",
    getProducts: async () => [PRODUCT],
    async purchase() {
      const receipt = encodeDevReceipt({
        purchaseId: system.createId(),
        expiresAt: new Date(
          Date.now() + SUBSCRIPTION_DURATION_MS,
        ).toISOString(),
      });
      await keyValueStore.setMany({ [RECEIPT_KEY]: receipt });
      return { status: "purchased", purchase: createPurchase(receipt) };
    },
    getActivePurchase,
    restore: getActivePurchase,
    addPurchaseListener: () => () => {},
    async openSubscriptionSettings() {
      throw new UserFacingError("The dev store has no subscription settings");
    },
  };
};
