import {
  AppStoreServerAPIClient,
  Environment,
  Status,
} from "@apple/app-store-server-library";
import express, { type RequestHandler } from "express";

import { PREMIUM_PRODUCT_ID } from "@/src/data/subscriptionProduct";
import { ageSubscriptions } from "@/test/support/server/ageSubscriptions";
import { startBackend, startMockServer } from "@/test/support/server/backends";
import {
  createAppleTestAuthority,
  encodeJwsPart,
  generateEcKeyPair,
} from "@/test/support/server/createAppleTestAuthority";
import {
  createPremiumInstall,
  FUTURE_TIMESTAMP,
  PAST_TIMESTAMP,
  postReceipt,
  postTranslation,
} from "@/test/support/server/requests";

import {
  createAppleVerifier,
  type SignedEnvironment,
} from "./createAppleVerifier";

const BUNDLE_ID = "app.cuewren";
const FUTURE_MS = Date.parse(FUTURE_TIMESTAMP);
const PAST_MS = Date.parse(PAST_TIMESTAMP);
const TRANSACTION = {
  originalTransactionId: "1000",
  bundleId: BUNDLE_ID,
  productId: PREMIUM_PRODUCT_ID,
  environment: "Production",
  signedDate: PAST_MS,
  expiresDate: FUTURE_MS,
};
const PREMIUM = {
  status: 200,
  body: { premium: true, expiresAt: FUTURE_TIMESTAMP },
};
const NOT_PREMIUM = { status: 200, body: { premium: false, expiresAt: null } };

const authority = createAppleTestAuthority();

const signTransaction = (overrides?: object) =>
  authority.signPayload({ ...TRANSACTION, ...overrides });

const respondWithStatus =
  (status: Status, transaction?: object, renewal?: object): RequestHandler =>
  (_request, response) => {
    const item = {
      originalTransactionId: TRANSACTION.originalTransactionId,
      status,
      signedTransactionInfo: signTransaction(transaction),
      signedRenewalInfo: authority.signPayload({
        environment: "Production",
        ...renewal,
      }),
    };
    response.json({ data: [{ lastTransactions: [item] }] });
  };

/** Starts a backend whose App Store Server API is `handleStatusRequest`. */
const startAppleBackend = async (
  handleStatusRequest = respondWithStatus(Status.ACTIVE),
  environments: SignedEnvironment[] = [Environment.PRODUCTION],
) => {
  const mockUrl = await startMockServer(
    express().get("/inApps/v1/subscriptions/1000", handleStatusRequest),
  );
  class LocalApiClient extends AppStoreServerAPIClient {
    protected override makeFetchRequest(path: string) {
      // The client reads only `ok`, `status` and `json()`, which both Response types have.
      return fetch(mockUrl + path) as never;
    }
  }
  const apple = createAppleVerifier({
    bundleId: BUNDLE_ID,
    appAppleId: 1,
    rootCertificates: [authority.rootCertificate],
    environments,
    createApiClient: (environment) =>
      new LocalApiClient(
        generateEcKeyPair().privateKey,
        "key-id",
        "issuer-id",
        BUNDLE_ID,
        environment,
      ),
  });
  return startBackend({ receiptVerifiers: { apple, google: null } });
};

const verifyReceipt = async (
  receipt: string,
  ...backendArguments: Parameters<typeof startAppleBackend>
) => postReceipt(await startAppleBackend(...backendArguments), receipt);

test("grants an active subscription", async () => {
  expect(await verifyReceipt(signTransaction())).toMatchObject(PREMIUM);
});

test("grants an expired transaction whose subscription has renewed", async () => {
  expect(
    await verifyReceipt(signTransaction({ expiresDate: PAST_MS })),
  ).toMatchObject(PREMIUM);
});

test("grants a billing grace period until it ends", async () => {
  const handler = respondWithStatus(
    Status.BILLING_GRACE_PERIOD,
    { expiresDate: PAST_MS },
    { gracePeriodExpiresDate: FUTURE_MS },
  );

  expect(await verifyReceipt(signTransaction(), handler)).toMatchObject(
    PREMIUM,
  );
});

test("grants a sandbox transaction when the sandbox is enabled", async () => {
  const sandbox = { environment: "Sandbox" };

  const response = await verifyReceipt(
    signTransaction(sandbox),
    respondWithStatus(Status.ACTIVE, sandbox),
    [Environment.PRODUCTION, Environment.SANDBOX],
  );

  expect(response).toMatchObject(PREMIUM);
});

test.each([
  ["expired", Status.EXPIRED, { expiresDate: PAST_MS }],
  ["active with a past expiry", Status.ACTIVE, { expiresDate: PAST_MS }],
  ["in billing retry", Status.BILLING_RETRY, {}],
  ["revoked", Status.REVOKED, {}],
  ["active with a revocation date", Status.ACTIVE, { revocationDate: PAST_MS }],
  ["changed to another product", Status.ACTIVE, { productId: "other" }],
])(
  "denies a subscription that Apple reports as %s",
  async (_name, status, transaction) => {
    const response = await verifyReceipt(
      signTransaction(),
      respondWithStatus(status, transaction),
    );

    expect(response).toMatchObject(NOT_PREMIUM);
  },
);

const [validHeader, , otherSignature] = signTransaction({
  expiresDate: PAST_MS,
}).split(".");

test.each([
  [
    "from another certificate authority",
    createAppleTestAuthority().signPayload(TRANSACTION),
  ],
  [
    "with a modified payload",
    `${validHeader}.${encodeJwsPart(TRANSACTION)}.${otherSignature}`,
  ],
  [
    "without a signature",
    `${encodeJwsPart({ alg: "none" })}.${encodeJwsPart(TRANSACTION)}.`,
  ],
  ["that is not a JWS", "receipt"],
  ["for another app", signTransaction({ bundleId: "com.example.other" })],
  ["for another product", signTransaction({ productId: "other" })],
  ["from the Xcode environment", signTransaction({ environment: "Xcode" })],
  ["from the sandbox by default", signTransaction({ environment: "Sandbox" })],
])("refuses a receipt %s", async (_name, receipt) => {
  expect((await verifyReceipt(receipt)).status).toBe(422);
});

test.each([401, 404, 429, 500])(
  "responds 503 when Apple responds %i",
  async (status) => {
    const result = await verifyReceipt(
      signTransaction(),
      (_request, response) => response.sendStatus(status),
    );

    expect(result.status).toBe(503);
  },
);

test("responds 503 when Apple drops the connection", async () => {
  const result = await verifyReceipt(signTransaction(), (request) =>
    request.socket.destroy(),
  );

  expect(result.status).toBe(503);
});

test("ends translation when a recheck finds the purchase revoked", async () => {
  const backend = await startAppleBackend(
    jest
      .fn(respondWithStatus(Status.REVOKED))
      .mockImplementationOnce(respondWithStatus(Status.ACTIVE)),
  );
  const installId = await createPremiumInstall(backend, signTransaction());

  await ageSubscriptions(backend, "1 hour");

  expect((await postTranslation(backend, installId)).status).toBe(403);
});
