import {
  androidpublisher,
  type androidpublisher_v3,
  auth,
} from "@googleapis/androidpublisher";
import { z } from "zod";

import { PREMIUM_PRODUCT_ID } from "@/src/data/subscriptionProduct";

import { InvalidReceiptError, type ReceiptVerifier } from "./receiptVerifier";

type GoogleOptions = {
  packageName: string;
  clientEmail: string;
  privateKey: string;
  /** Defaults to Google's API host. */
  rootUrl?: string;
  /** Sends both the token request and the API request. */
  fetchImplementation: typeof fetch;
};

const REQUEST_TIMEOUT_MS = 15_000;

/** A cancelled subscription grants access until its paid period ends. */
const ENTITLED_STATES = [
  "SUBSCRIPTION_STATE_ACTIVE",
  "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
  "SUBSCRIPTION_STATE_CANCELED",
];

/** Matches errors of the Play API only: the token endpoint's `error` field is a string. */
const apiErrorSchema = z.object({
  response: z.object({
    data: z.object({
      error: z.object({
        code: z.number(),
        errors: z.array(z.object({ reason: z.string() })).default([]),
      }),
    }),
  }),
});

const classifyFailure = (
  error: unknown,
): "expiredToken" | "invalidToken" | "unknownState" => {
  const apiError = apiErrorSchema.safeParse(error).data?.response.data.error;
  if (!apiError) return "unknownState";
  // This 404 reports a misconfigured package name and says nothing about the token.
  if (apiError.errors.some(({ reason }) => reason === "applicationNotFound")) {
    return "unknownState";
  }
  if (apiError.code === 410) return "expiredToken";
  return [400, 404].includes(apiError.code) ? "invalidToken" : "unknownState";
};

const getAccessExpiry = ({
  lineItems,
  subscriptionState,
}: androidpublisher_v3.Schema$SubscriptionPurchaseV2): Date | null => {
  const lineItem = lineItems?.find(
    (item) => item.productId === PREMIUM_PRODUCT_ID,
  );
  if (!lineItem) {
    throw new InvalidReceiptError(`Purchase is not for ${PREMIUM_PRODUCT_ID}`);
  }
  const isEntitled = ENTITLED_STATES.includes(subscriptionState ?? "");
  return isEntitled && lineItem.expiryTime
    ? new Date(lineItem.expiryTime)
    : null;
};

/** Verifies Play purchase tokens through the Google Play Developer API. */
export const createGoogleVerifier = ({
  packageName,
  clientEmail,
  privateKey,
  rootUrl,
  fetchImplementation,
}: GoogleOptions): ReceiptVerifier => {
  const { purchases } = androidpublisher({
    version: "v3",
    rootUrl,
    // Without explicit credentials, the library probes a cloud metadata address.
    auth: new auth.JWT({
      email: clientEmail,
      key: privateKey,
      scopes: ["https://www.googleapis.com/auth/androidpublisher"],
      transporterOptions: { fetchImplementation, timeout: REQUEST_TIMEOUT_MS },
    }),
    // Retries with backoff would outlast the app's timeout.
    retry: false,
  });

  return {
    async verifyReceipt(token) {
      try {
        const { data } = await purchases.subscriptionsv2.get({
          packageName,
          token,
        });
        return { storeId: token, expiresAt: getAccessExpiry(data) };
      } catch (error) {
        const failure = classifyFailure(error);
        if (failure === "expiredToken")
          return { storeId: token, expiresAt: null };
        if (failure === "invalidToken") {
          throw new InvalidReceiptError(
            `Purchase token is not valid for ${packageName}`,
          );
        }
        throw error;
      }
    },
  };
};
