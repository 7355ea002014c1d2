import pTimeout from "p-timeout";

import type { VerifyRequest } from "@/src/data/apiContract";

import { InvalidReceiptError, type StoreSubscription } from "./receiptVerifier";
import { HttpError } from "../errors";
import type { ServerContext } from "../serverContext";

const STORE_UNAVAILABLE_MESSAGE =
  "We can't reach the store right now. Please try again.";

/**
 * Asks the store for the subscription's state. `expiresAt` is null unless it is active now. Resolves
 * with null for an invalid `receipt`, and rejects with a 503 when the state is unknown.
 */
export const fetchSubscription = async (
  { config, receiptVerifiers, logger }: ServerContext,
  { store, receipt }: VerifyRequest,
): Promise<StoreSubscription | null> => {
  const verifier = receiptVerifiers[store];
  if (!verifier) throw new HttpError(503, STORE_UNAVAILABLE_MESSAGE);
  try {
    const { storeId, expiresAt } = await pTimeout(
      verifier.verifyReceipt(receipt),
      { milliseconds: config.STORE_TIMEOUT_MS },
    );
    const isActive = expiresAt !== null && expiresAt > new Date();
    return { storeId, expiresAt: isActive ? expiresAt : null };
  } catch (cause) {
    if (!(cause instanceof InvalidReceiptError))
      throw new HttpError(503, STORE_UNAVAILABLE_MESSAGE, { cause });
    logger.info({ store, reason: cause.message }, "Receipt refused");
    return null;
  }
};
