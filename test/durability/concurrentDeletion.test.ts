import { deleteMediaItem } from "@/src/actions/library/deleteMediaItem";
import { deleteFolder } from "@/src/actions/library/folders";
import { restoreConvertedCopy } from "@/src/actions/library/mediaFileStatus";
import { prepareAudioTrack } from "@/src/actions/media/prepareAudioTrack";
import { CancellationError } from "@/src/domain/cancellation";

import { findIntegrityProblems } from "./support/inspectDisk";
import { openApp } from "./support/launchApp";
import {
  createFilmClip,
  createPopulatedDisk,
  generateFilmTrack,
  getFilm,
  importFiles,
  translateFilmTrack,
} from "./support/learnerActions";

let disk;
let context;

beforeEach(async () => {
  disk = await createPopulatedDisk();
  ({ context } = await openApp(disk));
});

const runBeforeNextCall = (service, methodName, callback) => {
  const method = service[methodName];
  jest.spyOn(service, methodName).mockImplementationOnce(async (...args) => {
    await callback();
    return method(...args);
  });
};

const deleteFilm = () => deleteMediaItem(context, getFilm(context).id);

const copyAudioTrackAgain = () => {
  disk.files.delete(getFilm(context).audioTrackCopy.uri);
  return prepareAudioTrack(context, getFilm(context), 1);
};

describe.each([
  [
    "translation",
    "api",
    "translateTexts",
    () => translateFilmTrack(context, "de"),
  ],
  ["generation", "transcriber", "run", () => generateFilmTrack(context)],
  ["clip render", "media", "renderClip", () => createFilmClip(context)],
  [
    "conversion",
    "media",
    "convertMedia",
    () => restoreConvertedCopy(context, getFilm(context)),
  ],
  ["audio track copy", "media", "convertMedia", copyAudioTrackAgain],
])(
  "deleting an item during its %s",
  (_description, serviceName, methodName, runAction) => {
    test("leaves no file, cue page or reference", async () => {
      runBeforeNextCall(context.services[serviceName], methodName, deleteFilm);
      await Promise.allSettled([runAction()]);
      expect([getFilm(context), findIntegrityProblems(disk)]).toEqual([
        undefined,
        [],
      ]);
    });

    test("cancels the task instead of reporting a missing source", async () => {
      runBeforeNextCall(context.services[serviceName], methodName, async () => {
        await deleteFilm();
        throw new Error("ENOENT");
      });
      const error = await runAction().catch((reason) =>
        reason instanceof CancellationError ? undefined : reason,
      );
      expect(error).toBeUndefined();
    });
  },
);

test("an import into a folder that is deleted meanwhile goes to the top level", async () => {
  const { folderId } = getFilm(context);
  runBeforeNextCall(context.services.media, "convertMedia", () =>
    deleteFolder(context, folderId),
  );
  await importFiles(context, ["Sequel.mkv"], folderId);
  expect(context.database.listRecords("mediaItems")).toContainEqual(
    expect.objectContaining({ title: "Sequel", folderId: null }),
  );
});
