import type { GenerationJob } from "@/src/data/generationJob";

const ACTIVE_STATES: GenerationJob["state"][] = [
  "queued",
  "downloadingModel",
  "running",
];

export const isJobActive = (job: GenerationJob | undefined): boolean =>
  job !== undefined && ACTIVE_STATES.includes(job.state);

export const NO_SPEECH_MESSAGE = "No speech found";

export const isJobResumable = (job: GenerationJob | undefined): boolean =>
  job?.state === "failed" && job.error !== NO_SPEECH_MESSAGE;

/** Excludes the time in the queue and between attempts. */
export const getElapsedMs = (job: GenerationJob, nowMs: number): number =>
  isJobActive(job) && job.updatedAt !== null
    ? job.elapsedMs + Math.max(0, nowMs - Date.parse(job.updatedAt))
    : job.elapsedMs;
