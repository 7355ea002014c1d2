import { buildMediaItem } from "@/test/support/records";

import { findLastPlayedEpisode, findNextEpisode } from "./episodes";

const findNextTitle = (currentTitle: string, titles: string[]) =>
  findNextEpisode(
    buildMediaItem({ title: currentTitle }),
    [currentTitle, ...titles].map((title) => buildMediaItem({ title })),
  )?.title;

test.each([
  ["Ep 9", ["Ep 11", "Ep 10", "Ep 8"], "Ep 10"],
  ["Dark.S01E10.Alpha", ["Dark.S02E01.Anfang"], "Dark.S02E01.Anfang"],
  ["[G1] Show - 01 [9F3A]", ["[G2] Show - 02 [11BC]"], "[G2] Show - 02 [11BC]"],
  ["01 Ankunft", ["02 Im Restaurant"], "02 Im Restaurant"],
  ["2027-01-02 Noticias", ["2027-01-09 Noticias"], "2027-01-09 Noticias"],
  ["第１話", ["第２話"], "第２話"],
])("%s is followed by its next episode", (current, titles, expected) => {
  expect(findNextTitle(current, titles)).toBe(expected);
});

test("the last episode is not followed by another series", () => {
  expect(findNextTitle("Dark 8", ["Dark 7", "Lupin 1"])).toBeUndefined();
});

test.each([
  ["300", ["1917"]],
  ["02 Im Restaurant", ["01 Ankunft", "1917"]],
  ["12 Angry Men", ["20 Ankunft", "21 Abreise"]],
])("%s is not followed by an unrelated number", (current, titles) => {
  expect(findNextTitle(current, titles)).toBeUndefined();
});

test("a title without a number belongs to no series", () => {
  expect(findNextTitle("Amélie", ["Roma"])).toBeUndefined();
});

test.each([{ folderId: "other" }, { source: "stream" as const }])(
  "an item with %o is not in the series",
  (fields) => {
    const candidate = buildMediaItem({ title: "Ep 2", ...fields });
    expect(
      findNextEpisode(buildMediaItem({ title: "Ep 1" }), [candidate]),
    ).toBeUndefined();
  },
);

test("the last played episode is the most recent of its own series", () => {
  const items = [
    buildMediaItem({ title: "Dark 1", lastPlayedAt: "2027-01-02T00:00:00Z" }),
    buildMediaItem({ title: "Dark 2", lastPlayedAt: "2027-01-01T00:00:00Z" }),
    buildMediaItem({ title: "Lupin 1", lastPlayedAt: "2027-01-03T00:00:00Z" }),
  ];
  const current = buildMediaItem({ title: "Dark 3" });
  expect(findLastPlayedEpisode(current, items)?.title).toBe("Dark 1");
});
