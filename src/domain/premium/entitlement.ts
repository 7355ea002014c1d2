import type { Entitlement } from "@/src/data/entitlement";

export const OFFLINE_VALIDITY_MS = 7 * 24 * 60 * 60 * 1000;

/** Network time corrections move a clock back by far less than this. */
const CLOCK_ROLLBACK_TOLERANCE_MS = 5 * 60 * 1000;

/** "unverified" is a subscription that stays locked until the backend verifies it again. */
export type PremiumStatus = "free" | "active" | "unverified";

export const getClockHighWaterMarkMs = (entitlement: Entitlement): number =>
  Date.parse(entitlement.clockHighWaterMark ?? entitlement.verifiedAt);

/** Ignores `expiresAt`, because an offline device cannot know whether the subscription was renewed. */
export const getPremiumStatus = (
  entitlement: Entitlement | undefined,
  nowMs: number,
): PremiumStatus => {
  if (!entitlement?.premium) return "free";
  const highWaterMarkMs = getClockHighWaterMarkMs(entitlement);
  if (nowMs < highWaterMarkMs - CLOCK_ROLLBACK_TOLERANCE_MS)
    return "unverified";
  const ageMs =
    Math.max(nowMs, highWaterMarkMs) - Date.parse(entitlement.verifiedAt);
  return ageMs < OFFLINE_VALIDITY_MS ? "active" : "unverified";
};
