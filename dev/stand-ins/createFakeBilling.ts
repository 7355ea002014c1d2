import type { Billing } from "@/src/services/billing";
import type { Services } from "@/src/services/services";

export const createFakeBilling = (
  _services: Pick<Services, "keyValueStore" | "system">,
): Billing => ({});
