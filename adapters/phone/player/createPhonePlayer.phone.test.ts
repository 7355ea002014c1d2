import { createVideoPlayer } from "expo-video";
import { Platform } from "react-native";

import { getPlaybackSupport } from "@/modules/playback-support/playbackSupportModule";
import { createFakeVideoPlayer } from "@/test/support/createFakeVideoPlayer";
import { PLAYER_CONTRACT, runPlayerCase } from "@/test/support/playerContract";

import { createPhonePlayer } from "./createPhonePlayer";

jest.mock("expo-video", () => ({ createVideoPlayer: jest.fn() }));
jest.mock("@/modules/playback-support/playbackSupportModule", () => ({
  getPlaybackSupport: jest.fn(),
}));

const booster = { setGain: jest.fn(), release: jest.fn() };
const timer = {
  startTimer: jest.fn(),
  release: jest.fn(),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
};

beforeEach(() => {
  jest.clearAllMocks();
  createVideoPlayer.mockImplementation(() =>
    createFakeVideoPlayer(Platform.OS),
  );
  getPlaybackSupport.mockReturnValue({
    VolumeBooster: jest.fn(() => booster),
    BackgroundTimer: jest.fn(() => timer),
  });
});

const runWithFile = (fileName, run) =>
  runPlayerCase(createPhonePlayer(), `https://media.example/${fileName}`, run);

test.each(PLAYER_CONTRACT)(
  "the phone player $name",
  async ({ fileName, run, expected }) => {
    expect(await runWithFile(fileName, run)).toEqual(expected);
  },
);

test.each([
  [0.5, 0.5, 1],
  [2, 1, 2],
])("volume %d is player volume %d and gain %d", (volume, playerVolume, gain) =>
  runWithFile("film.mp4", ({ player }) => {
    player.setVolume(volume);
    expect(player.surface.volume).toBe(playerVolume);
    expect(booster.setGain).toHaveBeenLastCalledWith(gain);
  }),
);

test("a speed set while paused applies on play, with the pitch preserved", () =>
  runWithFile("film.mp4", ({ player }) => {
    player.setSpeed(3);
    player.play();
    expect(player.surface).toMatchObject({
      playbackRate: 3,
      preservesPitch: true,
    });
  }));

test("audio track languages are BCP 47 tags", () =>
  runWithFile("film.mp4", ({ loadEvent }) => {
    expect(loadEvent.info.audioTracks).toEqual([
      { language: "pt-BR", label: "Original" },
      { language: "und", label: null },
    ]);
  }));

test("an audio track index that the source lacks keeps the selected track", () =>
  runWithFile("film.mp4", ({ player }) => {
    player.selectAudioTrack(1);
    player.selectAudioTrack(5);
    expect(player.surface.audioTrack.id).toBe("2");
  }));

test("background playback shows the media notification", () =>
  runWithFile("film.mp4", ({ player }) => {
    player.setBackgroundPlayback(true);
    expect(player.surface).toMatchObject({
      staysActiveInBackground: true,
      showNowPlayingNotification: true,
    });
  }));

test("the background timer emits a position event while paused", () =>
  runWithFile("film.mp4", ({ player, events }) => {
    player.requestPositionEvent(1000);
    expect(timer.startTimer).toHaveBeenCalledWith(1000);

    events.length = 0;
    const [, handleTimeout] = timer.addListener.mock.lastCall;
    handleTimeout();
    expect(events).toEqual([{ type: "position", positionMs: 0 }]);
  }));

test("HLS can be boosted on Android only", () =>
  runWithFile("index.m3u8?token=1", ({ loadEvent }) => {
    expect(loadEvent.info.canBoostVolume).toBe(Platform.OS === "android");
  }));
