import fc from "fast-check";

import { buildMediaItem } from "@/test/support/records";

import { queryLibrary } from "./queryLibrary";

const queryTitles = (items, query = {}) =>
  queryLibrary(items.map(buildMediaItem), {
    searchText: "",
    folderId: null,
    sort: "name",
    ...query,
  }).map((item) => item.title);

test.each([
  ["Ep 2", "Ep 10"],
  ["ep.02", "Ep 3"],
  ["S1E10", "S2E1"],
  ["Éclair", "Zorro"],
  ["apple", "Banana"],
  ["第２話", "第10話"],
  ["Ep", "Ep 1"],
])("%s sorts before %s", (first, second) => {
  expect(queryTitles([{ title: second }, { title: first }])).toEqual([
    first,
    second,
  ]);
});

test("numbered titles sort by value", () => {
  fc.assert(
    fc.property(fc.array(fc.nat()), (numbers) => {
      const expected = [...numbers]
        .sort((a, b) => a - b)
        .map((number) => `Ep ${number}`);
      expect(
        queryTitles(numbers.map((number) => ({ title: `Ep ${number}` }))),
      ).toEqual(expected);
    }),
  );
});

test("date added puts the newest import first and keeps its episodes in order", () => {
  const addedAt = "2027-02-01T00:00:00.000Z";
  const items = [
    { title: "A" },
    { title: "Ep 10", addedAt },
    { title: "Ep 2", addedAt },
  ];
  expect(queryTitles(items, { sort: "dateAdded" })).toEqual([
    "Ep 2",
    "Ep 10",
    "A",
  ]);
});

test("duration puts the longest item first", () => {
  const items = [
    { title: "A", durationMs: 9000 },
    { title: "B", durationMs: 10_000 },
  ];
  expect(queryTitles(items, { sort: "duration" })).toEqual(["B", "A"]);
});

test("last played puts unplayed items last", () => {
  const items = [
    { title: "A" },
    { title: "B", lastPlayedAt: "2027-01-02T00:00:00.000Z" },
    { title: "C", lastPlayedAt: "2027-01-03T00:00:00.000Z" },
  ];
  expect(queryTitles(items, { sort: "lastPlayed" })).toEqual(["C", "B", "A"]);
});

test("search needs every word, in any order, ignoring case and stress accents", () => {
  const items = [{ title: "La.Canción.S01" }, { title: "La canción S02" }];
  expect(queryTitles(items, { searchText: " s01 CANCION " })).toEqual([
    "La.Canción.S01",
  ]);
});

test("a folder filter excludes other items", () => {
  expect(
    queryTitles([{ title: "A" }, { title: "B", folderId: "films" }], {
      folderId: "films",
    }),
  ).toEqual(["B"]);
});
