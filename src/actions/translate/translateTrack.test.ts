import countBy from "lodash/countBy";
import max from "lodash/max";
import range from "lodash/range";

import { ApiOfflineError, ApiRefusalError } from "@/src/domain/apiErrors";
import { CancellationError } from "@/src/domain/cancellation";
import { getPlayerPrefs } from "@/src/storage/preferences";
import { createMemoryKeyValueStore } from "@/test/support/createMemoryKeyValueStore";
import {
  createTestContext,
  seedMediaItem,
  seedTrack,
} from "@/test/support/createTestContext";
import { createPremiumContext } from "@/test/support/premiumContext";

import { getTranslationTaskKey, translateTrack } from "./translateTrack";
import { removeTrack } from "../tracks/removeTrack";

// Two of these lines fill a batch.
const LINES = range(6).map((index) => `Line ${index}`.padEnd(250, "x"));
const ROWS = LINES.map((text, index) => [
  index * 1000,
  (index + 1) * 1000,
  text,
]);
const TRANSLATED_LINES = LINES.map((text) => `[es] ${text}`);

let context;

/** Returns the texts that are sent. `handleRequest` runs before each request, with its index. */
const recordRequests = (handleRequest = (_requestIndex) => {}) => {
  const { api } = context.services;
  const { translateTexts } = api;
  const sentTexts = [];
  let requestCount = 0;
  api.translateTexts = async (request, signal) => {
    await handleRequest(requestCount++);
    sentTexts.push(...request.texts);
    return translateTexts(request, signal);
  };
  return sentTexts;
};

const runBeforeRequest = (expectedIndex, callback) =>
  recordRequests((index) => index === expectedIndex && callback());

const failThirdBatch = async (sourceTrack) => {
  runBeforeRequest(2, () => Promise.reject(new ApiOfflineError()));
  await expect(translateTrack(context, sourceTrack, "es")).rejects.toThrow(
    ApiOfflineError,
  );
};

const cancelTranslation = () =>
  context.tasks.getState()[getTranslationTaskKey("media-1")].cancelTask();

const getTrackB = () =>
  context.database.getRecord(
    "tracks",
    getPlayerPrefs(context.database, "media-1").trackBId,
  );

const loadTrackBLines = async () =>
  (await context.database.loadCues(getTrackB().id)).map((cue) => cue.text);

beforeEach(async () => {
  context = await createPremiumContext();
  await seedMediaItem(context);
});

test("the translation becomes track B and inherits the offset", async () => {
  const sourceTrack = await seedTrack(context, ROWS, { offsetMs: 2000 });
  await translateTrack(context, sourceTrack, "es");
  expect(getTrackB()).toMatchObject({
    origin: "translated",
    language: "es",
    offsetMs: 2000,
    parentTrackId: sourceTrack.id,
    label: null,
  });
});

test("a translated cue keeps its times and sign flag, but no text ranges", async () => {
  const fields = { isSign: true, italics: [{ start: 0, end: 4 }] };
  await translateTrack(
    context,
    await seedTrack(context, [[100, 900, "Exit", fields]]),
    "es",
  );
  const [cue] = await context.database.loadCues(getTrackB().id);
  expect(cue).toMatchObject({
    startMs: 100,
    endMs: 900,
    text: "[es] Exit",
    isSign: true,
  });
  expect(cue.italics).toBeUndefined();
});

test("blank and repeated lines have a result without being sent", async () => {
  const sentTexts = recordRequests();
  const rows = [
    [0, 1, "Yes"],
    [1, 2, " "],
    [2, 3, "Yes"],
  ];
  await translateTrack(context, await seedTrack(context, rows), "es");
  expect(sentTexts).toEqual(["Yes"]);
  expect(await loadTrackBLines()).toEqual(["[es] Yes", "", "[es] Yes"]);
});

test("lines are sent from the playhead on and stored in track order", async () => {
  await seedMediaItem(context, { lastPositionMs: 5500 });
  const sentTexts = recordRequests();
  await translateTrack(
    context,
    await seedTrack(context, ROWS, { offsetMs: 2000 }),
    "es",
  );
  expect(sentTexts).toEqual([...LINES.slice(3), ...LINES.slice(0, 3)]);
  expect(await loadTrackBLines()).toEqual(TRANSLATED_LINES);
});

test("the first batch is displayed while the rest is translated", async () => {
  let displayedLines;
  runBeforeRequest(1, async () => (displayedLines = await loadTrackBLines()));
  await translateTrack(context, await seedTrack(context, ROWS), "es");
  expect(displayedLines).toEqual(TRANSLATED_LINES.slice(0, 2));
});

test("the lines at a new playhead are sent next", async () => {
  const sentTexts = runBeforeRequest(0, () =>
    seedMediaItem(context, { lastPositionMs: 4500 }),
  );
  await translateTrack(context, await seedTrack(context, ROWS), "es");
  expect(sentTexts).toEqual([0, 1, 4, 5, 2, 3].map((index) => LINES[index]));
});

test("progress advances with each batch", async () => {
  const fractions = [];
  context.tasks.subscribe((tasks) =>
    fractions.push(...Object.values(tasks).map((task) => task.progress)),
  );
  await translateTrack(context, await seedTrack(context, ROWS), "es");
  expect(fractions).toEqual([null, 0.33, 0.67, 1]);
});

test("a track of more than 1,000,000 characters is refused", async () => {
  const rows = range(1001).map((index) => [index, index + 1, "a".repeat(1000)]);
  await expect(
    translateTrack(context, await seedTrack(context, rows), "es"),
  ).rejects.toThrow("too much text");
});

test("a translation writes each cache bucket at most once", async () => {
  const rows = range(500).map((index) => [index, index + 1, `Line ${index}`]);
  const setMany = jest.spyOn(context.services.keyValueStore, "setMany");
  await translateTrack(context, await seedTrack(context, rows), "es");
  const bucketKeys = setMany.mock.calls
    .flatMap(([entries]) => Object.keys(entries))
    .filter((key) => key.includes("translation-cache/"));
  expect(max(Object.values(countBy(bucketKeys)))).toBe(1);
});

test("a finished translation leaves no journal", async () => {
  await translateTrack(context, await seedTrack(context, ROWS), "es");
  expect(context.database.listDocumentNames("translation-journal/")).toEqual(
    [],
  );
});

test("a retry after a kill sends only the missing lines", async () => {
  const sourceTrack = await seedTrack(context, ROWS);
  const { entries } = context.services.keyValueStore;
  let entriesAtKill;
  runBeforeRequest(1, () => (entriesAtKill = Object.fromEntries(entries)));
  await translateTrack(context, sourceTrack, "es");
  context = await createTestContext({
    ...context.services,
    keyValueStore: createMemoryKeyValueStore(entriesAtKill),
  });
  const sentTexts = recordRequests();
  await translateTrack(context, sourceTrack, "es");
  expect(sentTexts).toEqual(LINES.slice(2));
});

test("a failure keeps the finished lines in an unfinished track", async () => {
  await failThirdBatch(await seedTrack(context, ROWS));
  expect(await loadTrackBLines()).toEqual(TRANSLATED_LINES.slice(0, 4));
  expect(getTrackB().label).toBe("Unfinished");
});

test("a retry after a restart sends only the missing lines", async () => {
  const sourceTrack = await seedTrack(context, ROWS);
  await failThirdBatch(sourceTrack);
  context = await createTestContext(context.services);
  const sentTexts = recordRequests();
  await translateTrack(context, sourceTrack, "es");
  expect(sentTexts).toEqual(LINES.slice(4));
});

test("a retry completes the same track", async () => {
  const sourceTrack = await seedTrack(context, ROWS);
  await failThirdBatch(sourceTrack);
  await translateTrack(context, sourceTrack, "es");
  expect(context.database.listRecords("tracks")).toHaveLength(2);
  expect(await loadTrackBLines()).toEqual(TRANSLATED_LINES);
});

test("a refusal leaves the stored data unchanged", async () => {
  const sourceTrack = await seedTrack(context, ROWS);
  const { entries } = context.services.keyValueStore;
  const expectedEntries = new Map(entries);
  runBeforeRequest(0, () =>
    Promise.reject(new ApiRefusalError(429, "Quota used")),
  );
  await expect(translateTrack(context, sourceTrack, "es")).rejects.toThrow(
    "Quota used",
  );
  expect(entries).toEqual(expectedEntries);
});

test("Cancel removes the new track and restores the previous track B", async () => {
  const sourceTrack = await seedTrack(context, ROWS);
  const previousTrack = await seedTrack(context, ROWS, { language: "fr" });
  runBeforeRequest(1, cancelTranslation);
  await expect(translateTrack(context, sourceTrack, "es")).rejects.toThrow(
    CancellationError,
  );
  expect(context.database.listRecords("tracks")).toEqual([
    sourceTrack,
    previousTrack,
  ]);
  expect(getTrackB()).toEqual(previousTrack);
});

test("cancelling a retry keeps the unfinished track", async () => {
  const sourceTrack = await seedTrack(context, ROWS);
  await failThirdBatch(sourceTrack);
  runBeforeRequest(0, cancelTranslation);
  await expect(translateTrack(context, sourceTrack, "es")).rejects.toThrow(
    CancellationError,
  );
  expect(await loadTrackBLines()).toEqual(TRANSLATED_LINES.slice(0, 4));
});

test("a track that is deleted during its translation stays deleted", async () => {
  const sourceTrack = await seedTrack(context, ROWS);
  runBeforeRequest(1, () => removeTrack(context, getTrackB()));
  await expect(translateTrack(context, sourceTrack, "es")).rejects.toThrow(
    CancellationError,
  );
  expect(context.database.listRecords("tracks")).toEqual([sourceTrack]);
});

test("a repeated translation that fails keeps the finished track", async () => {
  const { database } = context;
  const sourceTrack = await seedTrack(context, ROWS);
  await translateTrack(context, sourceTrack, "es");
  await database.runTransaction((transaction) => {
    for (const name of database.listDocumentNames("translation-cache/"))
      transaction.deleteDocument(name);
  });
  await failThirdBatch(sourceTrack);
  expect(await loadTrackBLines()).toEqual(TRANSLATED_LINES);
});
