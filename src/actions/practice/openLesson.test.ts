import { createFakeApi } from "@/dev/stand-ins/createFakeApi";
import { ApiRefusalError } from "@/src/domain/apiErrors";
import { getPlayerPrefs } from "@/src/storage/preferences";
import { createTestContext } from "@/test/support/createTestContext";

import { openLesson } from "./openLesson";
import { assignTrackSlot } from "../tracks/assignTrackSlot";
import { updateSettings } from "../updatePreferences";

let context;
let spanishLesson;
let englishLesson;

const getSelectedTracks = (mediaId) => {
  const { trackAId, trackBId } = getPlayerPrefs(context.database, mediaId);
  return [trackAId, trackBId].map((id) =>
    context.database.getRecord("tracks", id),
  );
};

const openAndGetLanguages = async (lesson) =>
  getSelectedTracks(await openLesson(context, lesson)).map(
    (track) => track?.language,
  );

beforeEach(async () => {
  context = await createTestContext({ api: createFakeApi() });
  [spanishLesson, englishLesson] =
    await context.services.api.listPracticeVideos({});
});

test("the original is track A and the learner's language is track B", async () => {
  await updateSettings(context, { translationLanguage: "fr" });
  expect(await openAndGetLanguages(spanishLesson)).toEqual(["es", "fr"]);
});

test("a lesson in the learner's own language has another translation as B", async () => {
  expect(await openAndGetLanguages(englishLesson)).toEqual(["en", "es"]);
});

test("reopening duplicates neither tracks nor cues", async () => {
  await openLesson(context, spanishLesson);
  const [trackA] = getSelectedTracks(await openLesson(context, spanishLesson));
  expect(context.database.listRecords("tracks")).toHaveLength(3);
  expect(await context.database.loadCues(trackA.id)).toHaveLength(2);
});

test("reopening keeps the position and the offset", async () => {
  const mediaId = await openLesson(context, spanishLesson);
  await context.database.runTransaction((transaction) => {
    transaction.updateRecord("mediaItems", mediaId, { lastPositionMs: 2500 });
    transaction.updateRecord("tracks", getSelectedTracks(mediaId)[0].id, {
      offsetMs: 200,
    });
  });
  await openLesson(context, spanishLesson);
  expect(context.database.getRecord("mediaItems", mediaId).lastPositionMs).toBe(
    2500,
  );
  expect(getSelectedTracks(mediaId)[0].offsetMs).toBe(200);
});

test("reopening keeps the tracks that were chosen in the Player", async () => {
  await assignTrackSlot(
    context,
    await openLesson(context, spanishLesson),
    "b",
    null,
  );
  expect(await openAndGetLanguages(spanishLesson)).toEqual(["es", undefined]);
});

test("reopening follows a change of the learner's language", async () => {
  await openLesson(context, spanishLesson);
  await updateSettings(context, { translationLanguage: "fr" });
  expect(await openAndGetLanguages(spanishLesson)).toEqual(["es", "fr"]);
});

test("reopening uses the catalogue's current video address", async () => {
  const videoRef = "https://lessons.invalid/moved.mp4";
  await openLesson(context, spanishLesson);
  const mediaId = await openLesson(context, { ...spanishLesson, videoRef });
  expect(context.database.getRecord("mediaItems", mediaId).uri).toBe(videoRef);
});

test("a withdrawn lesson stores nothing", async () => {
  await expect(
    openLesson(context, { ...spanishLesson, id: "withdrawn" }),
  ).rejects.toThrow(ApiRefusalError);
  expect(context.database.listRecords("mediaItems")).toEqual([]);
});
