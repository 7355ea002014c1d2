import countBy from "lodash/countBy";
import times from "lodash/times";
import { randomUUID } from "node:crypto";

import { ageSubscriptions } from "@/test/support/server/ageSubscriptions";
import { executeSql, startBackend } from "@/test/support/server/backends";
import {
  createPremiumInstall,
  createReceipt,
  FUTURE_TIMESTAMP,
  PAST_TIMESTAMP,
  postJson,
  postReceipt,
  postTranslation,
} from "@/test/support/server/requests";

const ONE_INSTALL = { settings: { INSTALLS_PER_SUBSCRIPTION: "1" } };

test("grants a reinstall that presents the same receipt", async () => {
  const backend = await startBackend();
  await createPremiumInstall(backend);

  const { body } = await postReceipt(backend, createReceipt());

  expect(body).toEqual({ premium: true, expiresAt: FUTURE_TIMESTAMP });
});

test("enforces the install limit for concurrent verifications", async () => {
  const backend = await startBackend({
    settings: { INSTALLS_PER_SUBSCRIPTION: "3" },
  });

  const responses = await Promise.all(
    times(12, () => postReceipt(backend, createReceipt())),
  );

  expect(countBy(responses, "status")).toEqual({ 200: 3, 403: 9 });
});

test("re-verifies a registered install at the install limit", async () => {
  const backend = await startBackend(ONE_INSTALL);
  const installId = await createPremiumInstall(backend);

  expect(
    (await postReceipt(backend, createReceipt(), { installId })).status,
  ).toBe(200);
});

test("stops counting an install 7 days after its last verification", async () => {
  const backend = await startBackend(ONE_INSTALL);
  await createPremiumInstall(backend);
  await ageSubscriptions(backend, "168 hours");

  expect((await postReceipt(backend, createReceipt())).status).toBe(200);
});

test("ends an entitlement 7 days after its last verification", async () => {
  const backend = await startBackend();
  const installId = await createPremiumInstall(backend);
  await ageSubscriptions(backend, "168 hours");

  expect((await postTranslation(backend, installId)).status).toBe(403);
});

test.each([
  ["keeps", "6 days", 2],
  ["deletes", "8 days", 1],
])(
  "%s a subscription that has been unused for %s",
  async (_outcome, interval, expectedCount) => {
    const backend = await startBackend();
    await createPremiumInstall(backend);
    await ageSubscriptions(backend, interval);

    await createPremiumInstall(backend, createReceipt({ purchaseId: "other" }));

    expect(
      await executeSql(backend.databaseUrl, "select id from subscriptions"),
    ).toHaveLength(expectedCount);
  },
);

test("ends every install's entitlement when the store reports the subscription inactive", async () => {
  const backend = await startBackend();
  const installId = await createPremiumInstall(backend);

  await postReceipt(backend, createReceipt({ expiresAt: PAST_TIMESTAMP }));

  expect((await postTranslation(backend, installId)).status).toBe(403);
});

test("keeps an entitlement when the install also sends an older, expired purchase", async () => {
  const backend = await startBackend();
  const installId = await createPremiumInstall(backend);

  await postReceipt(
    backend,
    createReceipt({ purchaseId: "older", expiresAt: PAST_TIMESTAMP }),
    { installId },
  );

  expect((await postTranslation(backend, installId)).status).toBe(200);
});

test("keeps an entitlement during a store outage", async () => {
  const verifyReceipt = jest
    .fn()
    .mockResolvedValueOnce({
      storeId: "1",
      expiresAt: new Date(FUTURE_TIMESTAMP),
    })
    .mockRejectedValue(new Error("Store outage"));
  const backend = await startBackend({
    receiptVerifiers: { apple: { verifyReceipt }, google: null },
  });
  const installId = await createPremiumInstall(backend);

  expect(
    (await postReceipt(backend, createReceipt(), { installId })).status,
  ).toBe(503);
  expect((await postTranslation(backend, installId)).status).toBe(200);
});

test("responds 503 when the store exceeds the timeout", async () => {
  const backend = await startBackend({
    settings: { STORE_TIMEOUT_MS: "20" },
    receiptVerifiers: {
      apple: { verifyReceipt: () => new Promise(() => {}) },
      google: null,
    },
  });

  expect((await postReceipt(backend, createReceipt())).status).toBe(503);
});

test.each([
  ["an unknown store", randomUUID(), { store: "dev", receipt: "receipt" }],
  ["an empty receipt", randomUUID(), { store: "apple", receipt: "" }],
  ["a malformed install id", "install", { store: "apple", receipt: "receipt" }],
])("responds 400 to %s", async (_name, installId, body) => {
  const backend = await startBackend();

  expect(
    await postJson(`${backend.url}/entitlement/verify`, installId, body),
  ).toMatchObject({
    status: 400,
    body: { message: expect.any(String) },
  });
});
