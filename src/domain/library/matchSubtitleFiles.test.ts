import { buildMediaItem } from "@/test/support/records";

import { matchSubtitleFiles } from "./matchSubtitleFiles";

/** Returns the matched file names and item titles for each subtitle name. */
const matchNames = (subtitleNames, mediaNames, items = []) =>
  matchSubtitleFiles(
    subtitleNames.map((name) => ({ name })),
    mediaNames.map((name) => ({ name })),
    items.map(buildMediaItem),
  ).map((match) => [
    ...match.mediaFiles.map((file) => file.name),
    ...match.items.map((item) => item.title),
  ]);

test.each(["Ep 2.es.srt", "EP 2.SRT", "ep_02.spa.forced.ass"])(
  "%s matches only Ep 2.mkv",
  (name) => {
    expect(matchNames([name], ["Ep.mkv", "Ep 2.mkv", "Ep 20.mkv"])).toEqual([
      ["Ep 2.mkv"],
    ]);
  },
);

test("the whole name is preferred to the name without its language", () => {
  expect(matchNames(["Film.es.srt"], ["Film.mp4", "Film.es.mp4"])).toEqual([
    ["Film.es.mp4"],
  ]);
});

test("composed and decomposed names match", () => {
  expect(
    matchNames(["Amélie.srt".normalize("NFD")], ["Amélie.mkv", "Other.mkv"]),
  ).toEqual([["Amélie.mkv"]]);
});

test("a single film takes subtitles that share another name", () => {
  expect(matchNames(["subs.es.srt", "subs.en.srt"], ["Film.mp4"])).toEqual([
    ["Film.mp4"],
    ["Film.mp4"],
  ]);
});

test("a single episode does not take the subtitles of the whole season", () => {
  expect(matchNames(["Ep 1.srt", "Ep 2.srt"], ["Ep 1.mkv"])).toEqual([
    ["Ep 1.mkv"],
    [],
  ]);
});

test("a library item with the same name is preferred to a single film with another", () => {
  expect(matchNames(["Ep 1.srt"], ["Ep 2.mkv"], [{ title: "Ep 1" }])).toEqual([
    ["Ep 1"],
  ]);
});

test("a picked file is preferred to a library item with the same name", () => {
  expect(matchNames(["Ep 1.srt"], ["Ep 1.mkv"], [{ title: "Ep 1" }])).toEqual([
    ["Ep 1.mkv"],
  ]);
});

test("a renamed item matches by its original file name", () => {
  const item = {
    title: "Pilot",
    originalFile: { name: "Ep 1.mkv", sizeBytes: 1 },
  };
  expect(matchNames(["Ep 1.fr.srt"], [], [item])).toEqual([["Pilot"]]);
});
