import { getPlayerPrefs } from "@/src/storage/preferences";
import {
  createTestContext,
  seedMediaItem,
  seedTrack,
} from "@/test/support/createTestContext";

import { alignLine } from "./alignLine";
import { undoRevision } from "./undoRevision";
import { assignTrackSlot } from "../tracks/assignTrackSlot";
import { removeTrack } from "../tracks/removeTrack";

let context, track;

const getPrefs = () => getPlayerPrefs(context.database, "media-1");
const getTrackA = () =>
  context.database.getRecord("tracks", getPrefs().trackAId);
const getToastMessage = () => context.toasts.getState().toast.message;

const alignSecondLine = async (positionMs) => {
  const cues = await context.database.loadCues(track.id);
  await alignLine(context, cues[1], positionMs);
  return getTrackA();
};

beforeEach(async () => {
  context = await createTestContext();
  await seedMediaItem(context);
  track = await seedTrack(
    context,
    [
      [1000, 2000],
      [10_000, 12_000],
    ],
    { offsetMs: 2000 },
  );
});

test("every line moves by the same shift, beyond the offset's range", async () => {
  const { id, offsetMs } = await alignSecondLine(100_000);
  const cues = await context.database.loadCues(id);
  expect(cues.map(({ startMs }) => startMs + offsetMs)).toEqual([
    91_000, 100_000,
  ]);
});

test("the toast states the shift from the displayed time", async () => {
  await alignSecondLine(100_000);
  expect(getToastMessage()).toBe("Subtitles moved 1 min 28 s later");
});

test("the toast reports lines that would end before the media starts", async () => {
  await alignSecondLine(500);
  expect(getToastMessage()).toContain("1 line left out");
});

describe("undoRevision", () => {
  test("restores the parent with its offset", async () => {
    await undoRevision(context, await alignSecondLine(100_000));
    expect(getTrackA()).toEqual(track);
  });

  test("deletes the revision", async () => {
    await undoRevision(context, await alignSecondLine(100_000));
    expect(context.database.listRecords("tracks")).toEqual([track]);
  });

  test("keeps a revision whose parent was removed", async () => {
    const revision = await alignSecondLine(100_000);
    await removeTrack(context, track);
    await expect(undoRevision(context, revision)).rejects.toThrow(
      "can't be undone",
    );
    expect(getTrackA()).toEqual(revision);
  });

  test("does not put the parent in both slots", async () => {
    const revision = await alignSecondLine(100_000);
    await assignTrackSlot(context, "media-1", "b", track.id);
    await undoRevision(context, revision);
    expect(getPrefs()).toMatchObject({ trackAId: null, trackBId: track.id });
  });
});
