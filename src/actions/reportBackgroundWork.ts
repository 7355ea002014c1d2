import compact from "lodash/compact";

import type { BackgroundWork } from "@/src/services/backgroundExecution";

import type { AppContext } from "./appContext";

const describeWork = ({ cast, tasks }: AppContext): BackgroundWork | null => {
  const { session } = cast.getState();
  const runningTasks = compact(Object.values(tasks.getState()));
  const labels = runningTasks.map((task) => task.label);
  if (session) labels.push(`Casting to ${session.connection.deviceName}`);
  if (labels.length === 0) return null;
  return {
    title: labels[0],
    detail: labels.slice(1).join(" · "),
    progress: runningTasks[0]?.progress ?? null,
    hasCast: session !== null,
    hasTasks: runningTasks.length > 0,
  };
};

/** Passes every change of the tasks and of the cast to the platform, for the lifetime of `context`. */
export const reportBackgroundWork = (context: AppContext): void => {
  const { backgroundExecution, system } = context.services;
  const reportWork = (): void =>
    backgroundExecution.setWork(describeWork(context));

  context.tasks.subscribe(reportWork);
  context.cast.subscribe(reportWork);
  // Android refuses a service to a hidden app, and a browser revokes the wake lock of a hidden page.
  system.addForegroundListener(reportWork);
};
