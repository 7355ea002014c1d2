import { useStore } from "zustand";

import { isPremiumActive } from "@/src/domain/premium/entitlement";
import type { PremiumFeature } from "@/src/domain/premium/premiumFeatures";
import { SINGLETON_ID, type Tables } from "@/src/storage/tables";

import { useAppContext } from "../useAppContext";
import { useAppNavigation } from "../useAppNavigation";

type PremiumGate = {
  isLocked: boolean;
  /** Calls `callback` for a premium learner and opens the Paywall for a free one. */
  runIfUnlocked(callback: () => void): void;
};

const selectIsPremium = (tables: Tables): boolean =>
  isPremiumActive(tables.entitlement.get(SINGLETON_ID), Date.now());

export const usePremiumGate = (feature: PremiumFeature): PremiumGate => {
  const navigation = useAppNavigation();
  const isPremium = useStore(useAppContext().database.records, selectIsPremium);
  return {
    isLocked: !isPremium,
    runIfUnlocked: (callback) =>
      isPremium ? callback() : navigation.navigate("Paywall", { feature }),
  };
};
