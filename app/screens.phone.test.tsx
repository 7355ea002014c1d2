import { timeoutManager } from "@tanstack/react-query";
import { configure, renderAsync, screen } from "@testing-library/react-native";
import { Appearance, Linking } from "react-native";

import { createPhoneDisplay } from "@/adapters/phone/player/createPhoneDisplay";
import { createFakeCaster } from "@/dev/stand-ins/createFakeCaster";
import { createFakeSpeechServices } from "@/dev/stand-ins/createFakeSpeechServices";
import { DEFAULT_SETTINGS } from "@/src/data/settings";
import { SINGLETON_ID } from "@/src/storage/tables";
import { createFakePlayer } from "@/test/support/createFakePlayer";
import { seedMediaItem, seedTrack } from "@/test/support/createTestContext";
import { buildProbe } from "@/test/support/mediaProbes";
import { createPremiumContext } from "@/test/support/premiumContext";
import { seedSavedLine } from "@/test/support/savedLines";

import App from "./App";
import { LINKING } from "./linking";

// FlashList renders no rows until the native side has measured it.
jest.mock("@shopify/flash-list", () => ({
  FlashList: jest.requireActual("react-native").FlatList,
}));
jest.mock("expo-network", () => ({ useNetworkState: () => ({}) }));
jest.mock("expo-video", () => ({ VideoView: () => null }));

configure({ asyncUtilTimeout: 20_000 });

// The query cache's garbage collection timers would keep Jest running for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

/** Each row is a route, its deep link's path, and text that appears once its content has loaded. */
const SCREENS = [
  ["Home", "", "Film"],
  ["Home", "stream", "No streams yet"],
  ["Home", "learn", "All topics"],
  ["Player", "watch/media-1", "Buenos días."],
  ["Generate", "watch/media-1/generate", "Generate subtitles"],
  ["Translate", "watch/media-1/translate", "Translate"],
  ["Editor", "watch/media-1/edit/track-1", "Line 1 of 1"],
  ["Export", "watch/media-1/export", /SRT/],
  ["Sync", "watch/media-1/sync", "Sync to the speech"],
  ["Clip", "watch/media-1/clip/a/0", "Render"],
  ["Cast", "watch/media-1/cast", "Bedroom TV"],
  ["Clips", "clips", "No clips yet"],
  ["Saved", "saved", "Mañana hablamos."],
  ["Review", "saved/review", "Show answer"],
  ["Settings", "settings", "Dictionaries"],
  ["Dictionaries", "settings/dictionaries", "Look up any word, offline"],
  ["Storage", "settings/storage", "Imported media"],
  ["Privacy", "settings/privacy", "Privacy"],
  ["Licences", "settings/licences", "Licences"],
  ["Paywall", "premium", "You have Premium"],
];

/** A subscriber's library with one film, one track and one saved line. */
const createSeededContext = async () => {
  const context = await createPremiumContext();
  const { uri } = await seedMediaItem(context);
  await context.services.files.writeFile(uri, Uint8Array.of(0));
  await seedTrack(context, [[0, 5000, "Buenos días."]], {
    id: "track-1",
    language: "es",
  });
  await seedSavedLine(context);
  return context;
};

const launchApp = ({ services }, linkPath) => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`cuewren://${linkPath}`);
  return renderAsync(
    <App
      services={{
        ...services,
        ...createFakeSpeechServices(),
        caster: createFakeCaster(),
        createPlayer: createFakePlayer,
        display: createPhoneDisplay(),
        media: { probeMedia: async () => buildProbe("mp4", "h264", ["aac"]) },
        soundPlayer: { playSound: async () => undefined },
      }}
    />,
  );
};

const setIntervalSpy = jest.spyOn(globalThis, "setInterval");

// The entitlement's intervals last for the lifetime of the app, so unmounting does not stop them.
afterEach(() => {
  for (const { value } of setIntervalSpy.mock.results) clearInterval(value);
});

test("every route has a row in SCREENS", () => {
  expect(new Set(SCREENS.map(([route]) => route))).toEqual(
    new Set(Object.keys(LINKING.config.screens)),
  );
});

test.each(SCREENS)(
  "%s renders at /%s",
  async (_route, linkPath, expectedText) => {
    await launchApp(await createSeededContext(), linkPath);
    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
    expect(
      screen.queryByText("This screen stopped working", {
        includeHiddenElements: true,
      }),
    ).toBeNull();
  },
);

test("the theme setting reaches native controls", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  const context = await createSeededContext();
  await context.database.runTransaction((transaction) =>
    transaction.putRecord("settings", SINGLETON_ID, {
      ...DEFAULT_SETTINGS,
      theme: "dark",
    }),
  );
  await launchApp(context, "");
  await screen.findByText("Film");
  expect(setColorScheme).toHaveBeenLastCalledWith("dark");
});
