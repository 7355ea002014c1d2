import { CancellationError } from "@/src/domain/cancellation";
import { rejectOnAbort } from "@/src/domain/rejectOnAbort";
import type { SoundPlayer } from "@/src/services/soundPlayer";

const playToEnd = (audio: HTMLAudioElement): Promise<void> =>
  new Promise((resolve, reject) => {
    // "pause" is dispatched at the end of the file, and when a media key stops playback.
    audio.onpause = () => resolve();
    audio.onerror = () =>
      reject(new Error(`Audio element failed: ${audio.error?.message}`));
    audio
      .play()
      .catch((error: DOMException) =>
        reject(
          error.name === "NotAllowedError" ? new CancellationError() : error,
        ),
      );
  });

/** expo-audio's web player discards the promise of `play()`, so it cannot report blocked autoplay. */
export const createBrowserSoundPlayer = (): SoundPlayer => ({
  async playSound(url, { speed, signal }) {
    const audio = new Audio(url);
    audio.playbackRate = speed;
    try {
      await rejectOnAbort(playToEnd(audio), signal);
    } finally {
      // Loading without a source stops playback and frees the decoder.
      audio.removeAttribute("src");
      audio.load();
    }
  },
});
