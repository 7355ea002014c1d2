import { useStore } from "zustand";

import {
  getPremiumStatus,
  type PremiumStatus,
} from "@/src/domain/premium/entitlement";
import { SINGLETON_ID, type Tables } from "@/src/storage/tables";

import { useAppContext } from "../useAppContext";

const selectPremiumStatus = (tables: Tables): PremiumStatus =>
  getPremiumStatus(tables.entitlement.get(SINGLETON_ID), Date.now());

export const usePremiumStatus = (): PremiumStatus =>
  useStore(useAppContext().database.records, selectPremiumStatus);
