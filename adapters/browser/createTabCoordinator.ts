import type { InstanceCoordinator } from "@/src/services/instanceCoordinator";

const INSTANCE_LOCK = "cuewren-instance";
const WRITE_LOCK = "cuewren-write";

export const createTabCoordinator = (): InstanceCoordinator => {
  const channel = new BroadcastChannel("cuewren-storage");

  // Each tab holds this shared lock until it closes, so the number of holders is the number of tabs.
  const instanceLockAcquired = new Promise<void>((resolve) => {
    void navigator.locks.request(INSTANCE_LOCK, { mode: "shared" }, () => {
      resolve();
      return new Promise(() => undefined);
    });
  });

  return {
    async isOnlyInstance() {
      await instanceLockAcquired;
      const { held = [] } = await navigator.locks.query();
      return held.filter((lock) => lock.name === INSTANCE_LOCK).length === 1;
    },
    runWithWriteLock: (operation) =>
      navigator.locks.request(WRITE_LOCK, operation),
    runWithLock: (name, operation) =>
      navigator.locks.request(`cuewren/${name}`, operation),
    broadcastChangedKeys: (keys) => channel.postMessage(keys),
    addChangedKeysListener: (listener) =>
      channel.addEventListener("message", (event: MessageEvent<string[]>) =>
        listener(event.data),
      ),
  };
};
