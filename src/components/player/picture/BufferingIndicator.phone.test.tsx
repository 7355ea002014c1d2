import { render, screen } from "@testing-library/react-native";
import { createStore } from "zustand";

import { getAudioTrackTaskKey } from "@/src/actions/media/prepareAudioTrack";
import { AppContextProvider } from "@/src/hooks/useAppContext";
import { createTestContext } from "@/test/support/createTestContext";

import BufferingIndicator from "./BufferingIndicator";

test("loading displays the progress of an audio track copy", async () => {
  const context = await createTestContext();
  const session = { store: createStore(() => ({ status: "loading" })) };
  context.tasks.setState({
    [getAudioTrackTaskKey("media-1")]: { label: "Preparing", progress: 0.4 },
  });

  render(
    <AppContextProvider value={context}>
      <BufferingIndicator session={session} mediaId="media-1" />
    </AppContextProvider>,
  );

  expect(screen.getByText("Preparing · 40%")).toBeOnTheScreen();
});
