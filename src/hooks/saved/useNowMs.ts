import { useEffect, useState } from "react";

import { useAppContext } from "../useAppContext";

const TICK_INTERVAL_MS = 15_000;

/** Returns the time. It is refreshed periodically, on a record change and on return to the foreground. */
export const useNowMs = (): number => {
  const { database, services } = useAppContext();
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const refreshTime = (): void => setNowMs(Date.now());
    const interval = setInterval(refreshTime, TICK_INTERVAL_MS);
    const removeRecordListener = database.records.subscribe(refreshTime);
    const removeForegroundListener =
      services.system.addForegroundListener(refreshTime);
    return () => {
      clearInterval(interval);
      removeRecordListener();
      removeForegroundListener();
    };
  }, [database, services]);
  return nowMs;
};
