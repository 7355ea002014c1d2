import type { Billing } from "@/src/services/billing";

export const createPhoneBilling = (): Billing => ({}) as Billing;
