import type { AppContext } from "../appContext";
import { failInterruptedJobs } from "../generate/failInterruptedJobs";
import { startEntitlementSync } from "../premium/startEntitlementSync";
import { updateQuarantine } from "../quarantine/updateQuarantine";
import { showError } from "../toasts";
import { deleteOrphanFiles } from "./deleteOrphanFiles";

/** Starts the background work that follows the first render. */
export const runStartupActions = async (context: AppContext): Promise<void> => {
  const runAction = (
    action: (context: AppContext) => Promise<void>,
  ): Promise<void> =>
    action(context).catch((error: unknown) => showError(context, error));

  // The other actions must see the records that it restores.
  await runAction(updateQuarantine);
  await Promise.all(
    [failInterruptedJobs, startEntitlementSync, deleteOrphanFiles].map(
      runAction,
    ),
  );
};
