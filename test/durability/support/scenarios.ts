import range from "lodash/range";

import { deleteClip } from "@/src/actions/clips/deleteClip";
import { importDictionary } from "@/src/actions/dictionary/importDictionary";
import { deleteDictionary } from "@/src/actions/dictionary/manageDictionaries";
import { discardDraft } from "@/src/actions/editor/storedDraft";
import { deleteMediaItem } from "@/src/actions/library/deleteMediaItem";
import { deleteFolder } from "@/src/actions/library/folders";
import { restoreConvertedCopy } from "@/src/actions/library/mediaFileStatus";
import { deleteSavedLine } from "@/src/actions/saved/deleteSavedLine";
import { removeTrack } from "@/src/actions/tracks/removeTrack";
import { saveTrackRevision } from "@/src/actions/tracks/saveTrackRevision";
import { buildCues } from "@/test/support/records";

import {
  autosaveTrackEdit,
  createFilmClip,
  editFilmTrack,
  generateFilmTrack,
  getFilm,
  getTrack,
  importFiles,
  saveFilmLine,
  translateFilmTrack,
} from "./learnerActions";

const TWO_PAGE_CUES = buildCues(
  range(40).map((index) => [index, index + 1, "x".repeat(10_000)]),
);

const getFirstRecord = ({ database }, table) => database.listRecords(table)[0];

/** `isResumable` recognizes the intermediate state that docs/storage.md allows for the action. */
export const CORE_SCENARIOS = [
  {
    name: "importing a film with subtitles",
    runAction: (context) =>
      importFiles(context, ["Sequel.mkv", "Sequel.it.srt"]),
  },
  {
    name: "importing subtitles",
    runAction: (context) => importFiles(context, ["Film.pt.srt"]),
  },
  {
    name: "autosaving a draft",
    runAction: (context) => autosaveTrackEdit(context, "file", "Hoy no"),
  },
  {
    name: "discarding a draft",
    runAction: (context) => discardDraft(context, getTrack(context, "file").id),
  },
  { name: "saving an edit", runAction: editFilmTrack },
  {
    name: "saving a revision of two cue pages",
    runAction: (context) =>
      saveTrackRevision(context, getTrack(context, "generated"), {
        cues: TWO_PAGE_CUES,
      }),
  },
  {
    name: "translating",
    runAction: (context) => translateFilmTrack(context, "de"),
    isResumable: ({ database }) =>
      database
        .listRecords("tracks")
        .some((track) => track.label === "Unfinished"),
  },
  {
    name: "generating",
    runAction: generateFilmTrack,
    isResumable: (context) =>
      getFirstRecord(context, "generationJobs").state === "failed",
  },
  {
    name: "deleting a film",
    runAction: (context) => deleteMediaItem(context, getFilm(context).id),
  },
  {
    name: "deleting a track",
    runAction: (context) =>
      removeTrack(context, getTrack(context, "translated")),
  },
  {
    name: "deleting a folder",
    runAction: (context) => deleteFolder(context, getFilm(context).folderId),
  },
];

export const SCENARIOS = [
  ...CORE_SCENARIOS,
  {
    name: "converting again",
    runAction: (context) => restoreConvertedCopy(context, getFilm(context)),
  },
  { name: "making a clip", runAction: createFilmClip },
  {
    name: "deleting a clip",
    runAction: (context) =>
      deleteClip(context, getFirstRecord(context, "clips")),
  },
  { name: "saving a line", runAction: (context) => saveFilmLine(context, 1) },
  {
    name: "deleting a saved line",
    runAction: (context) =>
      deleteSavedLine(context, getFirstRecord(context, "savedLines").id),
  },
  {
    name: "importing a newer dictionary",
    runAction: (context) => importDictionary(context, "picked://Spanish 2.zip"),
  },
  {
    name: "deleting a dictionary",
    runAction: (context) =>
      deleteDictionary(context, getFirstRecord(context, "dictionaries")),
  },
];
