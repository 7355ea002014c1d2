import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import {
  act,
  configure,
  fireEventAsync,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { AppState } from "react-native";

import { loadEditorSource } from "@/src/actions/editor/storedDraft";
import { AppContextProvider } from "@/src/hooks/useAppContext";
import { createFakePlayer } from "@/test/support/createFakePlayer";
import {
  createTestContext,
  seedMediaItem,
  seedTrack,
} from "@/test/support/createTestContext";

import EditorScreen from "./EditorScreen";

jest.mock("@shopify/flash-list", () => ({
  FlashList: jest.requireActual("react-native").FlatList,
}));
jest.mock("expo-video", () => ({ VideoView: () => null }));
jest.mock("@/src/hooks/premium/usePremiumGate", () => ({
  usePremiumGate: () => ({ isLocked: false }),
}));
jest.mock("../ui/AppIcon", () => () => null);

configure({ asyncUtilTimeout: 20_000 });

const Stack = createNativeStackNavigator();

/** Opens a cue from 1 s to 3 s in a track with an offset of +2 s, and waits for the media. */
const renderEditor = async () => {
  const player = createFakePlayer();
  const context = await createTestContext({ createPlayer: () => player });
  const item = await seedMediaItem(context, {
    source: "stream",
    uri: "https://example.com/film.mp4",
  });
  const track = await seedTrack(context, [[1000, 3000]], { offsetMs: 2000 });
  render(
    <AppContextProvider value={context}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen
            name="Editor"
            component={EditorScreen}
            initialParams={{ mediaId: item.id, trackId: track.id }}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </AppContextProvider>,
  );
  await waitFor(() => expect(screen.getByLabelText("Hear")).toBeEnabled());
  return { context, player, track };
};

test("the preview seeks to the line's start plus the offset", async () => {
  const { player } = await renderEditor();

  expect(player.getPositionMs()).toBe(3000);
});

test("a time set from the playhead excludes the offset", async () => {
  await renderEditor();

  await fireEventAsync.press(screen.getByLabelText("0.1 seconds later"));
  await fireEventAsync.press(screen.getByLabelText("Set start from playhead"));

  expect(screen.getByLabelText("Start")).toHaveDisplayValue("0:01.100");
});

test("moving to the background stores the draft at once", async () => {
  const { context, track } = await renderEditor();
  await fireEventAsync.changeText(screen.getByLabelText("Text"), "Guten Tag");

  for (const [, listener] of AppState.addEventListener.mock.calls)
    await act(() => listener("background"));

  const { restoredDraft } = await loadEditorSource(context, track.id);
  expect(restoredDraft.cues[0].text).toBe("Guten Tag");
});
