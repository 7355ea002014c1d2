import express, { type RequestHandler } from "express";
import { generateKeyPairSync, randomUUID } from "node:crypto";

import { PREMIUM_PRODUCT_ID } from "@/src/data/subscriptionProduct";
import { ageSubscriptions } from "@/test/support/server/ageSubscriptions";
import { startBackend, startMockServer } from "@/test/support/server/backends";
import {
  FUTURE_TIMESTAMP,
  PAST_TIMESTAMP,
  postReceipt,
  postTranslation,
} from "@/test/support/server/requests";

import { createGoogleVerifier } from "./createGoogleVerifier";
import { createLogger } from "../logging";

const PURCHASE_TOKEN = "secret-purchase-token";
const INSTALL_ID = randomUUID();
const PURCHASE_PATH = `/androidpublisher/v3/applications/app.cuewren/purchases/subscriptionsv2/tokens/${PURCHASE_TOKEN}`;
const NOT_PREMIUM = { status: 200, body: { premium: false, expiresAt: null } };

const { privateKey } = generateKeyPairSync("rsa", {
  modulusLength: 2048,
  publicKeyEncoding: { type: "spki", format: "pem" },
  privateKeyEncoding: { type: "pkcs8", format: "pem" },
});

const issueAccessToken: RequestHandler = (_request, response) =>
  response.json({ access_token: "access-token", expires_in: 3600 });

const respondWithPurchase =
  (state: string, lineItem?: object): RequestHandler =>
  (_request, response) =>
    response.json({
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      lineItems: [
        {
          productId: PREMIUM_PRODUCT_ID,
          expiryTime: FUTURE_TIMESTAMP,
          ...lineItem,
        },
      ],
    });

const respondWithError =
  (code: number, reason: string): RequestHandler =>
  (_request, response) =>
    response.status(code).json({
      error: {
        code,
        errors: [{ reason, message: `${reason}: ${PURCHASE_TOKEN}` }],
      },
    });

/** Posts the purchase token to a backend that sends every Google request to a local mock. */
const verifyToken = async (
  handlePurchaseRequest: RequestHandler,
  handleTokenRequest = issueAccessToken,
) => {
  const mockUrl = await startMockServer(
    express()
      .post("/token", handleTokenRequest)
      .get(PURCHASE_PATH, handlePurchaseRequest),
  );
  const google = createGoogleVerifier({
    packageName: "app.cuewren",
    clientEmail: "verifier@example.test",
    privateKey,
    rootUrl: mockUrl,
    fetchImplementation: (url, init) =>
      fetch(mockUrl + new URL(String(url)).pathname, init),
  });
  const logLines: string[] = [];
  const backend = await startBackend({
    receiptVerifiers: { apple: null, google },
    logger: createLogger("info", { write: (line) => logLines.push(line) }),
  });
  const response = await postReceipt(backend, PURCHASE_TOKEN, {
    installId: INSTALL_ID,
    store: "google",
  });
  return { ...response, logLines, backend };
};

test.each(["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])(
  "grants a subscription in state %s until it expires",
  async (state) => {
    const { body } = await verifyToken(respondWithPurchase(state));

    expect(body).toEqual({ premium: true, expiresAt: FUTURE_TIMESTAMP });
  },
);

test("authenticates with the service account's access token", async () => {
  const handler = jest.fn(respondWithPurchase("ACTIVE"));

  await verifyToken(handler);

  expect(handler.mock.calls[0][0].get("Authorization")).toBe(
    "Bearer access-token",
  );
});

// Google reports a revoked subscription as EXPIRED.
test.each(["EXPIRED", "ON_HOLD", "PAUSED", "PENDING", "UNSPECIFIED"])(
  "denies a subscription in state %s",
  async (state) => {
    expect(await verifyToken(respondWithPurchase(state))).toMatchObject(
      NOT_PREMIUM,
    );
  },
);

test("denies a cancelled subscription after its expiry", async () => {
  const handler = respondWithPurchase("CANCELED", {
    expiryTime: PAST_TIMESTAMP,
  });

  expect(await verifyToken(handler)).toMatchObject(NOT_PREMIUM);
});

test("denies a token that Google no longer keeps", async () => {
  const handler = respondWithError(410, "subscriptionNoLongerAvailable");

  expect(await verifyToken(handler)).toMatchObject(NOT_PREMIUM);
});

test.each([
  ["that is forged", respondWithError(400, "invalid")],
  ["that is unknown", respondWithError(404, "purchaseTokenNotFound")],
  [
    "for another app",
    respondWithError(400, "purchaseTokenDoesNotMatchPackageName"),
  ],
  [
    "for another product",
    respondWithPurchase("ACTIVE", { productId: "other" }),
  ],
])("refuses a token %s", async (_name, handler) => {
  expect((await verifyToken(handler)).status).toBe(422);
});

test.each([
  [401, "permissionDenied"],
  [403, "quotaExceeded"],
  [404, "applicationNotFound"],
  [503, "backendError"],
])("responds 503 when Google responds %i %s", async (code, reason) => {
  expect((await verifyToken(respondWithError(code, reason))).status).toBe(503);
});

test("responds 503 when Google rejects the service account", async () => {
  const result = await verifyToken(
    respondWithPurchase("ACTIVE"),
    (_request, response) =>
      response.status(400).json({ error: "invalid_grant" }),
  );

  expect(result.status).toBe(503);
});

test("responds 503 when Google drops the connection", async () => {
  const result = await verifyToken((request) => request.socket.destroy());

  expect(result.status).toBe(503);
});

test("logs a failure without the purchase token", async () => {
  const { logLines } = await verifyToken(respondWithError(503, "backendError"));

  expect(logLines.join()).toContain("Request failed");
  expect(logLines.join()).not.toContain(PURCHASE_TOKEN);
});

test("ends translation when a recheck finds the purchase revoked", async () => {
  const handler = jest
    .fn(respondWithPurchase("EXPIRED"))
    .mockImplementationOnce(respondWithPurchase("ACTIVE"));
  const { backend } = await verifyToken(handler);
  expect((await postTranslation(backend, INSTALL_ID)).status).toBe(200);

  await ageSubscriptions(backend, "1 hour");

  expect((await postTranslation(backend, INSTALL_ID)).status).toBe(403);
});
