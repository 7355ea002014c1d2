import { encodeDevReceipt } from "@/dev/stand-ins/devReceipt";
import { PREMIUM_PRODUCT_ID } from "@/src/data/subscriptionProduct";
import { ApiOfflineError, ApiRefusalError } from "@/src/domain/apiErrors";
import {
  createFreeContext,
  createPremiumContext,
  readPremiumStatus,
} from "@/test/support/premiumContext";

import { purchasePremium, restorePremium } from "./purchasePremium";

const mockPurchase = ({ services }) => {
  const purchase = {
    store: "google",
    receipt: encodeDevReceipt({
      purchaseId: "1",
      expiresAt: "2099-01-01T00:00:00Z",
    }),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
  };
  jest
    .spyOn(services.billing, "purchase")
    .mockResolvedValue({ status: "purchased", purchase });
  return purchase;
};

afterEach(() => jest.restoreAllMocks());

test("a verified purchase activates premium", async () => {
  const context = await createFreeContext();
  expect(await purchasePremium(context, PREMIUM_PRODUCT_ID)).toBe("purchased");
  expect(readPremiumStatus(context)).toBe("active");
});

test("the transaction is finished after the entitlement is stored", async () => {
  const context = await createFreeContext();
  let statusAtFinish;
  mockPurchase(context).finishTransaction.mockImplementation(async () => {
    statusAtFinish = readPremiumStatus(context);
  });
  await purchasePremium(context, PREMIUM_PRODUCT_ID);
  expect(statusAtFinish).toBe("active");
});

test("an unverified transaction stays unfinished", async () => {
  const context = await createFreeContext();
  const purchase = mockPurchase(context);
  jest
    .spyOn(context.services.api, "verifyReceipt")
    .mockRejectedValue(new ApiOfflineError());
  await expect(purchasePremium(context, PREMIUM_PRODUCT_ID)).rejects.toThrow(
    "you won't pay twice",
  );
  expect(purchase.finishTransaction).not.toHaveBeenCalled();
});

test("a failure to finish the transaction does not fail the purchase", async () => {
  const context = await createFreeContext();
  jest.spyOn(console, "warn").mockImplementation();
  mockPurchase(context).finishTransaction.mockRejectedValue(
    new Error("Disconnected"),
  );
  expect(await purchasePremium(context, PREMIUM_PRODUCT_ID)).toBe("purchased");
});

test.each(["pending", "cancelled"])(
  "a %s purchase grants nothing",
  async (status) => {
    const context = await createFreeContext();
    jest
      .spyOn(context.services.billing, "purchase")
      .mockResolvedValue({ status });
    expect(await purchasePremium(context, PREMIUM_PRODUCT_ID)).toBe(status);
    expect(readPremiumStatus(context)).toBe("free");
  },
);

test("Restore activates the store account's subscription", async () => {
  const context = await createFreeContext();
  await context.services.billing.purchase(PREMIUM_PRODUCT_ID);
  await restorePremium(context);
  expect(readPremiumStatus(context)).toBe("active");
});

test("Restore reports an account without a subscription", async () => {
  await expect(restorePremium(await createFreeContext())).rejects.toThrow(
    "No active subscription",
  );
});

test("a refusal leaves the stored data unchanged", async () => {
  const context = await createPremiumContext();
  const { api, keyValueStore } = context.services;
  const expectedEntries = new Map(keyValueStore.entries);
  jest
    .spyOn(api, "verifyReceipt")
    .mockRejectedValue(new ApiRefusalError(403, "Too many devices"));
  await expect(restorePremium(context)).rejects.toThrow("Too many devices");
  expect(keyValueStore.entries).toEqual(expectedEntries);
});
