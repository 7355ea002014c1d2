import throttle from "lodash/throttle";

import { getClockHighWaterMarkMs } from "@/src/domain/premium/entitlement";
import type { StorePurchase } from "@/src/services/billing";
import { SINGLETON_ID } from "@/src/storage/tables";

import type { AppContext } from "../appContext";
import {
  logUnexpectedError,
  refreshEntitlement,
  verifyPurchase,
} from "./verifyEntitlement";

const CLOCK_INTERVAL_MS = 60_000;
const FOREGROUND_THROTTLE_MS = 60_000;
const REFRESH_INTERVAL_MS = 60 * 60_000;

/** The write also makes mounted gates evaluate the entitlement again, so it lapses in an open app. */
const recordClockHighWaterMark = ({ database }: AppContext): Promise<void> =>
  database.runTransaction((transaction) => {
    const entitlement = transaction.getRecord("entitlement", SINGLETON_ID);
    if (!entitlement?.premium) return;
    const markMs = Math.max(Date.now(), getClockHighWaterMarkMs(entitlement));
    transaction.updateRecord("entitlement", SINGLETON_ID, {
      clockHighWaterMark: new Date(markMs).toISOString(),
    });
  });

/** StoreKit replays old unfinished transactions, so an inactive one does not settle the entitlement. */
const handleStorePurchase = async (
  context: AppContext,
  purchase: StorePurchase,
): Promise<void> => {
  const isPremium = await verifyPurchase(context, purchase);
  if (!isPremium) await refreshEntitlement(context);
};

/** Keeps the entitlement current for the lifetime of the app. Resolves after the first refresh. */
export const startEntitlementSync = async (
  context: AppContext,
): Promise<void> => {
  const { billing, system } = context.services;
  const recordClock = (): Promise<void> =>
    recordClockHighWaterMark(context).catch(logUnexpectedError);
  const runRefresh = (): Promise<unknown> =>
    refreshEntitlement(context).catch(logUnexpectedError);

  billing.addPurchaseListener((purchase) =>
    handleStorePurchase(context, purchase).catch(logUnexpectedError),
  );
  system.addForegroundListener(throttle(runRefresh, FOREGROUND_THROTTLE_MS));
  system.addForegroundListener(recordClock);
  setInterval(runRefresh, REFRESH_INTERVAL_MS);
  setInterval(recordClock, CLOCK_INTERVAL_MS);

  await recordClock();
  await runRefresh();
};
