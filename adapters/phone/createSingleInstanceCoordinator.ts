import memoize from "lodash/memoize";
import PQueue from "p-queue";

import type { InstanceCoordinator } from "@/src/services/instanceCoordinator";

/** A phone runs one instance of the app, so locks are in-process and there is nothing to notify. */
export const createSingleInstanceCoordinator = (): InstanceCoordinator => {
  const getLockQueue = memoize(
    (_name: string) => new PQueue({ concurrency: 1 }),
  );
  return {
    isOnlyInstance: async () => true,
    runWithWriteLock: (operation) => operation(),
    runWithLock: (name, operation) => getLockQueue(name).add(operation),
    broadcastChangedKeys: () => undefined,
    addChangedKeysListener: () => undefined,
  };
};
