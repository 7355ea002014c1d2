import type { AppContext } from "../appContext";

/** Marks the generation jobs that were active when the app was killed as failed. */
export const failInterruptedJobs = ({ database }: AppContext): Promise<void> =>
  database.runTransaction((transaction) => {
    for (const job of database.listRecords("generationJobs")) {
      if (["queued", "downloadingModel", "running"].includes(job.state)) {
        transaction.updateRecord("generationJobs", job.id, {
          state: "failed",
          error: "Cuewren was closed before it finished",
        });
      }
    }
  });
