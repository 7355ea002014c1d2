import { describeTrack } from "./describeTrack";

const TRACK = {
  origin: "file",
  language: "es",
  label: "film.es.srt",
  revision: 1,
  cueCount: 10,
};

test("names a track by its language", () => {
  expect(describeTrack(TRACK)).toEqual({
    title: "Spanish",
    detail: "File · film.es.srt · 10 lines",
  });
});

test("names a track of undetermined language by its label", () => {
  expect(describeTrack({ ...TRACK, language: "und" })).toEqual({
    title: "film.es.srt",
    detail: "File · 10 lines",
  });
});

test("distinguishes revisions", () => {
  expect(describeTrack({ ...TRACK, revision: 2 }).title).toBe(
    "Spanish, revision 2",
  );
});
