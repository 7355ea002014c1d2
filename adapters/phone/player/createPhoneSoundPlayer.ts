import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
} from "expo-audio";

import { throwIfCancelled } from "@/src/domain/cancellation";
import { rejectOnAbort } from "@/src/domain/rejectOnAbort";
import type { SoundPlayer } from "@/src/services/soundPlayer";

const playToEnd = (player: AudioPlayer): Promise<void> =>
  new Promise((resolve, reject) => {
    player.addListener("playbackStatusUpdate", ({ didJustFinish, error }) => {
      if (error) reject(new Error(`expo-audio failed: ${error}`));
      else if (didJustFinish) resolve();
    });
    player.play();
  });

/** On iOS, expo-audio and expo-video share the app's one AVAudioSession. */
export const createPhoneSoundPlayer = (): SoundPlayer => ({
  async playSound(url, { speed, signal }) {
    // This selects the `playback` category, as expo-video does. The silent switch mutes the default one.
    await setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: "doNotMix",
    });
    throwIfCancelled(signal);
    // By default expo-audio deactivates the session 100 ms after a sound, which stops a playing video.
    const player = createAudioPlayer(
      { uri: url },
      { keepAudioSessionActive: true },
    );
    try {
      player.shouldCorrectPitch = true;
      player.setPlaybackRate(speed, "high");
      await rejectOnAbort(playToEnd(player), signal);
    } finally {
      // Pausing gives up Android's audio focus.
      player.pause();
      player.remove();
      player.release();
    }
  },
});
