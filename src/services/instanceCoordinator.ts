/** Coordinates app instances that share one storage, such as the tabs of a browser. */
export type InstanceCoordinator = {
  isOnlyInstance(): Promise<boolean>;
  /** Runs `operation` while no other instance is inside `runWithWriteLock`. */
  runWithWriteLock<Result>(operation: () => Promise<Result>): Promise<Result>;
  /** Runs operations with the same `name` one at a time, in order, across instances. A killed instance releases its locks. */
  runWithLock<Result>(
    name: string,
    operation: () => Promise<Result>,
  ): Promise<Result>;
  broadcastChangedKeys(keys: string[]): void;
  /** `listener` receives the keys that another instance wrote or removed. */
  addChangedKeysListener(listener: (keys: string[]) => void): void;
};
