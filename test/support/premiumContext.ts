import { createFakeApi } from "@/dev/stand-ins/createFakeApi";
import { createFakeBilling } from "@/dev/stand-ins/createFakeBilling";
import { purchasePremium } from "@/src/actions/premium/purchasePremium";
import { PREMIUM_PRODUCT_ID } from "@/src/data/subscriptionProduct";
import { getPremiumStatus } from "@/src/domain/premium/entitlement";
import { SINGLETON_ID } from "@/src/storage/tables";

import { createTestContext, createTestServices } from "./createTestContext";

/** A context with the fake Api and the dev store. */
export const createFreeContext = () => {
  const services = createTestServices();
  return createTestContext({
    ...services,
    api: createFakeApi(),
    billing: createFakeBilling(services),
  });
};

export const createPremiumContext = async () => {
  const context = await createFreeContext();
  await purchasePremium(context, PREMIUM_PRODUCT_ID);
  return context;
};

export const readPremiumStatus = ({ database }) =>
  getPremiumStatus(database.getRecord("entitlement", SINGLETON_ID), Date.now());
