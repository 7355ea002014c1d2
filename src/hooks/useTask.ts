import { useStore } from "zustand";

import type { RunningTask } from "@/src/storage/taskStore";

import { useAppContext } from "./useAppContext";

/** Returns the task that `runTask` started with `key`, while it runs. */
export const useTask = (key: string): RunningTask | undefined =>
  useStore(useAppContext().tasks, (tasks) => tasks[key]);
