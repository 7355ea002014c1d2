import type { StoreName, VerifyRequest } from "@/src/data/apiContract";
import type { BillingPeriod } from "@/src/domain/premium/billingPeriod";

export type StoreProduct = {
  id: string;
  /** The recurring price, formatted by the store in the account's currency. */
  displayPrice: string;
  period: BillingPeriod;
};

/** A paid subscription. */
export type StorePurchase = VerifyRequest & {
  /** Confirms delivery to the store. Google Play refunds a purchase that is unconfirmed after 3 days. */
  finishTransaction(): Promise<void>;
};

/** "pending" awaits a parent's approval or a slow payment; the purchase listener reports its completion. */
export type PurchaseResult =
  | { status: "purchased"; purchase: StorePurchase }
  | { status: "pending" | "cancelled" };

/** The app store's subscription billing. */
export type Billing = {
  /** Null on a platform that cannot sell subscriptions. */
  store: StoreName | null;
  getProducts(): Promise<StoreProduct[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Returns the subscription that the device knows of. It never prompts. */
  getActivePurchase(): Promise<StorePurchase | null>;
  /** Synchronizes with the store account first, which can prompt for a sign-in. */
  restore(): Promise<StorePurchase | null>;
  /** Reports renewals and purchases that complete outside `purchase`. Returns a function that removes `listener`. */
  addPurchaseListener(listener: (purchase: StorePurchase) => void): () => void;
  /** Opens the store's page for changing or cancelling the subscription. */
  openSubscriptionSettings(): Promise<void>;
};
