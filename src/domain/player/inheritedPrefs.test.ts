import { createDefaultPlayerPrefs } from "@/src/data/playerPrefs";

import { getInheritedPrefs } from "./inheritedPrefs";

const buildTrack = (language, fields = {}) => ({
  id: language,
  language,
  label: null,
  cueCount: 300,
  ...fields,
});

const buildEpisode = (subtitleTracks, prefs, audioTracks = []) => ({
  subtitleTracks,
  audioTracks,
  prefs: { ...createDefaultPlayerPrefs("media-1", 1), ...prefs },
});

const getSlotTrackIds = (source, target) => {
  const prefs = { ...target.prefs, ...getInheritedPrefs(source, target) };
  return [prefs.trackAId, prefs.trackBId];
};

const ENGLISH = buildTrack("en");
const FRENCH = buildTrack("fr");
const JAPANESE = buildTrack("ja");
const DUAL_SOURCE = buildEpisode([ENGLISH, JAPANESE], {
  trackAId: "ja",
  trackBId: "en",
});
const TARGET = buildEpisode([ENGLISH, FRENCH, JAPANESE], {
  trackAId: "en",
  trackBId: "fr",
});

test("tracks A and B are matched by language", () => {
  expect(getSlotTrackIds(DUAL_SOURCE, TARGET)).toEqual(["ja", "en"]);
});

test("a track B that was turned off stays off", () => {
  const source = buildEpisode([ENGLISH, JAPANESE], { trackAId: "ja" });
  expect(getSlotTrackIds(source, TARGET)).toEqual(["ja", null]);
});

test("track B is kept when the source had no second language", () => {
  const source = buildEpisode([ENGLISH], { trackAId: "en" });
  expect(getSlotTrackIds(source, TARGET)).toEqual(["en", "fr"]);
});

test("the slots are unchanged when the target lacks the language of track A", () => {
  const target = buildEpisode([ENGLISH], { trackAId: "en" });
  expect(getSlotTrackIds(DUAL_SOURCE, target)).toEqual(["en", null]);
});

test.each([
  ["another label", { label: "SDH", cueCount: 400 }],
  ["fewer cues", { cueCount: 20 }],
  ["another region", { language: "ja-JP" }],
])("a track with %s ranks lower", (_description, fields) => {
  const otherTrack = buildTrack("ja", { id: "other", ...fields });
  const target = buildEpisode([otherTrack, JAPANESE], {});
  expect(getInheritedPrefs(DUAL_SOURCE, target).trackAId).toBe("ja");
});

test("a revision is preferred to its parent", () => {
  const revision = buildTrack("ja", {
    id: "revision",
    origin: "edited",
    parentTrackId: "ja",
  });
  const target = buildEpisode([JAPANESE, revision], {});
  expect(getInheritedPrefs(DUAL_SOURCE, target).trackAId).toBe("revision");
});

test("the audio track is matched by language, not by index", () => {
  const source = buildEpisode([], { audioTrackIndex: 1 }, [ENGLISH, JAPANESE]);
  const target = buildEpisode([], {}, [ENGLISH, FRENCH, JAPANESE]);
  expect(getInheritedPrefs(source, target).audioTrackIndex).toBe(2);
});

test("the audio track is unchanged when the target lacks its language", () => {
  const source = buildEpisode([], { audioTrackIndex: 1 }, [ENGLISH, JAPANESE]);
  const target = buildEpisode([], {}, [ENGLISH, FRENCH]);
  expect(getInheritedPrefs(source, target).audioTrackIndex).toBe(0);
});
