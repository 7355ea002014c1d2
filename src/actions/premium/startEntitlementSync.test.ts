import { encodeDevReceipt } from "@/dev/stand-ins/devReceipt";
import { PREMIUM_PRODUCT_ID } from "@/src/data/subscriptionProduct";
import { ApiOfflineError } from "@/src/domain/apiErrors";
import { UserFacingError } from "@/src/domain/errors";
import { createTestContext } from "@/test/support/createTestContext";
import {
  createFreeContext,
  createPremiumContext,
  readPremiumStatus,
} from "@/test/support/premiumContext";

import { startEntitlementSync } from "./startEntitlementSync";

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

const moveClock = (deltaMs) => jest.setSystemTime(Date.now() + deltaMs);

const mockOutage = ({ services }) =>
  jest
    .spyOn(services.api, "verifyReceipt")
    .mockRejectedValue(new ApiOfflineError());

const mockRefund = ({ services }) =>
  jest
    .spyOn(services.api, "verifyReceipt")
    .mockResolvedValue({ premium: false, expiresAt: null });

const startWithListeners = async (context) => {
  const purchaseSpy = jest.spyOn(
    context.services.billing,
    "addPurchaseListener",
  );
  const foregroundSpy = jest.spyOn(
    context.services.system,
    "addForegroundListener",
  );
  await startEntitlementSync(context);
  const emitEvent = (spy, event) =>
    Promise.all(spy.mock.calls.map(([listener]) => listener(event)));
  return {
    emitPurchase: (purchase) => emitEvent(purchaseSpy, purchase),
    emitForeground: () => emitEvent(foregroundSpy),
  };
};

beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ["queueMicrotask", "nextTick"] }),
);
afterEach(() => jest.useRealTimers());

test("a free install makes no request", async () => {
  const context = await createFreeContext();
  const verifyReceipt = jest.spyOn(context.services.api, "verifyReceipt");
  await startEntitlementSync(context);
  expect(verifyReceipt).not.toHaveBeenCalled();
});

test("start-up verifies a purchase that was interrupted", async () => {
  const context = await createFreeContext();
  await context.services.billing.purchase(PREMIUM_PRODUCT_ID);
  await startEntitlementSync(context);
  expect(readPremiumStatus(context)).toBe("active");
});

test("start-up renews an offline period that has ended", async () => {
  const context = await createPremiumContext();
  moveClock(8 * DAY_MS);
  await startEntitlementSync(context);
  expect(readPremiumStatus(context)).toBe("active");
});

test("a backend outage keeps premium", async () => {
  const context = await createPremiumContext();
  mockOutage(context);
  moveClock(6 * DAY_MS);
  await startEntitlementSync(context);
  expect(readPremiumStatus(context)).toBe("active");
});

test.each([
  ["fails", () => Promise.reject(new UserFacingError("Can't reach the store"))],
  ["lists nothing", () => Promise.resolve(null)],
])(
  "the stored receipt is verified when the store %s",
  async (_name, getActivePurchase) => {
    const context = await createPremiumContext();
    context.services.billing.getActivePurchase = getActivePurchase;
    moveClock(8 * DAY_MS);
    await startEntitlementSync(context);
    expect(readPremiumStatus(context)).toBe("active");
  },
);

test("returning to the foreground detects a refund", async () => {
  const context = await createPremiumContext();
  const { emitForeground } = await startWithListeners(context);
  mockRefund(context);
  await emitForeground();
  expect(readPremiumStatus(context)).toBe("free");
});

test("an open app detects a refund within an hour", async () => {
  const context = await createPremiumContext();
  await startEntitlementSync(context);
  mockRefund(context);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(readPremiumStatus(context)).toBe("free");
});

test("a pending payment that completes activates premium", async () => {
  const context = await createFreeContext();
  const { emitPurchase } = await startWithListeners(context);
  const { purchase } =
    await context.services.billing.purchase(PREMIUM_PRODUCT_ID);
  await emitPurchase(purchase);
  expect(readPremiumStatus(context)).toBe("active");
});

test("a replayed expired transaction does not end a current subscription", async () => {
  const context = await createPremiumContext();
  const { emitPurchase } = await startWithListeners(context);
  await emitPurchase({
    store: "apple",
    receipt: encodeDevReceipt({
      purchaseId: "old",
      expiresAt: "2020-01-01T00:00:00Z",
    }),
    finishTransaction: async () => {},
  });
  expect(readPremiumStatus(context)).toBe("active");
});

test("turning the clock back between offline starts does not extend premium", async () => {
  const context = await createPremiumContext();
  mockOutage(context);
  moveClock(6 * DAY_MS);
  await startEntitlementSync(context);

  moveClock(-5 * DAY_MS);
  const restartedContext = await createTestContext(context.services);
  await startEntitlementSync(restartedContext);
  expect(readPremiumStatus(restartedContext)).toBe("unverified");
});

test("a verification recovers from a clock that was set too far ahead", async () => {
  const context = await createPremiumContext();
  const outage = mockOutage(context);
  moveClock(365 * DAY_MS);
  const { emitForeground } = await startWithListeners(context);

  moveClock(-365 * DAY_MS);
  outage.mockRestore();
  await emitForeground();
  expect(readPremiumStatus(context)).toBe("active");
});
