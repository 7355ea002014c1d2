import { act, renderHook, waitFor } from "@testing-library/react-native";

import { updatePlayerPrefs } from "@/src/actions/updatePreferences";
import { createPlaybackContext } from "@/test/support/createPlaybackContext";
import { seedTrack } from "@/test/support/createTestContext";

import { AppContextProvider } from "../useAppContext";
import { usePlaybackSession } from "./usePlaybackSession";

jest.mock("@react-navigation/native", () => ({
  useIsFocused: () => true,
  useNavigation: () => ({}),
}));

const renderSession = async (prefs = {}) => {
  const { context, getPlayer } = await createPlaybackContext();
  await seedTrack(context, [[50_000, 51_000]]);
  await updatePlayerPrefs(context, "media-1", prefs);
  const allowSleep = jest.fn();
  context.services.display = { keepScreenAwake: jest.fn(() => allowSleep) };

  const useSession = jest.fn(() => usePlaybackSession("media-1"));
  const { result } = renderHook(useSession, {
    wrapper: ({ children }) => (
      <AppContextProvider value={context}>{children}</AppContextProvider>
    ),
  });
  await waitFor(() => expect(getPlayer().isPlaying).toBe(true));
  return {
    context,
    session: result.current,
    getPlayer,
    useSession,
    allowSleep,
  };
};

test("playback does not re-render the component that owns the session", async () => {
  const { session, useSession } = await renderSession();
  useSession.mockClear();
  await act(async () => session.seekTo(50_500));
  await act(async () => session.pause());
  expect(useSession).not.toHaveBeenCalled();
});

test("the screen is kept awake only while playing", async () => {
  const { context, session, allowSleep } = await renderSession();
  expect(context.services.display.keepScreenAwake).toHaveBeenCalledTimes(1);
  expect(allowSleep).not.toHaveBeenCalled();
  await act(async () => session.pause());
  expect(allowSleep).toHaveBeenCalledTimes(1);
});

test("a change of preferences reaches the player", async () => {
  const { context, getPlayer } = await renderSession();
  await act(() => updatePlayerPrefs(context, "media-1", { speed: 0.5 }));
  expect(getPlayer().speed).toBe(0.5);
});

test("a stored auto mode is off for a free learner", async () => {
  const { getPlayer } = await renderSession({ autoSkip: true });
  expect(getPlayer().getPositionMs()).toBeLessThan(50_000);
});
