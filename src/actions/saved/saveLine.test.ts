import { MAX_SAVED_LINE_COUNT } from "@/src/data/savedLine";
import { UnreadableStreamError } from "@/src/domain/media/mediaErrors";
import { createSelectedLine } from "@/src/domain/playback/selectedLine";
import { rejectOnAbort } from "@/src/domain/rejectOnAbort";
import { cacheTranslations } from "@/src/storage/translate/translationCache";
import {
  createTestContext,
  createTestServices,
  seedMediaItem,
  seedTrack,
} from "@/test/support/createTestContext";
import { buildProbe } from "@/test/support/mediaProbes";
import { buildLoadedTrack } from "@/test/support/records";
import { buildSavedLine, buildWord } from "@/test/support/savedLines";

import { CAPTURE_TIMEOUT_MS } from "./captureLineMedia";
import { deleteSavedLine } from "./deleteSavedLine";
import { gradeCurrentLine, selectNextLine } from "./reviewSession";
import { saveLine } from "./saveLine";
import { deleteMediaItem } from "../library/deleteMediaItem";
import { deleteOrphanFiles } from "../startup/deleteOrphanFiles";

const TEXT = "Mañana hablamos.";

const setUpLine = async ({ text = TEXT, offsetMs = 0, item = {} } = {}) => {
  const services = createTestServices();
  const writeOutput = ({ outputUri }) =>
    services.files.writeFile(outputUri, Uint8Array.of(1));
  const media = {
    probeMedia: jest.fn(async () => buildProbe("mp4", "h264", ["aac"])),
    extractAudio: jest.fn(writeOutput),
    captureFrame: jest.fn(writeOutput),
  };
  const context = await createTestContext({ ...services, media });
  const rows = [[1000, 3000, text]];
  const trackFields = { id: "track-1", language: "es", offsetMs };
  await seedMediaItem(context, item);
  await seedTrack(context, rows, trackFields);
  const track = buildLoadedTrack(rows, trackFields);
  const line = createSelectedLine({
    mediaId: "media-1",
    tracks: { a: track, b: null },
    slot: "a",
    cue: track.cues[0],
  });
  return { context, media, line };
};

const listLines = ({ database }) => database.listRecords("savedLines");
const listFiles = async ({ services }) =>
  (await services.files.listFiles("saved-lines")).sort();

afterEach(() => jest.useRealTimers());

test("saves the text, translation, word, audio and frame", async () => {
  const { context, line } = await setUpLine();
  await saveLine(context, { ...line, pairedText: "We talk." }, buildWord());
  const [frameUri, audioUri] = await listFiles(context);
  expect(listLines(context)).toMatchObject([
    {
      text: TEXT,
      translation: "We talk.",
      words: [buildWord()],
      audioUri,
      frameUri,
    },
  ]);
});

test("extracts the cue with its offset and padding", async () => {
  const { context, media, line } = await setUpLine({ offsetMs: 2000 });
  await saveLine(context, line, null);
  expect(media.extractAudio.mock.calls[0][0]).toMatchObject({
    startMs: 3000,
    endMs: 5150,
  });
});

test("uses a cached translation when there is no second track", async () => {
  const { context, line } = await setUpLine();
  await cacheTranslations(
    context.database,
    { source: "es", target: "en" },
    new Map([[TEXT, "We talk."]]),
  );
  await saveLine(context, line, null);
  expect(listLines(context)[0].translation).toBe("We talk.");
});

test("saves no frame for an audio item", async () => {
  const { context, line } = await setUpLine({ item: { hasVideo: false } });
  await saveLine(context, line, null);
  expect(await listFiles(context)).toEqual([listLines(context)[0].audioUri]);
});

test("keeps the audio when the frame fails", async () => {
  const { context, media, line } = await setUpLine();
  media.captureFrame.mockRejectedValue(new Error("decoder failed"));
  await saveLine(context, line, null);
  expect(listLines(context)).toMatchObject([
    { audioUri: expect.any(String), frameUri: null },
  ]);
});

test("saves the text and gives the reason when a stream cannot be cut", async () => {
  const { context, media, line } = await setUpLine();
  media.probeMedia.mockRejectedValue(new UnreadableStreamError());
  await saveLine(context, line, null);
  expect(listLines(context)).toMatchObject([{ text: TEXT, audioUri: null }]);
  expect(context.toasts.getState().toast.message).toMatch(
    /not the sound\. Can't read this stream/,
  );
});

test("saves the text when extraction times out", async () => {
  const { context, media, line } = await setUpLine({
    item: { hasVideo: false },
  });
  media.extractAudio.mockImplementation((_request, { signal }) =>
    rejectOnAbort(new Promise(() => {}), signal),
  );
  jest.useFakeTimers();
  const saving = saveLine(context, line, null);
  await jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS);
  await saving;
  expect(listLines(context)).toMatchObject([{ text: TEXT, audioUri: null }]);
});

test("leaves no file when the record cannot be written", async () => {
  const { context, line } = await setUpLine();
  jest
    .spyOn(context.services.keyValueStore, "setMany")
    .mockRejectedValue(new Error("disk full"));
  await expect(saveLine(context, line, null)).rejects.toThrow("Couldn't save");
  expect(await listFiles(context)).toEqual([]);
});

test.each([
  ["a blank line", " ", "no text"],
  ["a line over the length limit", "a".repeat(1001), "too long"],
])("refuses %s", async (_name, text, expectedMessage) => {
  const { context, line } = await setUpLine({ text });
  await expect(saveLine(context, line, null)).rejects.toThrow(expectedMessage);
});

test("refuses a line over the count limit", async () => {
  const { context, line } = await setUpLine();
  const lines = Array(MAX_SAVED_LINE_COUNT).fill(buildSavedLine());
  context.database.records.setState({
    savedLines: new Map(Object.entries(lines)),
  });
  await expect(saveLine(context, line, null)).rejects.toThrow(
    "10,000 saved lines",
  );
});

test("the files outlive the media item and the start-up sweep", async () => {
  const { context, line } = await setUpLine();
  await saveLine(context, line, null);
  await deleteMediaItem(context, "media-1");
  const restartedContext = await createTestContext(context.services);
  await deleteOrphanFiles(restartedContext);
  const [{ frameUri, audioUri }] = listLines(restartedContext);
  expect(await listFiles(restartedContext)).toEqual([frameUri, audioUri]);
});

test("deleting a saved line deletes its files", async () => {
  const { context, line } = await setUpLine();
  await saveLine(context, line, null);
  await deleteSavedLine(context, listLines(context)[0].id);
  expect(await listFiles(context)).toEqual([]);
});

describe("saving again", () => {
  const setUpSavedLine = async () => {
    const fixture = await setUpLine();
    await saveLine(fixture.context, fixture.line, buildWord());
    return { ...fixture, savedLine: listLines(fixture.context)[0] };
  };

  test("keeps one record and its files", async () => {
    const { context, line, savedLine } = await setUpSavedLine();
    await saveLine(context, line, buildWord());
    expect(listLines(context)).toEqual([
      { ...savedLine, updatedAt: expect.any(String) },
    ]);
  });

  test("adds a second word", async () => {
    const { context, line } = await setUpSavedLine();
    const word = buildWord({ surfaceForm: "Mañana", headword: "mañana" });
    await saveLine(context, line, word);
    expect(listLines(context)[0].words).toEqual([buildWord(), word]);
  });

  test("keeps the review progress", async () => {
    const { context, line } = await setUpSavedLine();
    await gradeCurrentLine(context, selectNextLine(context, []), "Easy");
    await saveLine(context, line, null);
    expect(listLines(context)[0].schedule.state).toBe("Review");
  });

  test("replaces the files when the timing has changed", async () => {
    const { context, line, savedLine } = await setUpSavedLine();
    await saveLine(context, { ...line, startMs: 1500 }, null);
    const [{ frameUri, audioUri }] = listLines(context);
    expect(audioUri).not.toBe(savedLine.audioUri);
    expect(await listFiles(context)).toEqual([frameUri, audioUri]);
  });

  test("keeps the earlier audio when the new extraction fails", async () => {
    const { context, media, line, savedLine } = await setUpSavedLine();
    media.extractAudio.mockRejectedValue(new UnreadableStreamError());
    await saveLine(context, { ...line, startMs: 1500 }, null);
    expect(listLines(context)).toMatchObject([
      { audioUri: savedLine.audioUri, startMs: 1000 },
    ]);
    expect(await listFiles(context)).toContain(savedLine.audioUri);
  });
});
