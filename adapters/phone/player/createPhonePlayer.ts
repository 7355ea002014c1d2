import { createVideoPlayer } from "expo-video";

import { getPlaybackSupport } from "@/modules/playback-support/playbackSupportModule";
import type { Player } from "@/src/services/player";

import { subscribeToVideoPlayer } from "./subscribeToVideoPlayer";

const POSITION_EVENT_INTERVAL_SECONDS = 0.2;

export const createPhonePlayer = (): Player => {
  const support = getPlaybackSupport();
  const videoPlayer = createVideoPlayer(null);
  support.enablePauseOnDisconnect?.(videoPlayer);
  const volumeBooster = new support.VolumeBooster(videoPlayer);
  const backgroundTimer = new support.BackgroundTimer();
  let removeListeners: (() => void) | undefined;
  let isPlayRequested = false;
  let speed = 1;

  const getPositionMs = (): number => videoPlayer.currentTime * 1000;

  // Setting playbackRate starts a paused player on iOS, so it is set only for playback.
  const setPlayRequested = (isRequested: boolean): void => {
    isPlayRequested = isRequested;
    if (isPlayRequested) videoPlayer.playbackRate = speed;
  };

  return {
    surface: videoPlayer,
    getPositionMs,
    requestPositionEvent: (delayMs) => backgroundTimer.startTimer(delayMs),

    loadSource({ url, title, artworkUrl }, onEvent) {
      const unsubscribe = subscribeToVideoPlayer(videoPlayer, url, (event) => {
        // The media notification starts and stops the player directly.
        if (event.type === "playingChanged")
          setPlayRequested(videoPlayer.playing);
        onEvent(event);
      });
      const timerSubscription = backgroundTimer.addListener("timeout", () =>
        onEvent({ type: "position", positionMs: getPositionMs() }),
      );
      removeListeners = () => {
        unsubscribe();
        timerSubscription.remove();
        removeListeners = undefined;
      };

      videoPlayer.preservesPitch = true;
      videoPlayer.timeUpdateEventInterval = POSITION_EVENT_INTERVAL_SECONDS;
      videoPlayer
        .replaceAsync({
          uri: url,
          metadata: { title, artwork: artworkUrl ?? undefined },
        })
        .catch(() => {
          if (removeListeners)
            onEvent({ type: "failed", isDecodeError: false });
        });
    },
    play() {
      setPlayRequested(true);
      videoPlayer.play();
    },
    pause() {
      setPlayRequested(false);
      videoPlayer.pause();
    },
    seekTo(positionMs) {
      videoPlayer.currentTime = positionMs / 1000;
    },
    setSpeed(newSpeed) {
      speed = newSpeed;
      if (isPlayRequested) videoPlayer.playbackRate = speed;
    },
    setVolume(volume) {
      videoPlayer.volume = Math.min(volume, 1);
      volumeBooster.setGain(Math.max(volume, 1));
    },
    selectAudioTrack(index) {
      // Assigning null would disable audio.
      const track = videoPlayer.availableAudioTracks[index];
      if (track) videoPlayer.audioTrack = track;
    },
    setBackgroundPlayback(isEnabled) {
      videoPlayer.staysActiveInBackground = isEnabled;
      videoPlayer.showNowPlayingNotification = isEnabled;
    },
    release() {
      removeListeners?.();
      backgroundTimer.release();
      volumeBooster.release();
      videoPlayer.release();
    },
  };
};
