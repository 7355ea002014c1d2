import type { Services } from "@/src/services/services";

import { type AppContext, createAppContext } from "./appContext";
import { reportBackgroundWork } from "./reportBackgroundWork";
import { runStartupActions } from "./startup/runStartupActions";

const startups = new WeakMap<Services, Promise<AppContext>>();

const createStartedContext = async (
  services: Services,
): Promise<AppContext> => {
  const context = await createAppContext(services);
  reportBackgroundWork(context);
  void runStartupActions(context);
  return context;
};

/**
 * Starts the app once for `services`; only a failed start is repeated. Android can destroy the activity
 * while a task or a cast continues, and the next activity must attach to the context that runs it.
 */
export const startApp = (services: Services): Promise<AppContext> => {
  const startup = startups.get(services) ?? createStartedContext(services);
  startups.set(services, startup);
  startup.catch(() => startups.delete(services));
  return startup;
};
