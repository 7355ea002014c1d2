import { buildLoadedTrack } from "@/test/support/records";

import { createSelectedLine } from "./selectedLine";

test("a selected line has media times and the paired text of the other track", () => {
  const tracks = {
    a: buildLoadedTrack([[8000, 10_000, "hola"]], {
      language: "es",
      offsetMs: 2000,
    }),
    b: buildLoadedTrack([
      [8000, 10_100, "earlier"],
      [10_100, 12_000, "hello"],
    ]),
  };
  expect(
    createSelectedLine({
      mediaId: "media-1",
      tracks,
      slot: "a",
      cue: tracks.a.cues[0],
    }),
  ).toMatchObject({
    language: "es",
    startMs: 10_000,
    endMs: 12_000,
    pairedText: "hello",
  });
});
