import { UserFacingError } from "@/src/domain/errors";
import type { PurchaseResult } from "@/src/services/billing";

import type { AppContext } from "../appContext";
import { showToast } from "../toasts";
import { verifyPurchase } from "./verifyEntitlement";

const NO_SUBSCRIPTION_MESSAGE =
  "No active subscription was found for this store account.";

/** Resolves to "purchased" only when the backend has verified the purchase. */
export const purchasePremium = async (
  context: AppContext,
  productId: string,
): Promise<PurchaseResult["status"]> => {
  const result = await context.services.billing.purchase(productId);
  if (result.status !== "purchased") return result.status;

  const isPremium = await verifyPurchase(context, result.purchase).catch(
    (cause: unknown) => {
      if (!(cause instanceof UserFacingError)) throw cause;
      throw new UserFacingError(
        `Your purchase isn't confirmed yet. ${cause.message} Use Restore to try again; you won't pay twice.`,
        { cause },
      );
    },
  );
  if (!isPremium) throw new UserFacingError(NO_SUBSCRIPTION_MESSAGE);
  return result.status;
};

/** Rejects unless the store account has a subscription that the backend verifies. */
export const restorePremium = async (context: AppContext): Promise<void> => {
  const purchase = await context.services.billing.restore();
  const isPremium = purchase && (await verifyPurchase(context, purchase));
  if (!isPremium) throw new UserFacingError(NO_SUBSCRIPTION_MESSAGE);
  showToast(context, "Premium restored");
};

export const openSubscriptionSettings = ({
  services,
}: AppContext): Promise<void> => services.billing.openSubscriptionSettings();
