import { UserFacingError } from "@/src/domain/errors";
import type { Billing } from "@/src/services/billing";

const rejectStoreRequest = async (): Promise<never> => {
  throw new UserFacingError("Subscriptions are sold in the phone app");
};

/** A browser has no app store. */
export const createBrowserBilling = (): Billing => ({
  store: null,
  getProducts: async () => [],
  purchase: rejectStoreRequest,
  getActivePurchase: async () => null,
  restore: rejectStoreRequest,
  addPurchaseListener: () => () => {},
  openSubscriptionSettings: rejectStoreRequest,
});
