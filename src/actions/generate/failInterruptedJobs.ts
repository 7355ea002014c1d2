import { isJobActive } from "@/src/domain/speech/jobState";

import type { AppContext } from "../appContext";
import { showError } from "../toasts";
import { failJob, getJobKey } from "./jobRecords";

/**
 * Marks jobs as failed when their app instance was killed, at start-up and from then on. An instance
 * holds a job's lock while the job is active, so a job that is still active when its lock becomes
 * free has lost its instance. Resolves when the jobs that are active now have ended.
 */
export const failInterruptedJobs = (context: AppContext): Promise<void> => {
  const { database, services } = context;
  const watchedJobIds = new Set<string>();

  const watchJob = async (jobId: string): Promise<void> => {
    watchedJobIds.add(jobId);
    try {
      await services.instanceCoordinator.runWithLock(getJobKey(jobId), () =>
        failJob(context, jobId, "Cuewren was closed before it finished."),
      );
    } finally {
      // On a full disk the write fails, and the next record change retries it.
      watchedJobIds.delete(jobId);
    }
  };

  const watchActiveJobs = async (): Promise<void> => {
    const unwatchedJobs = database
      .listRecords("generationJobs")
      .filter((job) => isJobActive(job) && !watchedJobIds.has(job.id));
    await Promise.all(unwatchedJobs.map((job) => watchJob(job.id)));
  };

  database.records.subscribe(() => {
    watchActiveJobs().catch((error: unknown) => showError(context, error));
  });
  return watchActiveJobs();
};
