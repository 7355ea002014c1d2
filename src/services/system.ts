export type System = {
  appVersion: string;
  /** Returns a random UUID. */
  createId(): string;
  /** Returns the device's preferred language as a BCP 47 tag. */
  getDeviceLanguage(): string;
  isInForeground(): boolean;
  /** Calls `listener` whenever the app returns to the foreground. Returns a function that removes it. */
  addForegroundListener(listener: () => void): () => void;
};
