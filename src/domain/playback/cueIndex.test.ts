import fc from "fast-check";

import { buildLoadedTrack } from "@/test/support/records";

import { createCueIndex } from "./cueIndex";

const trackArbitrary = fc
  .tuple(
    fc.array(fc.tuple(fc.nat(100), fc.integer({ min: 1, max: 60 })), {
      maxLength: 40,
      size: "max",
    }),
    fc.integer({ min: -20, max: 20 }),
  )
  .map(([timings, offsetMs]) =>
    buildLoadedTrack(
      timings
        .map(([startMs, durationMs]) => [startMs, startMs + durationMs])
        .sort((first, second) => first[0] - second[0]),
      { offsetMs },
    ),
  );

test("a cue is active from its start up to, but not including, its end", () => {
  fc.assert(
    fc.property(trackArbitrary, fc.nat(180), (track, positionMs) => {
      const expected = track.cues.filter(
        (cue) =>
          cue.startMs + track.offsetMs <= positionMs &&
          positionMs < cue.endMs + track.offsetMs,
      );
      expect(createCueIndex(track).findCues(positionMs, positionMs)).toEqual(
        expected,
      );
    }),
  );
});

test("the next change is the first cue boundary after the position", () => {
  fc.assert(
    fc.property(trackArbitrary, fc.nat(180), (track, positionMs) => {
      const laterBoundariesMs = track.cues
        .flatMap((cue) => [
          cue.startMs + track.offsetMs,
          cue.endMs + track.offsetMs,
        ])
        .filter((boundaryMs) => boundaryMs > positionMs);
      expect(createCueIndex(track).findNextChangeMs(positionMs)).toBe(
        Math.min(...laterBoundariesMs),
      );
    }),
  );
});

test("a look-up reads few of 100,000 cues although the first cue spans them all", () => {
  const rows = Array.from({ length: 99_999 }, (_, index) => [
    index * 10,
    index * 10 + 9,
  ]);
  const track = buildLoadedTrack([[0, 1_000_000], ...rows]);
  let readCount = 0;
  const cues = new Proxy(track.cues, {
    get(target, key) {
      readCount++;
      return target[key];
    },
  });
  const index = createCueIndex({ ...track, cues });

  readCount = 0;
  expect(index.findCues(900_005, 900_005)).toHaveLength(2);
  expect(readCount).toBeLessThan(25);
});
