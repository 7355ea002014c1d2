import noop from "lodash/noop";
import { AppRegistry, PermissionsAndroid, Platform } from "react-native";

import {
  getBackgroundWorkModule,
  HEADLESS_TASK_KEY,
} from "@/modules/background-work/backgroundWorkModule";
import type { BackgroundExecution } from "@/src/services/backgroundExecution";
import type { System } from "@/src/services/system";

const ANDROID_13_API_LEVEL = 33;

/** Work that ends sooner does not interrupt the learner with the permission dialog. */
const PERMISSION_DELAY_MS = 3000;

/** Runs a foreground service while there is work. Without the permission, its notification is hidden. */
export const createAndroidExecution = (system: System): BackgroundExecution => {
  let permissionTimer: ReturnType<typeof setTimeout> | undefined;
  let canRequestPermission = Number(Platform.Version) >= ANDROID_13_API_LEVEL;

  // The service finishes the task, so its promise never settles.
  AppRegistry.registerHeadlessTask(
    HEADLESS_TASK_KEY,
    () => () => new Promise(noop),
  );

  const requestPermission = (): void => {
    if (!canRequestPermission || !system.isInForeground()) return;
    canRequestPermission = false;
    void PermissionsAndroid.request("android.permission.POST_NOTIFICATIONS");
  };

  return {
    requiresForeground: false,
    setWork(work) {
      if (work) {
        permissionTimer ??= setTimeout(requestPermission, PERMISSION_DELAY_MS);
        void getBackgroundWorkModule().startService(work);
      } else {
        clearTimeout(permissionTimer);
        permissionTimer = undefined;
        void getBackgroundWorkModule().stopService();
      }
    },
  };
};
