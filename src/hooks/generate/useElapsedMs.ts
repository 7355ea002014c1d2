import { useEffect, useState } from "react";

import type { GenerationJob } from "@/src/data/generationJob";
import { getElapsedMs } from "@/src/domain/speech/jobState";

const TICK_INTERVAL_MS = 500;

export const useElapsedMs = (job: GenerationJob): number => {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return getElapsedMs(job, nowMs);
};
