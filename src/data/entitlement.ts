import { z } from "zod";

import { verifyRequestSchema } from "./apiContract";
import { timestampSchema } from "./primitives";

export const entitlementSchema = z.object({
  premium: z.boolean(),
  expiresAt: timestampSchema.nullable(),
  /** The device's time at the last verification. */
  verifiedAt: timestampSchema,
  /** The latest device time observed after `verifiedAt`. It reveals a clock that was turned back. */
  clockHighWaterMark: timestampSchema.optional(),
  /** The receipt that was verified. It is verified again when the store lists no purchase. */
  storeReceipt: verifyRequestSchema.optional(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
