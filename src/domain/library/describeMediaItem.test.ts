import { buildMediaItem } from "@/test/support/records";

import {
  describeLastPosition,
  describeTrackLanguages,
} from "./describeMediaItem";

test.each([
  [{}, "Not started"],
  [
    { lastPositionMs: 400, lastPlayedAt: "2027-01-01T00:00:00.000Z" },
    "Started",
  ],
  [{ lastPositionMs: 12_900 }, "Stopped at 0:12"],
  [{ lastPositionMs: 60_000 }, "Finished"],
  [{ lastPositionMs: 60_000, durationMs: 0 }, "Stopped at 1:00"],
])("describes the position of %j as %s", (fields, expected) => {
  expect(describeLastPosition(buildMediaItem(fields))).toBe(expected);
});

test.each([
  [["und"], "CC"],
  [["pt-BR", "pt", "und"], "PT"],
  [["fr", "es", "en", "ja"], "EN · ES +2"],
])("describes the languages %j as %s", (languages, expected) => {
  expect(
    describeTrackLanguages(languages.map((language) => ({ language }))),
  ).toBe(expected);
});
