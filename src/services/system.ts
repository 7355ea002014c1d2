export type System = {
  appVersion: string;
  /** Returns a random UUID. */
  createId(): string;
  /** Returns the device's preferred language as a BCP 47 tag. */
  getDeviceLanguage(): string;
};
