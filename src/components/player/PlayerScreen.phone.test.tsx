import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { AppContextProvider } from "@/src/hooks/useAppContext";
import { createTestContext, seedMediaItem, seedTrack } from "@/test/support/createTestContext";

import SheetHost from "../ui/SheetHost";
import PlayerScreen from "./PlayerScreen";

jest.mock("expo-video", () => ({ VideoView: () => null }));
jest.mock("expo-network", () => ({ useNetworkState: () => ({}) }));

const MEDIA_INFO = { durationMs: 60_000, isSeekable: true, aspectRatio: 16 / 9, canBoostVolume: true, audioTracks: [] };
const Stack = createNativeStackNavigator();

/** Every method that `overrides` lacks is an asynchronous no-op. */
const createStub = (overrides) =>
  new Proxy(overrides, {
    get: (target, name) => (name in target || name === "then" ? target[name] : async () => undefined),
  });

/** Renders the Player for a stream and delivers `playerEvent` once the source has been requested. */
const renderPlayer = async (playerEvent) => {
  let reportSourceLoad;
  const sourceLoad = new Promise((resolve) => (reportSourceLoad = resolve));
  const context = await createTestContext({
    createPlayer: () =>
      createStub({ surface: {}, getPositionMs: () => 0, loadSource: (_source, onEvent) => reportSourceLoad(onEvent) }),
    display: createStub({ getBrightness: async () => 1, addFullScreenListener: () => () => undefined }),
  });
  const item = await seedMediaItem(context, { source: "stream", uri: "https://example.com/film.mp4" });
  await seedTrack(context, [[0, 5000, "Guten Morgen"]]);

  render(
    <AppContextProvider value={context}>
      <NavigationContainer>
        <Stack.Navigator screenLayout={({ children }) => <SheetHost>{children}</SheetHost>}>
          <Stack.Screen name="Player" component={PlayerScreen} initialParams={{ mediaId: item.id }} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppContextProvider>,
  );
  await act(async () => (await sourceLoad)(playerEvent));
};

test("pressing the displayed line opens its sheet", async () => {
  await renderPlayer({ type: "loaded", info: MEDIA_INFO });
  fireEvent(screen.getByTestId("picture"), "layout", { nativeEvent: { layout: { width: 390, height: 219 } } });
  fireEvent.press(await screen.findByTestId("subtitle-a"));
  expect(screen.getByRole("heading", { name: "Line at 0:00" })).toBeOnTheScreen();
});

test("line steps are disabled for a stream that cannot seek", async () => {
  await renderPlayer({ type: "loaded", info: { ...MEDIA_INFO, isSeekable: false } });
  expect(screen.getByRole("button", { name: "Next line" })).toBeDisabled();
});

test.each([
  [false, "Can't reach stream"],
  [true, "Can't play this media"],
])("a failure with isDecodeError %s displays '%s'", async (isDecodeError, expectedTitle) => {
  await renderPlayer({ type: "failed", isDecodeError });
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
