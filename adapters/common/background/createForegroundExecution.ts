import type { BackgroundExecution } from "@/src/services/backgroundExecution";

import { keepScreenAwake } from "../player/keepScreenAwake";

/** For platforms that suspend an app when the screen locks: the screen stays on while there is work. */
export const createForegroundExecution = (): BackgroundExecution => {
  let allowScreenSleep: (() => void) | undefined;
  return {
    requiresForeground: true,
    setWork(work) {
      allowScreenSleep?.();
      allowScreenSleep = work ? keepScreenAwake() : undefined;
    },
  };
};
