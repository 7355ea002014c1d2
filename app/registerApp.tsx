import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import type { Services } from "@/src/services/services";

import App from "./App";

export const registerApp = (services: Services): void => {
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
};
