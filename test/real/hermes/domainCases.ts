import { writeStudySheetHtml } from "@/adapters/phone/pdf/writeStudySheetHtml";
import { listLemmaCandidates } from "@/src/domain/dictionary/inflection/listLemmaCandidates";
import { splitWords } from "@/src/domain/dictionary/words/splitWords";
import { getRevisionCues } from "@/src/domain/editor/draftCue";
import { createSafeFileName } from "@/src/domain/export/createSafeFileName";
import { buildStudySheet } from "@/src/domain/export/studySheet";
import { writeSrt } from "@/src/domain/export/writeSrt";
import { writeTxt } from "@/src/domain/export/writeTxt";
import { writeVtt } from "@/src/domain/export/writeVtt";
import { queryLibrary } from "@/src/domain/library/queryLibrary";
import {
  applyGrade,
  createReviewSchedule,
  REVIEW_GRADES,
} from "@/src/domain/saved/reviewSchedule";
import { buildCues as buildSpeechCues } from "@/src/domain/speech/cues/buildCues";
import { parseSubtitleFile } from "@/src/domain/subtitles/parseSubtitleFile";
import { normalizeSearchText } from "@/src/domain/text/searchText";
import { getTextDirection } from "@/src/domain/text/textDirection";
import {
  runEditorCommands,
  typeEnd,
  typeText,
} from "@/test/support/editorStates";
import { createPlaybackSimulation } from "@/test/support/playbackSimulation";
import {
  buildCues,
  buildLoadedTrack,
  buildMediaItem,
} from "@/test/support/records";
import { buildRegion } from "@/test/support/speechSignals";

const TEXTS = [
  "¿Qué AÑO es? <a> & -->",
  "Ep 10",
  "Ép 2",
  "Мой ёж, İstanbul, Straße",
  "مَرْحَبًا بالعالم",
  "がき、ｶﾞｷ。今日は晴れです。",
  "안녕하세요 👩‍👩‍👧",
];
const ROWS = TEXTS.map((text, index) => [
  1000 + 3000 * index,
  2000 + 3000 * index,
  text,
]);
const REVIEW_TIME_MS = Date.UTC(2026, 0, 1);

const queryTitles = (searchText) =>
  queryLibrary(
    TEXTS.map((title) => buildMediaItem({ title })),
    { searchText, folderId: null, sort: "name" },
  ).map(({ title }) => title);

const simulatePlayback = () => {
  const simulation = createPlaybackSimulation({
    tracks: { a: buildLoadedTrack(ROWS, { offsetMs: 2000 }), b: null },
    autoPause: true,
    autoRepeat: true,
    autoSkip: true,
    linePaddingMs: 150,
    repeatCount: 2,
    repeatDelayMs: 500,
    isSeekable: true,
    speed: 1.5,
  });
  simulation.playUntilStopped();
  simulation.playUntilStopped();
  return simulation.playedRanges;
};

const editCues = () =>
  getRevisionCues(
    runEditorCommands(
      ROWS,
      typeText("Hola 👋 mundo"),
      typeEnd("００:０３.５"),
      { type: "split", cursorIndex: 7, playheadMs: null },
      { type: "mergeWithNext" },
      { type: "delete" },
      { type: "undo" },
    ).draft.cues,
  );

const buildSheet = () => buildStudySheet("Film", [buildLoadedTrack(ROWS)]);

/** Each case returns a non-empty list. */
export const DOMAIN_CASES = {
  "search keys": () => TEXTS.map(normalizeSearchText),
  "library search": () =>
    ["que año", "ep", "مرحبا", "ガキ"].flatMap(queryTitles),
  "library sorting": () => queryTitles(""),
  "text direction": () => TEXTS.map(getTextDirection),
  playback: simulatePlayback,
  editing: editCues,
  "subtitle export": () =>
    [writeSrt, writeVtt].map((writeCues) => writeCues(buildCues(ROWS), 250)),
  "study sheet export": () => [
    writeTxt(buildSheet()),
    writeStudySheetHtml(buildSheet()),
  ],
  "file names": () => TEXTS.map((text) => createSafeFileName(text, "srt")),
  "cue building": () =>
    TEXTS.flatMap((text) =>
      buildSpeechCues(buildCues([[0, 12_000, TEXTS.join(" ") + text]]), [
        buildRegion([10_000, 15_000]),
        buildRegion([20_000, 27_000]),
      ]),
    ),
  "word splitting": () =>
    TEXTS.flatMap((text) => splitWords(text, (word) => word === "今日")),
  deinflection: () => [
    ...listLemmaCandidates("hablábamos", "es"),
    ...listLemmaCandidates("食べなかった", "ja"),
  ],
  "review scheduling": () =>
    REVIEW_GRADES.map((grade) =>
      applyGrade(createReviewSchedule(REVIEW_TIME_MS), grade, REVIEW_TIME_MS),
    ),
};

/** Returns the error's message for a file that is rejected. */
export const parseBytes = (bytes) => {
  try {
    return parseSubtitleFile(Uint8Array.from(bytes), 60_000);
  } catch (error) {
    return error.message;
  }
};
