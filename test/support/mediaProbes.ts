/** Builds a probe from codec names. `video` may instead be an object that overrides fields of an H.264 track. */
export const buildProbe = (container, video, audioCodecs, overrides = {}) => ({
  container,
  durationMs: 60_000,
  startMs: 0,
  hasVideo: video !== null,
  hasCoverArt: false,
  isVariableBitrateMp3: false,
  needsRemux: false,
  videoTrack: video && {
    codec: "h264",
    codecTag: "",
    pixelFormat: "8-bit",
    width: 1280,
    height: 720,
    displaySize: { width: 1280, height: 720 },
    hasPresentationTimestamps: true,
    ...(typeof video === "string" ? { codec: video } : video),
  },
  audioTracks: audioCodecs.map((codec) => ({
    codec,
    channelCount: 2,
    isDefault: true,
    language: "und",
    label: null,
  })),
  ...overrides,
});
