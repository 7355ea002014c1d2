import type { AppContext } from "../appContext";

export const startEntitlementSync = async (
  _context: AppContext,
): Promise<void> => {};
