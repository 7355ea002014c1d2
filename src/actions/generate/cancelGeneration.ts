import type { AppContext } from "../appContext";

/** Discards an active or failed job's cues. The instance that runs the job observes the state and stops. */
export const cancelGeneration = (
  { database }: AppContext,
  jobId: string,
): Promise<void> =>
  database.runTransaction((transaction) => {
    const job = transaction.getRecord("generationJobs", jobId);
    if (!job || job.state === "done") return;
    transaction.updateRecord("generationJobs", jobId, {
      state: "cancelled",
      progress: 0,
      checkpointMs: 0,
      error: null,
    });
    transaction.deleteCues(jobId);
  });
