import { buildLoadedTrack } from "@/test/support/records";

import { EXTRACT_PADDING_MS, getCueRange } from "./cueRange";

test.each([
  ["pads the end", [], 5150],
  ["does not pad into the next cue", [[3100, 4000]], 5100],
  ["does not shorten a cue that the next one overlaps", [[2500, 4000]], 5000],
  ["pads into a sign", [[3000, 4000, "EXIT", { isSign: true }]], 5150],
])("the range of a cue with an offset %s", (_name, laterRows, endMs) => {
  const track = buildLoadedTrack([[1000, 3000], ...laterRows], {
    offsetMs: 2000,
  });
  expect(getCueRange(track, [track.cues[0]], EXTRACT_PADDING_MS)).toEqual({
    startMs: 3000,
    endMs,
  });
});

test("the range of several cues ends at the latest end", () => {
  const track = buildLoadedTrack([
    [1000, 5000],
    [2000, 3000],
  ]);
  expect(getCueRange(track, track.cues, 0)).toEqual({
    startMs: 1000,
    endMs: 5000,
  });
});
