import type { KeyValueStore } from "@/src/services/keyValueStore";

const INSTALL_ID_KEY = "install-id";

/** Returns a function that reads the install id, storing `newInstallId` on first use. */
export const createInstallIdGetter =
  (store: KeyValueStore, newInstallId: string): (() => Promise<string>) =>
  async () => {
    const storedId = (await store.getMany([INSTALL_ID_KEY]))[INSTALL_ID_KEY];
    if (storedId) return storedId;
    await store.setMany({ [INSTALL_ID_KEY]: newInstallId });
    return newInstallId;
  };
