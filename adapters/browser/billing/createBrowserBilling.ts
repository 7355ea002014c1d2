import type { Billing } from "@/src/services/billing";

export const createBrowserBilling = (): Billing => ({}) as Billing;
