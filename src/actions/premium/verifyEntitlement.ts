import type { VerifyRequest } from "@/src/data/apiContract";
import { UserFacingError } from "@/src/domain/errors";
import type { StorePurchase } from "@/src/services/billing";
import { SINGLETON_ID } from "@/src/storage/tables";

import type { AppContext } from "../appContext";

/** Discards an expected failure of work that the next refresh repeats, and logs any other. */
export const logUnexpectedError = (error: unknown): void => {
  if (!(error instanceof UserFacingError)) console.error(error);
};

/** Only a successful response changes the stored entitlement. Resolves to its `premium`. */
const verifyStoreReceipt = async (
  { services, database }: AppContext,
  storeReceipt: VerifyRequest,
): Promise<boolean> => {
  const response = await services.api.verifyReceipt(storeReceipt);
  await database.runTransaction((transaction) =>
    transaction.putRecord("entitlement", SINGLETON_ID, {
      ...response,
      verifiedAt: new Date().toISOString(),
      storeReceipt,
    }),
  );
  return response.premium;
};

/** Verifies `purchase` with the backend and then finishes it. Resolves to whether it grants premium. */
export const verifyPurchase = async (
  context: AppContext,
  { store, receipt, finishTransaction }: StorePurchase,
): Promise<boolean> => {
  const isPremium = await verifyStoreReceipt(context, { store, receipt });
  await finishTransaction().catch(console.warn);
  return isPremium;
};

/**
 * Verifies the current subscription, if any. An offline store can fail or list nothing, so the
 * backend then decides on the stored receipt. Resolves to whether premium was granted.
 */
export const refreshEntitlement = async (
  context: AppContext,
): Promise<boolean> => {
  const purchase = await context.services.billing
    .getActivePurchase()
    .catch(logUnexpectedError);
  if (purchase) return verifyPurchase(context, purchase);

  const entitlement = context.database.getRecord("entitlement", SINGLETON_ID);
  if (!entitlement?.premium || !entitlement.storeReceipt) return false;
  return verifyStoreReceipt(context, entitlement.storeReceipt);
};
