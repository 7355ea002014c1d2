export const buildMediaItem = (overrides = {}) => ({
  id: "media-1",
  uri: "app://media/media-1.mp4",
  source: "local",
  title: "Film",
  durationMs: 60_000,
  lastPositionMs: 0,
  folderId: null,
  addedAt: "2027-01-01T00:00:00.000Z",
  lastPlayedAt: null,
  thumbnailUri: null,
  convertedUri: null,
  hasVideo: true,
  audioTracks: [{ language: "und", label: null }],
  ...overrides,
});

/** Each row is `[startMs, endMs, text, otherFields]`; the last two are optional. */
export const buildCues = (rows) =>
  rows.map(([startMs, endMs, text = "line", otherFields]) => ({
    startMs,
    endMs,
    text,
    ...otherFields,
  }));

export const buildLoadedTrack = (
  rows,
  { id = "track-1", language = "en", offsetMs = 0 } = {},
) => ({
  id,
  language,
  offsetMs,
  cues: buildCues(rows).map((cue, index) => ({
    ...cue,
    id: `${id}:${index}`,
    trackId: id,
    index,
  })),
});
