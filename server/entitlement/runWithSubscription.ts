import { fetchSubscription } from "./fetchSubscription";
import type { StoreSubscription } from "./receiptVerifier";
import {
  type ActiveSubscription,
  claimRecheck,
  deactivateSubscription,
  extendSubscription,
  findActiveSubscription,
} from "./subscriptions";
import { HttpError } from "../errors";
import type { ServerContext } from "../serverContext";

const NOT_PREMIUM_MESSAGE = "Translation needs Premium";

/** Throws a 403 when a check is due and the store denies the subscription. An outage changes nothing. */
const recheckSubscription = async (
  context: ServerContext,
  subscription: ActiveSubscription,
): Promise<void> => {
  const { database, logger } = context;
  const storeReceipt = await claimRecheck(database, subscription);
  if (!storeReceipt) return;

  let state: StoreSubscription | null;
  try {
    state = await fetchSubscription(context, storeReceipt);
  } catch (error) {
    logger.warn(
      { err: error, store: storeReceipt.store },
      "Subscription recheck failed",
    );
    return;
  }
  if (!state?.expiresAt) {
    await deactivateSubscription(database, subscription.id);
    throw new HttpError(403, NOT_PREMIUM_MESSAGE);
  }
  await extendSubscription(database, subscription.id, state.expiresAt);
};

/**
 * Resolves with the result of `operation` if `installId` has an active subscription, and otherwise
 * throws a 403. A due recheck runs concurrently, because two timeouts in sequence would exceed the app's.
 */
export const runWithSubscription = async <Result>(
  context: ServerContext,
  installId: string,
  operation: (subscriptionId: string) => Promise<Result>,
): Promise<Result> => {
  const subscription = await findActiveSubscription(
    context.database,
    installId,
  );
  if (!subscription) throw new HttpError(403, NOT_PREMIUM_MESSAGE);
  const [result] = await Promise.all([
    operation(subscription.id),
    recheckSubscription(context, subscription),
  ]);
  return result;
};
