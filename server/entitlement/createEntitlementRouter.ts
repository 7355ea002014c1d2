import { Router } from "express";

import {
  type VerifyRequest,
  verifyRequestSchema,
  type VerifyResponse,
} from "@/src/data/apiContract";

import { fetchSubscription } from "./fetchSubscription";
import {
  deactivateSubscription,
  deleteUnusedSubscriptions,
  deriveSubscriptionId,
  registerInstall,
} from "./subscriptions";
import { HttpError } from "../errors";
import { limitByAddress } from "../http/addressLimits";
import { getInstallId, parseInput, parseJsonBody } from "../http/requestInput";
import type { ServerContext } from "../serverContext";

/** An unknown state is a 503, never `premium: false`, so that the app keeps its last verification. */
const verifyEntitlement = async (
  context: ServerContext,
  installId: string,
  storeReceipt: VerifyRequest,
): Promise<VerifyResponse> => {
  const { config, database } = context;
  const subscription = await fetchSubscription(context, storeReceipt);
  if (!subscription)
    throw new HttpError(422, "This purchase couldn't be verified");
  const { storeId, expiresAt } = subscription;
  const subscriptionId = deriveSubscriptionId(storeReceipt.store, storeId);

  await deleteUnusedSubscriptions(database);
  if (!expiresAt) {
    await deactivateSubscription(database, subscriptionId);
    return { premium: false, expiresAt: null };
  }
  const isRegistered = await registerInstall(
    database,
    { subscriptionId, storeReceipt, expiresAt, installId },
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
