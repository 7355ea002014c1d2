import { createStore, type StoreApi } from "zustand/vanilla";

export type RunningTask = {
  /** Describes the work to the learner. */
  label: string;
  /** From 0 to 1; null until the current stage reports progress. */
  progress: number | null;
  cancelTask(): void;
};

/** The long-running operations in progress, by key. It is not persisted. */
export type TaskStore = StoreApi<Record<string, RunningTask | undefined>>;

export const createTaskStore = (): TaskStore => createStore(() => ({}));
