import type { InstanceCoordinator } from "@/src/services/instanceCoordinator";

/** A phone runs one instance of the app, so there is nothing to lock or notify. */
export const createSingleInstanceCoordinator = (): InstanceCoordinator => ({
  isOnlyInstance: async () => true,
  runWithWriteLock: (operation) => operation(),
  broadcastChangedKeys: () => undefined,
  addChangedKeysListener: () => undefined,
});
