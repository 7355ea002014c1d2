import { Router } from "express";
import pTimeout from "p-timeout";

import {
  type VerifyRequest,
  verifyRequestSchema,
  type VerifyResponse,
} from "@/src/data/apiContract";

import { InvalidReceiptError, type StoreSubscription } from "./receiptVerifier";
import {
  deactivateSubscription,
  deriveSubscriptionId,
  registerInstall,
} from "./subscriptions";
import { HttpError } from "../errors";
import { limitByAddress } from "../http/rateLimits";
import { getInstallId, parseInput, parseJsonBody } from "../http/requestInput";
import type { ServerContext } from "../serverContext";

const STORE_UNAVAILABLE_MESSAGE =
  "We can't reach the store right now. Please try again.";

/** An unknown state is a 503, never `premium: false`, so that the app keeps its last verification. */
const fetchSubscription = async (
  { config, receiptVerifiers, logger }: ServerContext,
  { store, receipt }: VerifyRequest,
): Promise<StoreSubscription> => {
  const verifier = receiptVerifiers[store];
  if (!verifier) throw new HttpError(503, STORE_UNAVAILABLE_MESSAGE);
  try {
    return await pTimeout(verifier.verifyReceipt(receipt), {
      milliseconds: config.STORE_TIMEOUT_MS,
    });
  } catch (cause) {
    if (cause instanceof InvalidReceiptError) {
      logger.info({ store, reason: cause.message }, "Receipt refused");
      throw new HttpError(422, "This purchase couldn't be verified");
    }
    throw new HttpError(503, STORE_UNAVAILABLE_MESSAGE, { cause });
  }
};

const verifyEntitlement = async (
  context: ServerContext,
  installId: string,
  request: VerifyRequest,
): Promise<VerifyResponse> => {
  const { config, database } = context;
  const { storeId, expiresAt } = await fetchSubscription(context, request);
  const subscriptionId = deriveSubscriptionId(request.store, storeId);

  if (!expiresAt || expiresAt <= new Date()) {
    await deactivateSubscription(database, subscriptionId);
    return { premium: false, expiresAt: null };
  }
  const isRegistered = await registerInstall(
    database,
    { subscriptionId, expiresAt, installId },
    config.INSTALLS_PER_SUBSCRIPTION,
  );
  if (!isRegistered) {
    throw new HttpError(
      403,
      "This subscription is in use on too many devices. A device stops counting after 7 days without use.",
    );
  }
  return { premium: true, expiresAt: expiresAt.toISOString() };
};

export const createEntitlementRouter = (context: ServerContext): Router =>
  Router().post(
    "/entitlement/verify",
    limitByAddress(context.rateLimiters.verifications),
    parseJsonBody(),
    async (request, response) => {
      const installId = getInstallId(request);
      const body = parseInput(verifyRequestSchema, request.body);
      response.json(await verifyEntitlement(context, installId, body));
    },
  );
