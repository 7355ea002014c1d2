import { createSingleInstanceCoordinator } from "@/adapters/phone/createSingleInstanceCoordinator";
import { deleteMediaItem } from "@/src/actions/library/deleteMediaItem";
import { deleteFolder, moveItemsToFolder } from "@/src/actions/library/folders";
import { restoreConvertedCopy } from "@/src/actions/library/mediaFileStatus";
import { renameMediaItem } from "@/src/actions/library/renameMediaItem";
import { deleteOrphanFiles } from "@/src/actions/startup/deleteOrphanFiles";
import { assignTrackSlot } from "@/src/actions/tracks/assignTrackSlot";
import { removeTrack } from "@/src/actions/tracks/removeTrack";
import { updateSettings } from "@/src/actions/updatePreferences";

import { findIntegrityProblems } from "./support/inspectDisk";
import { openApp } from "./support/launchApp";
import {
  createFilmClip,
  createPopulatedDisk,
  editFilmTrack,
  getFilm,
  getTrack,
} from "./support/learnerActions";

let disk;
let firstTab;
let secondTab;
let film;

// The tabs share the write lock, and no change notification arrives, which is the worst ordering.
beforeEach(async () => {
  const coordinator = createSingleInstanceCoordinator();
  const instanceCoordinator = {
    ...coordinator,
    runWithWriteLock: (operation) =>
      coordinator.runWithLock("write", operation),
  };
  disk = await createPopulatedDisk();
  firstTab = (await openApp(disk, { instanceCoordinator })).context;
  secondTab = (await openApp(disk, { instanceCoordinator })).context;
  film = getFilm(firstTab);
});

const loadStoredFilm = async () =>
  (await openApp(disk)).context.database.getRecord("mediaItems", film.id);

test("simultaneous changes to different fields of one record are both kept", async () => {
  await Promise.all([
    renameMediaItem(firstTab, film.id, "New"),
    moveItemsToFolder(secondTab, [film.id], null),
  ]);
  expect(await loadStoredFilm()).toMatchObject({
    title: "New",
    folderId: null,
  });
});

test("an update does not restore a record that the other tab deleted", async () => {
  await deleteMediaItem(firstTab, film.id);
  await renameMediaItem(secondTab, film.id, "New");
  expect(await loadStoredFilm()).toBeUndefined();
});

test.each([
  ["revision", editFilmTrack],
  ["clip", createFilmClip],
  ["converted copy", (tab) => restoreConvertedCopy(tab, film)],
])(
  "a deletion includes the %s that the other tab added",
  async (_description, runAction) => {
    await runAction(firstTab);
    await deleteMediaItem(secondTab, film.id);
    expect(findIntegrityProblems(disk)).toEqual([]);
  },
);

test("a track that the other tab removed cannot be selected", async () => {
  const track = getTrack(firstTab, "edited");
  await removeTrack(firstTab, track);
  await expect(
    assignTrackSlot(secondTab, film.id, "a", track.id),
  ).rejects.toThrow("have been removed");
});

test("an item does not move to a folder that the other tab deleted", async () => {
  await deleteFolder(firstTab, film.folderId);
  await moveItemsToFolder(secondTab, [film.id], film.folderId);
  expect((await loadStoredFilm()).folderId).toBeNull();
});

test("the orphan sweep keeps the files of a tab that has just closed", async () => {
  await createFilmClip(firstTab);
  await deleteOrphanFiles(secondTab);
  expect(findIntegrityProblems(disk)).toEqual([]);
});

test("a reload keeps the identity of unchanged records", async () => {
  await updateSettings(secondTab, { theme: "light" });
  await updateSettings(firstTab, { theme: "system" });
  expect(getFilm(firstTab)).toBe(film);
});

test("a tab stops writing after a newer release has upgraded the format", async () => {
  disk.entries.set("format-version", "99");
  await expect(renameMediaItem(firstTab, film.id, "New")).rejects.toThrow(
    "newer Cuewren",
  );
});
