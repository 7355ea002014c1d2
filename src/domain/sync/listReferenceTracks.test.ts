import { listReferenceTracks } from "./listReferenceTracks";

const TRACKS = [
  { id: "german", origin: "file", parentTrackId: null },
  { id: "english", origin: "file", parentTrackId: null },
  { id: "english-2", origin: "edited", parentTrackId: "english" },
  { id: "french", origin: "file", parentTrackId: null },
];

const listIds = (displayedIds) =>
  listReferenceTracks(TRACKS, TRACKS[0], displayedIds).map(({ id }) => id);

test("the track itself and superseded revisions are excluded", () => {
  expect(listIds(["german"])).toEqual(["english-2", "french"]);
});

test("the other displayed track is first", () => {
  expect(listIds(["german", "french"])[0]).toBe("french");
});

test("a superseded revision is listed while it is displayed", () => {
  expect(listIds(["german", "english"])).toContain("english");
});
