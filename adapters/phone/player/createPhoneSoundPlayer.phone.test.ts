import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { CancellationError } from "@/src/domain/cancellation";

import { createPhoneSoundPlayer } from "./createPhoneSoundPlayer";

jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

/** `onPlay` stands for what happens after the native player has started. */
const startSound = (onPlay) => {
  const controller = new AbortController();
  const player = {
    addListener: jest.fn(),
    setPlaybackRate: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    play: () =>
      onPlay({ emitStatus: player.addListener.mock.calls[0][1], controller }),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player);
  const playback = createPhoneSoundPlayer().playSound("file:///line.m4a", {
    speed: 1,
    signal: controller.signal,
  });
  return { player, playback, controller };
};

const finishPlayback = ({ emitStatus }) => emitStatus({ didJustFinish: true });

beforeEach(() => jest.clearAllMocks());

test("leaves the audio session active for expo-video", async () => {
  await startSound(finishPlayback).playback;
  expect(createAudioPlayer).toHaveBeenCalledWith(
    { uri: "file:///line.m4a" },
    { keepAudioSessionActive: true },
  );
});

test("plays while the silent switch is on", async () => {
  await startSound(finishPlayback).playback;
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

test("rejects on a native playback error", async () => {
  const { playback } = startSound(({ emitStatus }) =>
    emitStatus({ error: "Source error" }),
  );
  await expect(playback).rejects.toThrow("Source error");
});

test("releases the native player on cancellation", async () => {
  const { player, playback } = startSound(({ controller }) =>
    controller.abort(),
  );
  await expect(playback).rejects.toThrow(CancellationError);
  expect(player.release).toHaveBeenCalledTimes(1);
});

test("creates no player when cancelled while the audio mode is being set", async () => {
  const { playback, controller } = startSound(finishPlayback);
  controller.abort();
  await expect(playback).rejects.toThrow(CancellationError);
  expect(createAudioPlayer).not.toHaveBeenCalled();
});
