import { buildLoadedTrack } from "@/test/support/records";

import { getAudioExtractRange, getClipRange } from "./clipRange";

const MEDIA_DURATION_MS = 100_000;

test.each([
  ["takes 150 ms of padding", [[1000, 3000]], 0, [1000, 3150]],
  ["applies the offset", [[1000, 3000]], 2000, [3000, 5150]],
  [
    "stops at the next cue",
    [
      [1000, 3000],
      [3050, 4000],
    ],
    0,
    [1000, 3050],
  ],
  ["pads a 0.6 s line to 1 s", [[5000, 5600]], 0, [4875, 5875]],
  ["pads forwards at the media's start", [[0, 600]], 0, [0, 1000]],
  [
    "pads backwards at the media's end",
    [[99_700, 101_000]],
    0,
    [99_000, 100_000],
  ],
  ["drops padding that would exceed 60 s", [[0, 60_000]], 0, [0, 60_000]],
  ["keeps the length of cues over 60 s", [[0, 60_001]], 0, [0, 60_001]],
  ["is empty before the media", [[1000, 3000]], -5000, [0, 0]],
  ["is empty after the media", [[101_000, 103_000]], 0, [100_000, 100_000]],
])("a clip %s", (_description, rows, offsetMs, [startMs, endMs]) => {
  const track = buildLoadedTrack(rows, { offsetMs });
  expect(getClipRange(track, [track.cues[0]], MEDIA_DURATION_MS)).toEqual({
    startMs,
    endMs,
  });
});

test.each([
  ["takes the offset and the padding", [1000, 3000], [3000, 5150]],
  ["ends after 30 s", [1000, 45_000], [3000, 33_000]],
])("an audio extract %s", (_description, row, [startMs, endMs]) => {
  const track = buildLoadedTrack([row], { offsetMs: 2000 });
  expect(getAudioExtractRange(track, track.cues[0], MEDIA_DURATION_MS)).toEqual(
    { startMs, endMs },
  );
});
