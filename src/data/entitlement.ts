import { z } from "zod";

import { timestampSchema } from "./primitives";

export const entitlementSchema = z.object({
  premium: z.boolean(),
  expiresAt: timestampSchema.nullable(),
  verifiedAt: timestampSchema,
});

export type Entitlement = z.infer<typeof entitlementSchema>;
