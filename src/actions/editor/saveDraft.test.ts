import {
  createTestContext,
  seedMediaItem,
  seedTrack,
} from "@/test/support/createTestContext";
import {
  runEditorCommands,
  typeEnd,
  typeText,
} from "@/test/support/editorStates";
import { buildCues } from "@/test/support/records";

import { saveDraft } from "./saveDraft";

const ROWS = [[1000, 3000, "Hallo"]];

let context;
let track;

const saveAfter = (command) =>
  saveDraft(context, track, runEditorCommands(ROWS, command).draft);

beforeEach(async () => {
  context = await createTestContext();
  await seedMediaItem(context);
  track = await seedTrack(context, ROWS);
});

test("the revision survives a restart", async () => {
  const revision = await saveAfter(typeText("Guten Tag"));

  const { database } = await createTestContext(context.services);
  expect(await database.loadCues(revision.id)).toMatchObject(
    buildCues([[1000, 3000, "Guten Tag"]]),
  );
});

test.each([
  ["invalid times", typeEnd("0.5")],
  ["no text", typeText(" ")],
])("a draft with %s creates no revision", async (_description, command) => {
  await expect(saveAfter(command)).rejects.toThrow("Not saved");

  expect(context.database.listRecords("tracks")).toEqual([track]);
});
