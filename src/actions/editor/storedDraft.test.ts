import range from "lodash/range";

import {
  createTestContext,
  seedMediaItem,
  seedTrack,
} from "@/test/support/createTestContext";
import { editStoredCues, typeEnd, typeText } from "@/test/support/editorStates";

import { saveDraft } from "./saveDraft";
import { autosaveDraft, discardDraft, loadEditorSource } from "./storedDraft";
import { deleteMediaItem } from "../library/deleteMediaItem";
import { removeTrack } from "../tracks/removeTrack";

const ROWS = range(40).map((index) => [
  index * 1000,
  index * 1000 + 900,
  "Hallo",
]);
const LONG_TEXT = "字".repeat(10_000);
const TWO_PAGE_COMMANDS = ROWS.flatMap((_row, index) => [
  { type: "select", index },
  typeText(LONG_TEXT),
]);

let context;
let track;
let source;

const autosaveAfter = async (...commands) => {
  const { draft } = editStoredCues(source.storedCues, ...commands);
  await autosaveDraft(context, source, draft);
  return draft;
};

const loadDraftAfterRestart = async () =>
  (await loadEditorSource(await createTestContext(context.services), track.id))
    .restoredDraft;

const listDraftPages = () => context.database.listDocumentNames("draft/");

beforeEach(async () => {
  context = await createTestContext();
  await seedMediaItem(context);
  track = await seedTrack(context, ROWS);
  source = await loadEditorSource(context, track.id);
});

test("an autosaved draft survives a restart", async () => {
  await autosaveAfter(typeText("Guten Tag"));

  expect((await loadDraftAfterRestart()).cues[0].text).toBe("Guten Tag");
});

test("a draft over 1 MB is restored from several pages", async () => {
  await autosaveAfter(...TWO_PAGE_COMMANDS);

  const { cues } = await loadDraftAfterRestart();

  expect(listDraftPages()).toHaveLength(2);
  expect(cues.map(({ text }) => text)).toEqual(ROWS.map(() => LONG_TEXT));
});

test("a smaller draft removes the pages that it does not need", async () => {
  await autosaveAfter(...TWO_PAGE_COMMANDS);
  await autosaveAfter(typeText("Guten Tag"));

  expect(listDraftPages()).toHaveLength(1);
});

test.each([
  ["saving", (draft) => saveDraft(context, track, draft)],
  ["discarding", () => discardDraft(context, track.id)],
  [
    "undoing every edit",
    () => autosaveAfter(typeText("Neu"), { type: "undo" }),
  ],
  ["deleting the track", () => removeTrack(context, track)],
  ["deleting the item", () => deleteMediaItem(context, track.mediaId)],
])("%s removes the draft", async (_description, runAction) => {
  await runAction(await autosaveAfter(typeText("Guten Tag")));

  expect(listDraftPages()).toEqual([]);
});

test("a rejected save keeps the draft", async () => {
  const draft = await autosaveAfter(typeEnd("soon"));

  await expect(saveDraft(context, track, draft)).rejects.toThrow("Not saved");

  expect(listDraftPages()).toHaveLength(1);
});

test("an autosave after the track's deletion stores nothing", async () => {
  await removeTrack(context, track);
  await autosaveAfter(typeText("Guten Tag"));

  expect(listDraftPages()).toEqual([]);
});

test("a damaged draft does not prevent opening the track", async () => {
  await context.services.keyValueStore.setMany({
    [`document/draft/${track.id}/0`]: "{",
  });

  expect(await loadDraftAfterRestart()).toBeNull();
});
