/** What the dev store sells. Only the dev backend accepts its receipts, under either store name. */
export type DevPurchase = {
  /** Identifies the subscription; installs that send the same id share its limits. */
  purchaseId: string;
  /** An ISO 8601 timestamp in UTC. */
  expiresAt: string;
};

const RECEIPT_PATTERN = /^dev-receipt\/([\w-]+)\/([\d:.T-]+Z)$/;

export const encodeDevReceipt = ({
  purchaseId,
  expiresAt,
}: DevPurchase): string => `dev-receipt/${purchaseId}/${expiresAt}`;

/** Returns null when the dev store did not issue `receipt`. */
export const decodeDevReceipt = (receipt: string): DevPurchase | null => {
  const match = RECEIPT_PATTERN.exec(receipt);
  return match && { purchaseId: match[1], expiresAt: match[2] };
};
