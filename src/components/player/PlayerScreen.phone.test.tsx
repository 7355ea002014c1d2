import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from "@testing-library/react-native";

import { AppContextProvider } from "@/src/hooks/useAppContext";
import { createFakePlayer } from "@/test/support/createFakePlayer";
import {
  createTestContext,
  seedMediaItem,
  seedTrack,
} from "@/test/support/createTestContext";

import PlayerScreen from "./PlayerScreen";
import SheetHost from "../ui/SheetHost";

jest.mock("@shopify/flash-list", () => ({ FlashList: () => null }));
jest.mock("expo-video", () => ({ VideoView: () => null }));
jest.mock("expo-network", () => ({ useNetworkState: () => ({}) }));

configure({ asyncUtilTimeout: 20_000 });

const Stack = createNativeStackNavigator();

const DISPLAY = {
  getBrightness: async () => 1,
  restoreBrightness: async () => undefined,
  setFullScreen: async () => undefined,
  addFullScreenListener: () => jest.fn(),
  keepScreenAwake: () => jest.fn(),
};

/** Renders the Player for a stream and pauses it once it has loaded. */
const renderPlayer = async (mediaInfoOverrides = {}, itemOverrides = {}) => {
  const player = createFakePlayer(mediaInfoOverrides);
  const context = await createTestContext({
    createPlayer: () => player,
    display: DISPLAY,
  });
  const item = await seedMediaItem(context, {
    source: "stream",
    uri: "https://example.com/film.mp4",
    ...itemOverrides,
  });
  await seedTrack(context, [[0, 60_000, "Guten Morgen"]]);

  render(
    <AppContextProvider value={context}>
      <NavigationContainer>
        <Stack.Navigator
          screenLayout={({ children }) => <SheetHost>{children}</SheetHost>}
        >
          <Stack.Screen
            name="Player"
            component={PlayerScreen}
            initialParams={{ mediaId: item.id }}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </AppContextProvider>,
  );
  const pauseButton = await screen.findByLabelText("Pause");
  await act(async () => fireEvent.press(pauseButton));
  return { context, player };
};

test("pressing the displayed line opens its sheet", async () => {
  await renderPlayer();
  fireEvent(screen.getByTestId("picture"), "layout", {
    nativeEvent: { layout: { width: 390, height: 219 } },
  });
  fireEvent.press(await screen.findByTestId("subtitle-a"));
  expect(
    screen.getByRole("heading", { name: "Line at 0:00" }),
  ).toBeOnTheScreen();
});

test("line steps are disabled for a stream that cannot seek", async () => {
  await renderPlayer({ isSeekable: false });
  expect(screen.getByRole("button", { name: "Next line" })).toBeDisabled();
});

test("a running generation job displays its progress", async () => {
  const { context } = await renderPlayer();
  const job = {
    id: "job-1",
    mediaId: "media-1",
    model: "fast",
    language: "auto",
    state: "running",
    progress: 0.42,
    error: null,
  };
  await act(async () =>
    context.database.records.setState({
      generationJobs: new Map([[job.id, job]]),
    }),
  );
  expect(
    screen.getByRole("progressbar", { name: "Generating subtitles" }),
  ).toHaveAccessibilityValue({ now: 42 });
});

test("choosing an audio track selects it in the player", async () => {
  const { player } = await renderPlayer({
    audioTracks: [
      { language: "de", label: null },
      { language: "es", label: null },
    ],
  });
  fireEvent.press(screen.getByLabelText("Sound and picture"));
  fireEvent.press(screen.getByRole("radio", { name: "Spanish" }));
  await screen.findByRole("radio", { name: "Spanish", checked: true });
  expect(player.audioTrackIndex).toBe(1);
});

test("pressing the current chapter opens the list of chapters", async () => {
  const chapters = [
    { startMs: 0, title: "Ankunft" },
    { startMs: 50_000, title: "Nr. 34" },
  ];
  await renderPlayer({}, { chapters });
  fireEvent.press(screen.getByText("Ankunft"));
  expect(screen.getByRole("heading", { name: "Chapters" })).toBeOnTheScreen();
});

test("choosing a sleep timer displays its remaining time", async () => {
  await renderPlayer({ aspectRatio: null }, { hasVideo: false });
  fireEvent.press(screen.getByLabelText("Sleep timer"));
  fireEvent.press(screen.getByRole("radio", { name: "30 minutes" }));
  expect(await screen.findByText("30 min")).toBeOnTheScreen();
});

test.each([
  [false, "Can't reach stream"],
  [true, "Can't play this media"],
])(
  "a failure with isDecodeError %s displays '%s'",
  async (isDecodeError, expectedTitle) => {
    const { player } = await renderPlayer();
    act(() => player.emitEvent({ type: "failed", isDecodeError }));
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  },
);
