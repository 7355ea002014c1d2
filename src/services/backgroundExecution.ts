/** A summary of the cast and the tasks in progress. `title` and `detail` are shown to the learner. */
export type BackgroundWork = {
  title: string;
  detail: string;
  /** The oldest task's progress, from 0 to 1; null when unknown. */
  progress: number | null;
  hasCast: boolean;
  hasTasks: boolean;
};

/** Keeps the app running during long work, as far as the platform allows. */
export type BackgroundExecution = {
  /** True where the platform may suspend a hidden app although it has work. */
  requiresForeground: boolean;
  /** Replaces the previous work, and requests again any resource that the platform has revoked. */
  setWork(work: BackgroundWork | null): void;
};
