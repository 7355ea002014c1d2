import type { KeyValueStore } from "@/src/services/keyValueStore";

const INSTALL_ID_KEY = "install-id";

/** Returns a function that reads the install id once, storing `newInstallId` on first use. */
export const createInstallIdGetter = (
  store: KeyValueStore,
  newInstallId: string,
): (() => Promise<string>) => {
  let installId: string | undefined;

  const loadInstallId = async (): Promise<string> => {
    const storedId = (await store.getMany([INSTALL_ID_KEY]))[INSTALL_ID_KEY];
    if (storedId) return storedId;
    await store.setMany({ [INSTALL_ID_KEY]: newInstallId });
    return newInstallId;
  };

  return async () => (installId ??= await loadInstallId());
};
