import { DEFAULT_TRACK_STYLES } from "@/src/data/subtitleStyle";

import { stackTracks } from "./stackTracks";
import { listTextBoxes } from "./textBoxes";

const SIGN = { text: "Staff room", isSign: true };
const DIALOGUE = { text: "Good morning." };

const getBoxesFromTop = (cues, trackStyles = DEFAULT_TRACK_STYLES) =>
  stackTracks(listTextBoxes(cues, trackStyles)).rows.map(({ track }) => [
    track.id,
    track.cues,
  ]);

test("a sign gets a box of its own", () => {
  expect(getBoxesFromTop({ a: [DIALOGUE, SIGN], b: null })).toEqual([
    ["sign-a", [SIGN]],
    ["a", [DIALOGUE]],
  ]);
});

test("signs are above dialogue that is positioned at the top", () => {
  const trackStyles = {
    ...DEFAULT_TRACK_STYLES,
    a: { ...DEFAULT_TRACK_STYLES.a, verticalPos: 0 },
  };
  expect(getBoxesFromTop({ a: [DIALOGUE], b: [SIGN] }, trackStyles)).toEqual([
    ["sign-b", [SIGN]],
    ["a", [DIALOGUE]],
    ["b", []],
  ]);
});

test("no line is reserved for signs", () => {
  expect(getBoxesFromTop({ a: [], b: null })).toEqual([["a", []]]);
});
