import { setImmediate as waitForNextTask } from "node:timers/promises";
import { AppState } from "react-native";

import { CancellationError } from "@/src/domain/cancellation";

import { addForegroundRetry } from "./addForegroundRetry";

const listeners = new Set();

const setAppState = (state) => {
  AppState.currentState = state;
  listeners.forEach((listener) => listener(state));
};

/** Its first call passes through `appStates` and then fails. */
const createFailingEncoder = (appStates) =>
  jest.fn().mockImplementationOnce(async () => {
    appStates.forEach(setAppState);
    throw new Error("kVTInvalidSessionErr");
  });

beforeEach(() => {
  listeners.clear();
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

test.each(["convertMedia", "renderClip"])(
  "%s starts again after a visit to another app",
  async (method) => {
    const encode = createFailingEncoder(["background", "active"]);
    await addForegroundRetry({ [method]: encode })[method]({});
    expect(encode).toHaveBeenCalledTimes(2);
  },
);

test("the second attempt waits for the foreground", async () => {
  const renderClip = createFailingEncoder(["background"]);
  const rendering = addForegroundRetry({ renderClip }).renderClip({});
  await waitForNextTask();
  expect(renderClip).toHaveBeenCalledTimes(1);
  setAppState("active");
  await rendering;
  expect(renderClip).toHaveBeenCalledTimes(2);
});

test("a failure in the foreground is not retried", async () => {
  const renderClip = createFailingEncoder(["inactive", "active"]);
  await expect(
    addForegroundRetry({ renderClip }).renderClip({}),
  ).rejects.toThrow("kVTInvalidSessionErr");
});

test("the wait for the foreground can be cancelled", async () => {
  const renderClip = createFailingEncoder(["background"]);
  const controller = new AbortController();
  const rendering = addForegroundRetry({ renderClip }).renderClip(
    {},
    { signal: controller.signal },
  );
  await waitForNextTask();
  controller.abort();
  await expect(rendering).rejects.toThrow(CancellationError);
});
