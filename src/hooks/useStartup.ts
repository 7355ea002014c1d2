import { useEffect, useState } from "react";

import type { AppContext } from "@/src/actions/appContext";
import { startApp } from "@/src/actions/startApp";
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
    startApp(services).then(
      (context) => setStartup({ status: "ready", context }),
      (error: unknown) => setStartup({ status: "failed", error }),
    );
  }, [isLoading, services]);

  return { startup, retryStartup: () => setStartup({ status: "loading" }) };
};
