import times from "lodash/times";

import { ageSubscriptions } from "@/test/support/server/ageSubscriptions";
import {
  executeSql,
  startBackend,
  startInstance,
} from "@/test/support/server/backends";
import {
  createPremiumInstall,
  createReceipt,
  FUTURE_TIMESTAMP,
  postReceipt,
  postTranslation,
} from "@/test/support/server/requests";

import { InvalidReceiptError } from "./receiptVerifier";

const ACTIVE = { storeId: "1", expiresAt: new Date(FUTURE_TIMESTAMP) };
const INACTIVE = { storeId: "1", expiresAt: null };

const getTimeInTenMinutes = () => new Date(Date.now() + 600_000);

const startWithSubscription = async (expiresAt = ACTIVE.expiresAt) => {
  const verifyReceipt = jest.fn().mockResolvedValue({ ...ACTIVE, expiresAt });
  const options = {
    receiptVerifiers: { apple: { verifyReceipt }, google: null },
  };
  const backend = await startBackend(options);
  const installId = await createPremiumInstall(backend);
  verifyReceipt.mockClear();
  const fetchStatus = async (server: { url: string } = backend) =>
    (await postTranslation(server, installId)).status;
  return { backend, options, verifyReceipt, fetchStatus };
};

test("does not ask the store within an hour of a verification", async () => {
  const { backend, verifyReceipt, fetchStatus } = await startWithSubscription();
  await ageSubscriptions(backend, "50 minutes");

  await fetchStatus();

  expect(verifyReceipt).not.toHaveBeenCalled();
});

test("refuses a refunded subscription after an hour", async () => {
  const { backend, verifyReceipt, fetchStatus } = await startWithSubscription();
  verifyReceipt.mockResolvedValue(INACTIVE);
  await ageSubscriptions(backend, "1 hour");

  expect([await fetchStatus(), await fetchStatus()]).toEqual([403, 403]);
});

test("deletes the receipt of a refunded subscription", async () => {
  const { backend, verifyReceipt, fetchStatus } = await startWithSubscription();
  verifyReceipt.mockResolvedValue(INACTIVE);
  await ageSubscriptions(backend, "1 hour");

  await fetchStatus();

  expect(
    await executeSql(
      backend.databaseUrl,
      "select store_receipt from subscriptions",
    ),
  ).toEqual([{ store_receipt: null }]);
});

test("refuses a subscription whose receipt the store no longer accepts", async () => {
  const { backend, verifyReceipt, fetchStatus } = await startWithSubscription();
  verifyReceipt.mockRejectedValue(new InvalidReceiptError("Unknown token"));
  await ageSubscriptions(backend, "1 hour");

  expect(await fetchStatus()).toBe(403);
});

test.each([
  ["renewed", ACTIVE, 200],
  ["lapsed", INACTIVE, 403],
])(
  "asks the store at expiry and finds the subscription %s",
  async (_name, state, expectedStatus) => {
    const { backend, verifyReceipt, fetchStatus } = await startWithSubscription(
      getTimeInTenMinutes(),
    );
    verifyReceipt.mockResolvedValue(state);
    await ageSubscriptions(backend, "10 minutes");

    expect(await fetchStatus()).toBe(expectedStatus);
  },
);

test("asks the store once for concurrent requests to two instances", async () => {
  const { backend, options, verifyReceipt, fetchStatus } =
    await startWithSubscription();
  const servers = [backend, await startInstance(backend.databaseUrl, options)];
  await ageSubscriptions(backend, "1 hour");

  await Promise.all(times(8, (index) => fetchStatus(servers[index % 2])));

  expect(verifyReceipt).toHaveBeenCalledTimes(1);
});

test("does not let a slow answer undo a refund that was recorded meanwhile", async () => {
  const { backend, verifyReceipt, fetchStatus } = await startWithSubscription();
  verifyReceipt.mockResolvedValue(INACTIVE).mockImplementationOnce(async () => {
    await postReceipt(backend, createReceipt());
    return ACTIVE;
  });
  await ageSubscriptions(backend, "1 hour");
  await fetchStatus();

  expect(await fetchStatus()).toBe(403);
});

describe("during a store outage that spans the renewal date", () => {
  const startOutage = async () => {
    const setup = await startWithSubscription(getTimeInTenMinutes());
    setup.verifyReceipt.mockRejectedValue(new Error("Store outage"));
    await ageSubscriptions(setup.backend, "1 day");
    return setup;
  };

  test("translation continues", async () => {
    const { fetchStatus } = await startOutage();

    expect([await fetchStatus(), await fetchStatus()]).toEqual([200, 200]);
  });

  test("the store is asked once in 5 minutes", async () => {
    const { backend, verifyReceipt, fetchStatus } = await startOutage();

    await fetchStatus();
    await fetchStatus();
    await ageSubscriptions(backend, "5 minutes");
    await fetchStatus();

    expect(verifyReceipt).toHaveBeenCalledTimes(2);
  });

  test("translation ends 7 days after the last verification", async () => {
    const { backend, fetchStatus } = await startOutage();
    await ageSubscriptions(backend, "145 hours");

    expect(await fetchStatus()).toBe(403);
  });
});
