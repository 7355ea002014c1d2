import { useEffect, useState } from "react";

import { type AppContext, createAppContext } from "@/src/actions/appContext";
import { runStartupActions } from "@/src/actions/startup/runStartupActions";
import type { Services } from "@/src/services/services";

type StartupState =
  | { status: "loading" }
  | { status: "ready"; context: AppContext }
  | { status: "failed"; error: unknown };

/** Opens the stored data and starts the background work. */
export const useStartup = (
  services: Services,
): { startup: StartupState; retryStartup(): void } => {
  const [startup, setStartup] = useState<StartupState>({ status: "loading" });
  const isLoading = startup.status === "loading";

  useEffect(() => {
    if (!isLoading) return;
    createAppContext(services).then(
      (context) => {
        setStartup({ status: "ready", context });
        void runStartupActions(context);
      },
      (error: unknown) => setStartup({ status: "failed", error }),
    );
  }, [isLoading, services]);

  return { startup, retryStartup: () => setStartup({ status: "loading" }) };
};
