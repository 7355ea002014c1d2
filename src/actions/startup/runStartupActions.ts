import { UserFacingError } from "@/src/domain/errors";

import type { AppContext } from "../appContext";
import { failInterruptedJobs } from "../generate/failInterruptedJobs";
import { startEntitlementSync } from "../premium/startEntitlementSync";
import { showError } from "../toasts";
import { deleteOrphanFiles } from "./deleteOrphanFiles";

const reportInvalidRecords = async ({
  database,
}: AppContext): Promise<void> => {
  if (database.invalidRecordCount === 0) return;
  // After the move the next start-up finds no invalid record, so the message appears once.
  await database.quarantineInvalidValues();
  throw new UserFacingError(
    "Some saved data couldn't be read and was set aside. The rest of your library is intact.",
  );
};

/** Starts the background work that follows the first render. */
export const runStartupActions = async (context: AppContext): Promise<void> => {
  const actions = [
    reportInvalidRecords,
    failInterruptedJobs,
    startEntitlementSync,
    deleteOrphanFiles,
  ];
  await Promise.all(
    actions.map((action) =>
      action(context).catch((error: unknown) => showError(context, error)),
    ),
  );
};
