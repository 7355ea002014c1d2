import type { PremiumFeature } from "@/src/domain/premium/premiumFeatures";

import { useAppNavigation } from "../useAppNavigation";
import { usePremiumStatus } from "./usePremiumStatus";

type PremiumGate = {
  isLocked: boolean;
  /** Calls `callback` for a premium learner and opens the Paywall for a free one. */
  runIfUnlocked(callback: () => void): void;
};

export const usePremiumGate = (feature: PremiumFeature): PremiumGate => {
  const navigation = useAppNavigation();
  const isPremium = usePremiumStatus() === "active";
  return {
    isLocked: !isPremium,
    runIfUnlocked: (callback) =>
      isPremium ? callback() : navigation.navigate("Paywall", { feature }),
  };
};
