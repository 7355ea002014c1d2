import * as iap from "expo-iap";
import { Platform } from "react-native";

import { PREMIUM_PRODUCT_ID as SKU } from "@/src/data/subscriptionProduct";
import { CancellationError } from "@/src/domain/cancellation";

import { createPhoneBilling } from "./createPhoneBilling";

jest.mock("expo-iap", () => ({
  ErrorCode: jest.requireActual("expo-iap").ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const APPLE_PRODUCT = {
  id: SKU,
  type: "subs",
  platform: "ios",
  displayPrice: "4,99 €",
  subscriptionPeriodNumberIOS: "1",
  subscriptionPeriodUnitIOS: "month",
};
const TRIAL_PHASE = { billingPeriod: "P1W", formattedPrice: "Free" };
const RECURRING_PHASE = { billingPeriod: "P1M", formattedPrice: "4,99 €" };
const GOOGLE_PRODUCT = {
  id: SKU,
  type: "subs",
  platform: "android",
  displayPrice: "Free",
  subscriptionOffers: [
    {
      offerTokenAndroid: "trial-token",
      pricingPhasesAndroid: {
        pricingPhaseList: [TRIAL_PHASE, RECURRING_PHASE],
      },
    },
    {
      offerTokenAndroid: "base-token",
      pricingPhasesAndroid: { pricingPhaseList: [RECURRING_PHASE] },
    },
  ],
};
const PURCHASE = {
  id: "1",
  productId: SKU,
  purchaseState: "purchased",
  purchaseToken: "receipt-1",
};
const IS_IOS = Platform.OS === "ios";
const EXPECTED_RECEIPT = {
  store: IS_IOS ? "apple" : "google",
  receipt: "receipt-1",
};

const mockEvent = (addListener) => {
  const listeners = new Set();
  addListener.mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return {
    listeners,
    emit: (event) => listeners.forEach((listener) => listener(event)),
  };
};

const mockPaymentSheet = (event, payload) =>
  iap.requestPurchase.mockImplementation(async () => event.emit(payload));

let billing;
let purchaseEvent;
let errorEvent;

beforeEach(() => {
  jest.resetAllMocks();
  purchaseEvent = mockEvent(iap.purchaseUpdatedListener);
  errorEvent = mockEvent(iap.purchaseErrorListener);
  iap.fetchProducts.mockResolvedValue([
    IS_IOS ? APPLE_PRODUCT : GOOGLE_PRODUCT,
  ]);
  billing = createPhoneBilling();
});

test("the product has the recurring price and period", async () => {
  expect(await billing.getProducts()).toEqual([
    { id: SKU, displayPrice: "4,99 €", period: { count: 1, unit: "month" } },
  ]);
});

test("a store that does not sell the subscription has no product", async () => {
  iap.fetchProducts.mockResolvedValue([]);
  expect(await billing.getProducts()).toEqual([]);
});

test("a failed connection is reported in the learner's words", async () => {
  iap.initConnection.mockRejectedValue({ code: iap.ErrorCode.InitConnection });
  await expect(billing.getProducts()).rejects.toThrow("Can't reach the store");
});

test("a purchase yields its receipt and stays unfinished", async () => {
  mockPaymentSheet(purchaseEvent, PURCHASE);
  expect(await billing.purchase(SKU)).toMatchObject({
    status: "purchased",
    purchase: EXPECTED_RECEIPT,
  });
  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

test("Google Play receives the offer token of the base plan", async () => {
  iap.fetchProducts.mockResolvedValue([GOOGLE_PRODUCT]);
  mockPaymentSheet(purchaseEvent, PURCHASE);
  await billing.purchase(SKU);
  expect(iap.requestPurchase.mock.calls[0][0].request.google).toEqual({
    skus: [SKU],
    subscriptionOffers: [{ sku: SKU, offerToken: "base-token" }],
  });
});

test("an unpaid Google Play purchase is pending", async () => {
  mockPaymentSheet(purchaseEvent, { ...PURCHASE, purchaseState: "pending" });
  expect(await billing.purchase(SKU)).toEqual({ status: "pending" });
});

describe.each([
  [iap.ErrorCode.UserCancelled, "cancelled"],
  [iap.ErrorCode.DeferredPayment, "pending"],
])("the error code %s", (code, status) => {
  test(`in an event means ${status}`, async () => {
    mockPaymentSheet(errorEvent, { code });
    expect(await billing.purchase(SKU)).toEqual({ status });
  });

  test(`in a rejection means ${status}`, async () => {
    iap.requestPurchase.mockRejectedValue({ code });
    expect(await billing.purchase(SKU)).toEqual({ status });
  });
});

test("an existing subscriber is directed to Restore", async () => {
  mockPaymentSheet(errorEvent, { code: iap.ErrorCode.AlreadyOwned });
  await expect(billing.purchase(SKU)).rejects.toThrow("Use Restore");
});

test("a purchase removes its listeners", async () => {
  mockPaymentSheet(purchaseEvent, PURCHASE);
  await billing.purchase(SKU);
  expect([...purchaseEvent.listeners, ...errorEvent.listeners]).toEqual([]);
});

test("the listener does not repeat the result of a purchase", async () => {
  const listener = jest.fn();
  billing.addPurchaseListener(listener);
  mockPaymentSheet(purchaseEvent, PURCHASE);
  await billing.purchase(SKU);
  expect(listener).not.toHaveBeenCalled();
});

test("the listener reports only paid purchases of the subscription", () => {
  const listener = jest.fn();
  billing.addPurchaseListener(listener);
  purchaseEvent.emit({ ...PURCHASE, purchaseState: "pending" });
  purchaseEvent.emit({ ...PURCHASE, productId: "other" });
  purchaseEvent.emit(PURCHASE);
  expect(listener.mock.calls).toEqual([
    [expect.objectContaining(EXPECTED_RECEIPT)],
  ]);
});

test("restore lists the purchases after synchronizing", async () => {
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.restorePurchases.mockImplementation(async () => {
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
  });
  expect(await billing.restore()).toMatchObject(EXPECTED_RECEIPT);
});

test("dismissing the sign-in cancels the restore", async () => {
  iap.restorePurchases.mockRejectedValue({ code: iap.ErrorCode.UserCancelled });
  await expect(billing.restore()).rejects.toThrow(CancellationError);
});

test("reading the active purchase does not prompt for a sign-in", async () => {
  iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
  expect(await billing.getActivePurchase()).toMatchObject(EXPECTED_RECEIPT);
  expect(iap.restorePurchases).not.toHaveBeenCalled();
});

test("finishing a purchase does not consume it", async () => {
  iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
  await (await billing.getActivePurchase()).finishTransaction();
  expect(iap.finishTransaction).toHaveBeenCalledWith({
    purchase: PURCHASE,
    isConsumable: false,
  });
});

test("an acknowledged purchase is not acknowledged again", async () => {
  iap.getAvailablePurchases.mockResolvedValue([
    { ...PURCHASE, isAcknowledgedAndroid: true },
  ]);
  await (await billing.getActivePurchase()).finishTransaction();
  expect(iap.finishTransaction).not.toHaveBeenCalled();
});
