import { getBackgroundWorkModule } from "@/modules/background-work/backgroundWorkModule";
import type { BackgroundExecution } from "@/src/services/backgroundExecution";

import { createForegroundExecution } from "../../common/background/createForegroundExecution";

/** A background task lasts about 30 s, which covers a short visit to another app. */
export const createIosExecution = (): BackgroundExecution => {
  const foregroundExecution = createForegroundExecution();
  return {
    ...foregroundExecution,
    setWork(work) {
      foregroundExecution.setWork(work);
      void getBackgroundWorkModule().setHasWork(work !== null);
    },
  };
};
