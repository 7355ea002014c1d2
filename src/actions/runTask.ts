import isMatch from "lodash/isMatch";
import omit from "lodash/omit";

import { CancellationError, type TaskOptions } from "@/src/domain/cancellation";
import { UserFacingError } from "@/src/domain/errors";
import type { RunningTask } from "@/src/storage/taskStore";

import type { AppContext } from "./appContext";

export type TaskControls = Required<TaskOptions> & {
  /** Starts a stage, whose progress is unknown until it calls `onProgress`. */
  setLabel(label: string): void;
};

type TaskDescription = {
  key: string;
  label: string;
  /** The task is cancelled when this media item is deleted, in any instance. */
  mediaId?: string;
};

/**
 * Runs `operation` as a cancellable task that any screen can observe with `useTask(key)`.
 * It continues in the background where the platform allows; see `reportBackgroundWork`.
 * Every action that creates files runs as a task, which protects them from `deleteOrphanFiles`.
 */
export const runTask = async <Result>(
  { database, tasks }: AppContext,
  { key, label, mediaId }: TaskDescription,
  operation: (controls: TaskControls) => Promise<Result>,
): Promise<Result> => {
  if (tasks.getState()[key])
    throw new UserFacingError(
      "That's already in progress. Wait for it to finish, or cancel it.",
    );

  const controller = new AbortController();
  const updateTask = (changes: Partial<RunningTask>): void => {
    const task = tasks.getState()[key];
    if (task && !isMatch(task, changes))
      tasks.setState({ [key]: { ...task, ...changes } });
  };

  tasks.setState({
    [key]: { label, progress: null, cancelTask: () => controller.abort() },
  });
  const unsubscribe = database.records.subscribe(({ mediaItems }) => {
    if (mediaId !== undefined && !mediaItems.has(mediaId)) controller.abort();
  });
  try {
    return await operation({
      signal: controller.signal,
      // Rounding to whole percent limits a task to 100 renders.
      onProgress: (fraction) =>
        updateTask({ progress: Math.round(fraction * 100) / 100 }),
      setLabel: (newLabel) => updateTask({ label: newLabel, progress: null }),
    });
  } catch (error) {
    throw controller.signal.aborted ? new CancellationError() : error;
  } finally {
    unsubscribe();
    tasks.setState((current) => omit(current, [key]), true);
  }
};
