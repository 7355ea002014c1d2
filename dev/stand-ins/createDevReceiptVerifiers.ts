import {
  InvalidReceiptError,
  type ReceiptVerifier,
  type ReceiptVerifiers,
} from "@/server/entitlement/receiptVerifier";

import { decodeDevReceipt } from "./devReceipt";

/** Accepts the dev store's receipts under both store names. */
export const createDevReceiptVerifiers = (): ReceiptVerifiers => {
  const verifier: ReceiptVerifier = {
    async verifyReceipt(receipt) {
      const purchase = decodeDevReceipt(receipt);
      if (!purchase)
        throw new InvalidReceiptError("Receipt is not from the dev store");
      return {
        storeId: purchase.purchaseId,
        expiresAt: new Date(purchase.expiresAt),
      };
    },
  };
  return { apple: verifier, google: verifier };
};
