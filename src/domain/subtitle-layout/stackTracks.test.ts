import fc from "fast-check";
import sum from "lodash/sum";

import { stackTracks } from "./stackTracks";

const stackPositions = (positionA, positionB) =>
  stackTracks([
    { slot: "a", style: { verticalPos: positionA } },
    { slot: "b", style: { verticalPos: positionB } },
  ]);

const getSlots = ({ rows }) => rows.map(({ track }) => track.slot);

test("the track with the lower verticalPos is on top", () => {
  expect(getSlots(stackPositions(1, 0))).toEqual(["b", "a"]);
});

test("track A is above track B at the same verticalPos", () => {
  expect(getSlots(stackPositions(0.5, 0.5))).toEqual(["a", "b"]);
});

test("the spaces partition the free height", () => {
  const position = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(position, position, (positionA, positionB) => {
      const { rows, spaceBelow } = stackPositions(positionA, positionB);
      const spaces = [...rows.map((row) => row.spaceAbove), spaceBelow];
      expect(Math.min(...spaces)).toBeGreaterThanOrEqual(0);
      expect(sum(spaces)).toBeCloseTo(1);
    }),
  );
});
