import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { readFileSync } from "node:fs";
import { AppRegistry, PermissionsAndroid, Platform } from "react-native";

import { createAndroidExecution } from "./createAndroidExecution";
import { createIosExecution } from "./createIosExecution";

const mockNativeModule = {
  startService: jest.fn(),
  stopService: jest.fn(),
  setHasWork: jest.fn(),
};
jest.mock("expo", () => ({ requireNativeModule: () => mockNativeModule }));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const SERVICE_SOURCE_PATH =
  "modules/background-work/android/src/main/java/app/cuewren/backgroundwork/BackgroundWorkService.kt";

const WORK = {
  title: "Converting",
  detail: "",
  progress: null,
  hasCast: false,
  hasTasks: true,
};

let screenLockTags;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  screenLockTags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) =>
    screenLockTags.add(tag),
  );
  deactivateKeepAwake.mockImplementation(async (tag) =>
    screenLockTags.delete(tag),
  );
});

afterEach(() => jest.useRealTimers());

describe("Android", () => {
  const createExecution = ({ apiLevel = 35, isInForeground = true } = {}) => {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
    jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
    jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("denied");
    return createAndroidExecution({ isInForeground: () => isInForeground });
  };

  const runWork = (execution, durationMs) => {
    execution.setWork(WORK);
    jest.advanceTimersByTime(durationMs);
    execution.setWork(null);
  };

  test("passes the work to the service", () => {
    createExecution().setWork(WORK);
    expect(mockNativeModule.startService).toHaveBeenCalledWith(WORK);
  });

  test("stops the service when the work ends", () => {
    runWork(createExecution(), 100);
    expect(mockNativeModule.stopService).toHaveBeenCalledTimes(1);
  });

  test("registers the headless task that the service starts", () => {
    createExecution();
    const [taskKey] = AppRegistry.registerHeadlessTask.mock.lastCall;
    expect(readFileSync(SERVICE_SOURCE_PATH, "utf8")).toContain(
      `HEADLESS_TASK_KEY = "${taskKey}"`,
    );
  });

  test("requests the notification permission once", () => {
    const execution = createExecution();
    runWork(execution, 10_000);
    runWork(execution, 10_000);
    expect(PermissionsAndroid.request.mock.calls).toEqual([
      ["android.permission.POST_NOTIFICATIONS"],
    ]);
  });

  test.each([
    ["for short work", {}, 1000],
    ["before Android 13", { apiLevel: 32 }, 10_000],
    ["while the app is hidden", { isInForeground: false }, 10_000],
  ])("requests no permission %s", (_name, options, durationMs) => {
    runWork(createExecution(options), durationMs);
    jest.runAllTimers();
    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  });
});

describe("iOS", () => {
  const reportWork = async (reports) => {
    const execution = createIosExecution();
    for (const work of reports) execution.setWork(work);
    await jest.runAllTimersAsync();
  };

  test("tells the native module whether there is work", async () => {
    await reportWork([WORK, null]);
    expect(mockNativeModule.setHasWork.mock.calls).toEqual([[true], [false]]);
  });

  test("holds one screen lock while the work changes", async () => {
    await reportWork([WORK, { ...WORK, progress: 0.5 }]);
    expect(screenLockTags.size).toBe(1);
  });

  test("lets the screen sleep when the work ends", async () => {
    await reportWork([WORK, null]);
    expect(screenLockTags.size).toBe(0);
  });
});
