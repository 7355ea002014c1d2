import { EventEmitter } from "node:events";

const DURATION_SECONDS = 30;
const TICK_MS = 10;
const AUDIO_TRACKS = [
  { id: "1", language: "pt_BR", name: "Original" },
  { id: "2", language: null },
];

/** A stand-in for expo-video's native player, with the event order of its Kotlin and Swift sources. */
export const createFakeVideoPlayer = (platform) => {
  const emitter = new EventEmitter();
  const emitLater = (name, payload = {}) =>
    setTimeout(() => emitter.emit(name, payload));
  let positionSeconds = 0;
  let rate = 1;

  const setPlaying = (isPlaying) => {
    if (videoPlayer.playing !== isPlaying)
      emitLater("playingChange", { isPlaying });
    videoPlayer.playing = isPlaying;
  };

  const intervalId = setInterval(() => {
    if (videoPlayer.playing)
      positionSeconds = Math.min(
        DURATION_SECONDS,
        positionSeconds + (TICK_MS / 1000) * rate,
      );
    if (videoPlayer.playing && positionSeconds === DURATION_SECONDS) {
      emitLater("playToEnd");
      setPlaying(false);
    }
    // Android's clock runs while paused; iOS observes the media's timeline.
    if (
      videoPlayer.timeUpdateEventInterval > 0 &&
      (videoPlayer.playing || platform === "android")
    )
      emitLater("timeUpdate", { currentTime: positionSeconds });
  }, TICK_MS);

  const videoPlayer = {
    playing: false,
    isLive: false,
    duration: 0,
    timeUpdateEventInterval: 0,
    availableAudioTracks: AUDIO_TRACKS,
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    release: () => clearInterval(intervalId),
    addListener(name, listener) {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    },
    async replaceAsync({ uri }) {
      emitLater("statusChange", { status: "loading" });
      if (uri.includes("missing")) {
        emitLater("statusChange", {
          status: "error",
          error: { message: "Response code: 404" },
        });
        return;
      }
      emitLater("sourceLoad", {
        availableAudioTracks: AUDIO_TRACKS,
        availableVideoTracks: uri.endsWith(".mp3")
          ? []
          : [{ size: { width: 160, height: 90 } }],
      });
      setTimeout(() => (videoPlayer.duration = DURATION_SECONDS));
      emitLater("statusChange", { status: "readyToPlay" });
    },
    get playbackRate() {
      return rate;
    },
    set playbackRate(newRate) {
      rate = newRate;
      if (platform === "ios") setPlaying(true);
    },
    get currentTime() {
      return positionSeconds;
    },
    set currentTime(newPositionSeconds) {
      const wasPlaying = videoPlayer.playing;
      positionSeconds = newPositionSeconds;
      emitLater("statusChange", { status: "loading" });
      setPlaying(false);
      emitLater("statusChange", { status: "readyToPlay" });
      setPlaying(wasPlaying);
      emitLater("timeUpdate", { currentTime: positionSeconds });
    },
  };
  return videoPlayer;
};
