import range from "lodash/range";

import {
  buildTermRow,
  buildYomitanZip,
} from "@/dev/dictionary/buildYomitanZip";
import { createClip } from "@/src/actions/clips/createClip";
import { importDictionary } from "@/src/actions/dictionary/importDictionary";
import { saveDraft } from "@/src/actions/editor/saveDraft";
import {
  autosaveDraft,
  loadEditorSource,
} from "@/src/actions/editor/storedDraft";
import {
  resumeGeneration,
  startGeneration,
} from "@/src/actions/generate/startGeneration";
import { createFolder } from "@/src/actions/library/folders";
import { pickAndImportFiles } from "@/src/actions/library/importFiles";
import { prepareAudioTrack } from "@/src/actions/media/prepareAudioTrack";
import { purchasePremium } from "@/src/actions/premium/purchasePremium";
import { saveLine } from "@/src/actions/saved/saveLine";
import { recordStreamVisit } from "@/src/actions/stream/streamHistory";
import { translateTrack } from "@/src/actions/translate/translateTrack";
import { updateSettings } from "@/src/actions/updatePreferences";
import { PREMIUM_PRODUCT_ID } from "@/src/data/subscriptionProduct";
import { UserFacingError } from "@/src/domain/errors";
import { createSelectedLine } from "@/src/domain/playback/selectedLine";
import { buildClipPlan } from "@/test/support/clipPlans";
import { editStoredCues, typeText } from "@/test/support/editorStates";
import { buildWord } from "@/test/support/savedLines";

import { createDisk } from "./createFaultyStorage";
import { openApp } from "./launchApp";

/** Two lines fill a translation batch. `cueCount` is at most 10. */
const buildSrt = (cueCount) =>
  range(cueCount)
    .map(
      (index) =>
        `${index + 1}\n00:00:0${index},000 --> 00:00:0${index},900\n${index}${" Mañana hablamos.".repeat(12)}\n`,
    )
    .join("\n");

const buildLearnerFiles = (cueCount) =>
  Object.entries({
    "picked://Film.mkv": Buffer.from("the first film"),
    "picked://Film.es.srt": Buffer.from(buildSrt(cueCount)),
    "picked://Film.pt.srt": Buffer.from(buildSrt(cueCount)),
    "picked://Sequel.mkv": Buffer.from("the second film"),
    "picked://Sequel.it.srt": Buffer.from(buildSrt(cueCount)),
    "picked://Spanish 1.zip": buildYomitanZip([
      buildTermRow("mañana", ["tomorrow"]),
    ]),
    "picked://Spanish 2.zip": buildYomitanZip([
      buildTermRow("mañana", ["tomorrow", "morning"]),
    ]),
  });

export const getFilm = ({ database }) =>
  database.listRecords("mediaItems").find((item) => item.title === "Film");

export const getTrack = ({ database }, origin) =>
  database.listRecords("tracks").find((track) => track.origin === origin);

/** Rejects with the first problem that the Library would display as an error. */
export const importFiles = async (context, names, folderId = null) => {
  const { filePicker, files } = context.services;
  const pickFile = async (name) => {
    const uri = `picked://${name}`;
    return {
      uri,
      name,
      sizeBytes: await files.getFileSize(uri),
      isPersistent: false,
    };
  };
  filePicker.pickMediaFiles = () => Promise.all(names.map(pickFile));
  const problems = [];
  await pickAndImportFiles(context, {
    folderId,
    onProblem: (problem) => problems.push(problem),
  });
  const failure = problems.find(({ severity }) => severity === "error");
  if (failure) throw new UserFacingError(failure.message);
};

/** Replaces the first line of the track with `origin`, without saving a revision. */
export const autosaveTrackEdit = async (context, origin, text) => {
  const source = await loadEditorSource(context, getTrack(context, origin).id);
  const { draft } = editStoredCues(source.storedCues, typeText(text));
  await autosaveDraft(context, source, draft);
};

export const editFilmTrack = async (context) => {
  const track = getTrack(context, "file");
  const cues = await context.database.loadCues(track.id);
  await saveDraft(
    context,
    track,
    editStoredCues(cues, typeText("Hoy no.")).draft,
  );
};

export const translateFilmTrack = (context, language) =>
  translateTrack(context, getTrack(context, "file"), language);

/** Resumes the failed job when there is one. */
export const generateFilmTrack = (context) => {
  const [job] = context.database.listRecords("generationJobs");
  return job?.state === "failed"
    ? resumeGeneration(context, job.id)
    : startGeneration(context, {
        mediaId: getFilm(context).id,
        model: "fast",
        language: "auto",
        audioTrackIndex: 0,
      });
};

export const createFilmClip = (context) => {
  const { id, convertedUri } = getFilm(context);
  return createClip(context, {
    mediaId: id,
    sourceUri: convertedUri,
    plan: buildClipPlan(),
    excerpt: "Mañana",
  });
};

export const saveFilmLine = async (context, cueIndex) => {
  const track = getTrack(context, "file");
  const cues = await context.database.loadCues(track.id);
  const line = createSelectedLine({
    mediaId: track.mediaId,
    tracks: { a: { ...track, cues }, b: null },
    slot: "a",
    cue: cues[cueIndex],
  });
  await saveLine(context, line, buildWord());
};

/** Returns a disk on which the real actions have written to every table. */
export const createPopulatedDisk = async (cueCount = 6) => {
  const disk = createDisk({ files: buildLearnerFiles(cueCount) });
  const { context } = await openApp(disk);
  await purchasePremium(context, PREMIUM_PRODUCT_ID);
  await updateSettings(context, { theme: "dark" });
  await recordStreamVisit(context, "https://example.com/podcast.mp3");
  await importFiles(context, ["Film.mkv", "Film.es.srt"]);
  await createFolder(context, "Spanish", [getFilm(context).id]);
  await prepareAudioTrack(context, getFilm(context), 1);
  await editFilmTrack(context);
  await translateFilmTrack(context, "en");
  await generateFilmTrack(context);
  await autosaveTrackEdit(context, "file", "Hoy");
  await autosaveTrackEdit(context, "translated", "Today");
  await createFilmClip(context);
  await saveFilmLine(context, 0);
  await importDictionary(context, "picked://Spanish 1.zip");
  return disk;
};
