import { and, desc, eq, gt, lte, ne } from "drizzle-orm";
import { createHash } from "node:crypto";

import type { StoreName } from "@/src/data/apiContract";

import {
  type Database,
  type PooledDatabase,
  runPooledTransaction,
} from "../database/connection";
import { subscriptionInstalls, subscriptions } from "../database/schema";

/** The app honours a verification for 7 days, so an install counts as active for that long. */
const VERIFICATION_VALIDITY_MS = 7 * 24 * 60 * 60 * 1000;

type InstallRegistration = {
  subscriptionId: string;
  expiresAt: Date;
  installId: string;
};

const getVerificationCutoff = (): Date =>
  new Date(Date.now() - VERIFICATION_VALIDITY_MS);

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
  { subscriptionId, expiresAt, installId }: InstallRegistration,
  maxInstallCount: number,
): Promise<boolean> =>
  runPooledTransaction(database, async (transaction) => {
    // The upsert locks the subscription's row, which serialises concurrent registrations.
    await transaction
      .insert(subscriptions)
      .values({ id: subscriptionId, expiresAt })
      .onConflictDoUpdate({ target: subscriptions.id, set: { expiresAt } });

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

/** Ends the entitlement of every install that uses the subscription. */
export const deactivateSubscription = async (
  database: Database,
  subscriptionId: string,
): Promise<void> => {
  await database
    .update(subscriptions)
    .set({ expiresAt: null })
    .where(eq(subscriptions.id, subscriptionId));
};

export const findActiveSubscriptionId = async (
  database: Database,
  installId: string,
): Promise<string | undefined> => {
  const rows = await database
    .select({ id: subscriptions.id })
    .from(subscriptionInstalls)
    .innerJoin(
      subscriptions,
      eq(subscriptions.id, subscriptionInstalls.subscriptionId),
    )
    .where(
      and(
        eq(subscriptionInstalls.installId, installId),
        gt(subscriptionInstalls.verifiedAt, getVerificationCutoff()),
        gt(subscriptions.expiresAt, new Date()),
      ),
    )
    .orderBy(desc(subscriptions.expiresAt))
    .limit(1);
  return rows.at(0)?.id;
};
