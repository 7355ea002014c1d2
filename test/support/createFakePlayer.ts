const MEDIA_INFO = {
  durationMs: 60_000,
  isSeekable: true,
  aspectRatio: 16 / 9,
  canBoostVolume: true,
  audioTracks: [],
};

/** A Player whose position follows `performance.now()`, for Jest's fake timers. Its settings are readable properties. */
export const createFakePlayer = (infoOverrides = {}) => {
  let anchor = { positionMs: 0, timeMs: 0 };
  const setAnchor = (positionMs) =>
    (anchor = { positionMs, timeMs: performance.now() });
  const setPlaying = (isPlaying) => {
    setAnchor(player.getPositionMs());
    player.isPlaying = isPlaying;
  };

  const player = {
    surface: {},
    isPlaying: false,
    speed: 1,
    getPositionMs: () =>
      anchor.positionMs +
      (player.isPlaying
        ? (performance.now() - anchor.timeMs) * player.speed
        : 0),
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    seekTo: setAnchor,
    setSpeed: (speed) => (player.speed = speed),
    setVolume: (volume) => (player.volume = volume),
    selectAudioTrack: (index) => (player.audioTrackIndex = index),
    setBackgroundPlayback: (isEnabled) =>
      (player.isBackgroundEnabled = isEnabled),
    loadSource(source, onEvent) {
      player.source = source;
      player.emitEvent = onEvent;
      player.intervalId = setInterval(
        () => onEvent({ type: "position", positionMs: player.getPositionMs() }),
        250,
      );
      onEvent({ type: "loaded", info: { ...MEDIA_INFO, ...infoOverrides } });
    },
    release() {
      setPlaying(false);
      clearInterval(player.intervalId);
    },
  };
  return player;
};
