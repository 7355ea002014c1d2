import type { GenerationJob } from "@/src/data/generationJob";
import { CancellationError } from "@/src/domain/cancellation";
import { getElapsedMs, isJobActive } from "@/src/domain/speech/jobState";
import type { Transaction } from "@/src/storage/transaction";

import type { AppContext } from "../appContext";

/** Names the job's task, and the lock that its app instance holds for as long as the job is active. */
export const getJobKey = (jobId: string): string => `generation-job/${jobId}`;

/** Throws CancellationError, which discards the transaction, when the job was cancelled or deleted. */
export const updateActiveJob = (
  transaction: Transaction,
  jobId: string,
  changes: Partial<GenerationJob>,
): GenerationJob => {
  const job = transaction.getRecord("generationJobs", jobId);
  if (!job || !isJobActive(job)) throw new CancellationError();
  const now = new Date();
  const updatedJob = {
    ...job,
    ...changes,
    elapsedMs: getElapsedMs(job, now.getTime()),
    updatedAt: now.toISOString(),
  };
  transaction.putRecord("generationJobs", jobId, updatedJob);
  return updatedJob;
};

/** Keeps the job's cues and checkpoint. Does nothing unless the job is active. */
export const failJob = (
  { database }: AppContext,
  jobId: string,
  error: string,
): Promise<void> =>
  database.runTransaction((transaction) => {
    if (isJobActive(transaction.getRecord("generationJobs", jobId)))
      transaction.updateRecord("generationJobs", jobId, {
        state: "failed",
        error,
      });
  });
