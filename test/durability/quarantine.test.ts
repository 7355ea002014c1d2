import { deleteMediaItem } from "@/src/actions/library/deleteMediaItem";
import { deleteQuarantinedValues } from "@/src/actions/quarantine/deleteQuarantinedValues";
import { TABLE_SCHEMAS } from "@/src/storage/tables";

import { createDisk } from "./support/createFaultyStorage";
import { findIntegrityProblems, serializeState } from "./support/inspectDisk";
import { disableIntervals, launchApp, openApp } from "./support/launchApp";
import { createPopulatedDisk, getFilm } from "./support/learnerActions";

let initialDisk;
let disk;
let filmId;

/** Returns the key of the film, or of the first record in any other table. */
const findRecordKey = (table) =>
  table === "mediaItems"
    ? `record/mediaItems/${filmId}`
    : [...initialDisk.entries.keys()].find((key) =>
        key.startsWith(`record/${table}/`),
      );

const damageRecord = (table) => {
  const key = findRecordKey(table);
  disk.entries.set(key, disk.entries.get(key).slice(0, -1));
};

/** Quarantines a valid record, as a release with a faulty schema would. */
const quarantineRecord = (table) => {
  const key = findRecordKey(table);
  disk.entries.set(`quarantine/1/${key}`, disk.entries.get(key));
  disk.entries.delete(key);
};

const emptyQuarantine = async (context) =>
  deleteQuarantinedValues(
    context,
    await context.database.loadQuarantinedValues(),
  );

beforeAll(async () => {
  disableIntervals();
  initialDisk = await createPopulatedDisk();
  filmId = getFilm((await openApp(initialDisk)).context).id;
});

beforeEach(() => {
  disk = createDisk(initialDisk);
});

describe("start-up", () => {
  test("restores a track together with its media item", async () => {
    quarantineRecord("tracks");
    quarantineRecord("mediaItems");

    await launchApp(disk);

    expect(serializeState(disk)).toEqual(serializeState(initialDisk));
    expect(findIntegrityProblems(disk)).toEqual([]);
  });

  test("restores the newest of two values with one key", async () => {
    const key = findRecordKey("mediaItems");
    quarantineRecord("mediaItems");
    disk.entries.set(
      `quarantine/2/${key}`,
      initialDisk.entries.get(key).replace('"Film"', '"Newer"'),
    );

    const { database } = (await launchApp(disk)).context;

    expect(database.getRecord("mediaItems", filmId).title).toBe("Newer");
  });

  test("does not overwrite a record", async () => {
    const key = findRecordKey("mediaItems");
    quarantineRecord("mediaItems");
    disk.entries.set(
      key,
      initialDisk.entries.get(key).replace('"Film"', '"Newer"'),
    );

    const { database } = (await launchApp(disk)).context;

    expect(database.getRecord("mediaItems", filmId).title).toBe("Newer");
  });

  test("does not restore a track of a deleted item", async () => {
    quarantineRecord("tracks");
    await deleteMediaItem((await openApp(disk)).context, filmId);

    const { database } = (await launchApp(disk)).context;

    expect(database.listRecords("tracks")).toEqual([]);
  });

  test("reports a damaged record once", async () => {
    damageRecord("mediaItems");

    const firstToast = (await launchApp(disk)).context.toasts.getState().toast;
    const secondToast = (await launchApp(disk)).context.toasts.getState().toast;

    expect(firstToast.message).toContain("set aside in Settings");
    expect(secondToast).toBeNull();
  });
});

describe("deleting the quarantined values", () => {
  test.each(Object.keys(TABLE_SCHEMAS))(
    "leaves no orphan or dangling reference for %s",
    async (table) => {
      damageRecord(table);

      await emptyQuarantine((await launchApp(disk)).context);

      expect(findIntegrityProblems(disk)).toEqual([]);
    },
  );

  test("keeps the files and tracks of a newer record with the same key", async () => {
    const key = findRecordKey("mediaItems");
    disk.entries.set(`quarantine/1/${key}`, disk.entries.get(key));

    await emptyQuarantine((await launchApp(disk)).context);

    expect(serializeState(disk)).toEqual(serializeState(initialDisk));
  });

  test.each([0, 1, 2])(
    "can be repeated after a kill at write %i",
    async (writeIndex) => {
      damageRecord("mediaItems");
      const { context, faults } = await launchApp(disk);
      faults.injectFault({ type: "kill", writeIndex });
      void emptyQuarantine(context);
      await faults.killed;

      await emptyQuarantine((await launchApp(disk)).context);

      expect(findIntegrityProblems(disk)).toEqual([]);
    },
  );
});
