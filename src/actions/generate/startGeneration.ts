import {
  type GenerationJob,
  generationJobSchema,
} from "@/src/data/generationJob";
import { CancellationError } from "@/src/domain/cancellation";
import { getUserMessage, UserFacingError } from "@/src/domain/errors";
import { rejectOnAbort } from "@/src/domain/rejectOnAbort";
import { isJobActive } from "@/src/domain/speech/jobState";
import type { Transaction } from "@/src/storage/transaction";

import type { AppContext } from "../appContext";
import { runTask } from "../runTask";
import { showToast } from "../toasts";
import { cancelGeneration } from "./cancelGeneration";
import { executeJob } from "./executeJob";
import { failJob, getJobKey } from "./jobRecords";

/** Held by the one job that may run. Queued jobs wait for it. */
const ENGINE_LOCK = "speech-engine";

type GenerationRequest = Pick<
  GenerationJob,
  "mediaId" | "model" | "language" | "audioTrackIndex"
>;

const runQueuedJob = async (
  context: AppContext,
  job: GenerationJob,
): Promise<void> => {
  const { database, services, tasks } = context;
  const key = getJobKey(job.id);
  // Cancelling the job or deleting its media changes the record, in this instance or in another.
  const unsubscribe = database.records.subscribe(({ generationJobs }) => {
    const state = generationJobs.get(job.id)?.state;
    if (state === undefined || state === "cancelled")
      tasks.getState()[key]?.cancelTask();
  });
  try {
    await runTask(context, { key, label: "Waiting to start" }, (controls) =>
      rejectOnAbort(
        services.instanceCoordinator.runWithLock(ENGINE_LOCK, () =>
          executeJob(context, job, controls),
        ),
        controls.signal,
      ),
    );
    showToast(context, "Your subtitles are ready");
  } catch (error) {
    if (error instanceof CancellationError)
      return await cancelGeneration(context, job.id);
    await failJob(context, job.id, getUserMessage(error));
    throw error;
  } finally {
    unsubscribe();
  }
};

/** Takes the job's lock before the job becomes active, so that no instance regards it as interrupted. */
const queueAndRunJob = (
  context: AppContext,
  jobId: string,
  createQueuedJob: (transaction: Transaction) => GenerationJob,
): Promise<void> =>
  context.services.instanceCoordinator.runWithLock(
    getJobKey(jobId),
    async () => {
      const job = await context.database.runTransaction((transaction) => {
        const queuedJob = createQueuedJob(transaction);
        transaction.putRecord("generationJobs", jobId, queuedJob);
        return queuedJob;
      });
      await runQueuedJob(context, job);
    },
  );

/** Replaces the media item's previous job, and resolves when the new one is done or cancelled. */
export const startGeneration = (
  context: AppContext,
  request: GenerationRequest,
): Promise<void> => {
  const id = context.services.system.createId();
  return queueAndRunJob(context, id, (transaction) => {
    for (const job of context.database.listRecords("generationJobs")) {
      if (job.mediaId !== request.mediaId) continue;
      if (isJobActive(job))
        throw new UserFacingError(
          "Subtitles are already being generated for this item.",
        );
      if (job.state === "failed") transaction.deleteCues(job.id);
      transaction.deleteRecord("generationJobs", job.id);
    }
    return generationJobSchema.parse({
      ...request,
      id,
      state: "queued",
      progress: 0,
      error: null,
    });
  });
};

/** Continues a failed job from its checkpoint. */
export const resumeGeneration = (
  context: AppContext,
  jobId: string,
): Promise<void> =>
  queueAndRunJob(context, jobId, (transaction) => {
    const job = transaction.getRecord("generationJobs", jobId);
    if (job?.state !== "failed") throw new CancellationError();
    return { ...job, state: "queued", error: null, updatedAt: null };
  });
