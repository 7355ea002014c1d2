import type { StoreName } from "@/src/data/apiContract";

import { LoggableError } from "../errors";

export type StoreSubscription = {
  /** The store's identifier of the subscription. It is constant across renewals. */
  storeId: string;
  /** The end of access, or null when the store grants none (revoked, on hold, paused). */
  expiresAt: Date | null;
};

export type ReceiptVerifier = {
  /**
   * Resolves with the subscription's current state. Rejects with InvalidReceiptError when `receipt`
   * is forged or is for another app or product. Any other rejection means that the state is unknown.
   */
  verifyReceipt(receipt: string): Promise<StoreSubscription>;
};

/** The verifier of a store that is not configured is null. */
export type ReceiptVerifiers = Record<StoreName, ReceiptVerifier | null>;

export class InvalidReceiptError extends LoggableError {
  override name = "InvalidReceiptError";
}
