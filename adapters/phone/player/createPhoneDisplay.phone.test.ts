import {
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from "expo-brightness";
import { lockAsync, OrientationLock } from "expo-screen-orientation";
import { Appearance, Platform } from "react-native";

import { createPhoneDisplay } from "./createPhoneDisplay";

jest.mock("expo-brightness", () => ({
  getBrightnessAsync: jest.fn(async () => 0.4),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock("expo-screen-orientation", () => ({
  ...jest.requireActual("expo-screen-orientation"),
  lockAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test("restoreBrightness reverts every change", async () => {
  const display = createPhoneDisplay();
  await display.setBrightness(0.8);
  await display.setBrightness(0.9);
  await display.restoreBrightness();

  if (Platform.OS === "android")
    expect(restoreSystemBrightnessAsync).toHaveBeenCalled();
  else expect(setBrightnessAsync).toHaveBeenLastCalledWith(0.4);
});

test("restoreBrightness leaves an unchanged brightness alone", async () => {
  await createPhoneDisplay().restoreBrightness();
  expect(setBrightnessAsync).not.toHaveBeenCalled();
  expect(restoreSystemBrightnessAsync).not.toHaveBeenCalled();
});

test("full screen locks landscape and notifies listeners", async () => {
  const display = createPhoneDisplay();
  const listener = jest.fn();
  display.addFullScreenListener(listener);
  await display.setFullScreen(true);

  expect(lockAsync).toHaveBeenCalledWith(OrientationLock.LANDSCAPE);
  expect(listener).toHaveBeenCalledWith(true);
});

test.each([
  ["dark", "dark"],
  ["system", "unspecified"],
])("the %s theme sets the native color scheme to %s", (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  createPhoneDisplay().setColorScheme(theme);
  expect(setColorScheme).toHaveBeenCalledWith(expected);
});
