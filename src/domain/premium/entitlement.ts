import type { Entitlement } from "@/src/data/entitlement";

const OFFLINE_VALIDITY_MS = 7 * 24 * 60 * 60 * 1000;

export const isPremiumActive = (
  entitlement: Entitlement | undefined,
  nowMs: number,
): boolean => {
  if (!entitlement?.premium) return false;
  const ageMs = nowMs - Date.parse(entitlement.verifiedAt);
  return ageMs >= 0 && ageMs < OFFLINE_VALIDITY_MS;
};
