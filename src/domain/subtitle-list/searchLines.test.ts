import { buildLoadedTrack } from "@/test/support/records";

import { buildSearchIndex, searchCues } from "./searchLines";
import { pairCues } from "../playback/pairCues";

const track = buildLoadedTrack([
  [0, 1000, "¿Cómo\nestás?"],
  [1000, 2000, "Feliz año"],
]);
const pairedTrack = buildLoadedTrack([
  [0, 1000, "How are you?"],
  [1000, 2000, "Happy new year"],
]);

const findIndexes = (query) =>
  searchCues(
    track.cues,
    buildSearchIndex(track.cues, pairCues(track, pairedTrack)),
    query,
  ).map((cue) => cue.index);

test("ignores case, stress accents and line breaks", () => {
  expect(findIndexes("COMO ESTAS")).toEqual([0]);
});

test("finds a cue by its paired text", () => {
  expect(findIndexes("new year")).toEqual([1]);
});

test("does not match across the two tracks", () => {
  expect(findIndexes("año happy")).toEqual([]);
});
