import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { getRandomBytes } from "expo-crypto";
import { getLocales } from "expo-localization";
import { AppState } from "react-native";
import { v4 as createUuid } from "uuid";

import type { FileStore } from "@/src/services/fileStore";
import type { Services } from "@/src/services/services";
import type { System } from "@/src/services/system";

import type { AdapterDependencies } from "./adapterDependencies";
import { createHttpApi } from "./api/createHttpApi";
import { createInstallIdGetter } from "./installId";

type CommonServices = Pick<
  Services,
  "api" | "files" | "keyValueStore" | "system"
>;

const createSystem = (): System => ({
  appVersion: Constants.expoConfig?.version ?? "",
  // Hermes has no global crypto, so uuid receives its random bytes from expo-crypto.
  createId: () => createUuid({ random: getRandomBytes(16) }),
  getDeviceLanguage: () => getLocales()[0].languageTag,
  isInForeground: () => AppState.currentState !== "background",
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") listener();
    });
    return () => subscription.remove();
  },
});

/** Builds the services that are identical on phones and in browsers. */
export const createCommonServices = (
  backendUrl: string,
  files: FileStore,
): { services: CommonServices; dependencies: AdapterDependencies } => {
  const keyValueStore = createAsyncStorage("cuewren");
  const system = createSystem();
  const dependencies = {
    backendUrl,
    files,
    getInstallId: createInstallIdGetter(keyValueStore, system.createId()),
  };
  return {
    services: {
      api: createHttpApi(dependencies),
      files,
      keyValueStore,
      system,
    },
    dependencies,
  };
};
