import { and, desc, eq, gt, isNotNull, lte, ne, or } from "drizzle-orm";
import { createHash } from "node:crypto";

import type { StoreName, VerifyRequest } from "@/src/data/apiContract";
import { OFFLINE_VALIDITY_MS } from "@/src/domain/premium/entitlement";

import {
  type Database,
  type PooledDatabase,
  runPooledTransaction,
} from "../database/connection";
import { subscriptionInstalls, subscriptions } from "../database/schema";

/** The longest time for which a refunded subscription can translate while its store is reachable. */
const RECHECK_INTERVAL_MS = 60 * 60 * 1000;
const RECHECK_RETRY_DELAY_MS = 5 * 60 * 1000;

export type ActiveSubscription = { id: string; nextCheckAt: Date };

type InstallRegistration = {
  subscriptionId: string;
  storeReceipt: VerifyRequest;
  expiresAt: Date;
  installId: string;
};

/** An install counts as active for as long as the app honours its last verification. */
const getVerificationCutoff = (): Date =>
  new Date(Date.now() - OFFLINE_VALIDITY_MS);

const getNextCheckAt = (expiresAt: Date): Date =>
  new Date(Math.min(Date.now() + RECHECK_INTERVAL_MS, expiresAt.getTime()));

export const deriveSubscriptionId = (
  store: StoreName,
  storeId: string,
): string => createHash("sha256").update(`${store}:${storeId}`).digest("hex");

/**
 * Records a verification of an active subscription. Returns false, without adding the install,
 * when `maxInstallCount` other installs are active.
 */
export const registerInstall = (
  database: PooledDatabase,
  { subscriptionId, storeReceipt, expiresAt, installId }: InstallRegistration,
  maxInstallCount: number,
): Promise<boolean> =>
  runPooledTransaction(database, async (transaction) => {
    const state = {
      storeReceipt,
      expiresAt,
      nextCheckAt: getNextCheckAt(expiresAt),
    };
    // The upsert locks the subscription's row, which serialises concurrent registrations.
    await transaction
      .insert(subscriptions)
      .values({ id: subscriptionId, ...state })
      .onConflictDoUpdate({ target: subscriptions.id, set: state });

    const hasSubscription = eq(
      subscriptionInstalls.subscriptionId,
      subscriptionId,
    );
    await transaction
      .delete(subscriptionInstalls)
      .where(
        and(
          hasSubscription,
          lte(subscriptionInstalls.verifiedAt, getVerificationCutoff()),
        ),
      );
    const otherInstallCount = await transaction.$count(
      subscriptionInstalls,
      and(hasSubscription, ne(subscriptionInstalls.installId, installId)),
    );
    if (otherInstallCount >= maxInstallCount) return false;

    const verifiedAt = new Date();
    await transaction
      .insert(subscriptionInstalls)
      .values({ subscriptionId, installId, verifiedAt })
      .onConflictDoUpdate({
        target: [
          subscriptionInstalls.subscriptionId,
          subscriptionInstalls.installId,
        ],
        set: { verifiedAt },
      });
    return true;
  });

export const extendSubscription = async (
  database: Database,
  subscriptionId: string,
  expiresAt: Date,
): Promise<void> => {
  await database
    .update(subscriptions)
    .set({ expiresAt, nextCheckAt: getNextCheckAt(expiresAt) })
    // A slow answer from the store must not undo a deactivation that was recorded meanwhile.
    .where(
      and(
        eq(subscriptions.id, subscriptionId),
        isNotNull(subscriptions.expiresAt),
      ),
    );
};

/** Ends the entitlement of every install that uses the subscription. */
export const deactivateSubscription = async (
  database: Database,
  subscriptionId: string,
): Promise<void> => {
  await database
    .update(subscriptions)
    .set({ expiresAt: null, storeReceipt: null })
    .where(eq(subscriptions.id, subscriptionId));
};

/** `nextCheckAt` is later than every verification, so these subscriptions have no active install. */
export const deleteUnusedSubscriptions = async (
  database: Database,
): Promise<void> => {
  await database
    .delete(subscriptions)
    .where(lte(subscriptions.nextCheckAt, getVerificationCutoff()));
};

/** Includes a subscription past its last known expiry if its receipt can show whether it has renewed. */
export const findActiveSubscription = async (
  database: Database,
  installId: string,
): Promise<ActiveSubscription | undefined> => {
  const [subscription] = await database
    .select({ id: subscriptions.id, nextCheckAt: subscriptions.nextCheckAt })
    .from(subscriptionInstalls)
    .innerJoin(
      subscriptions,
      eq(subscriptions.id, subscriptionInstalls.subscriptionId),
    )
    .where(
      and(
        eq(subscriptionInstalls.installId, installId),
        gt(subscriptionInstalls.verifiedAt, getVerificationCutoff()),
        isNotNull(subscriptions.expiresAt),
        or(
          gt(subscriptions.expiresAt, new Date()),
          isNotNull(subscriptions.storeReceipt),
        ),
      ),
    )
    .orderBy(desc(subscriptions.expiresAt))
    .limit(1);
  return subscription;
};

/**
 * Returns the receipt when a check is due, and postpones the next check in case this one fails.
 * The update is atomic, so one request of all instances asks the store.
 */
export const claimRecheck = async (
  database: Database,
  { id, nextCheckAt }: ActiveSubscription,
): Promise<VerifyRequest | null> => {
  const now = new Date();
  if (nextCheckAt > now) return null;
  const [subscription] = await database
    .update(subscriptions)
    .set({ nextCheckAt: new Date(now.getTime() + RECHECK_RETRY_DELAY_MS) })
    .where(and(eq(subscriptions.id, id), lte(subscriptions.nextCheckAt, now)))
    .returning({ storeReceipt: subscriptions.storeReceipt });
  return subscription?.storeReceipt ?? null;
};
