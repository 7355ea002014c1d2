import type { CueContent } from "@/src/data/cue";
import { createTrackReference, syncCues } from "@/src/domain/sync/syncCues";
import minBy from "lodash/minBy";
import times from "lodash/times";
import uniqBy from "lodash/uniqBy";
import { readdirSync } from "node:fs";
import path from "node:path";

import { getPercentile } from "../bench/benchmark";
import { readCuesFromFile } from "../cli/readCuesFromFile";
import { getSamplePath } from "../samples";
import {
  countAccurateCues,
  createRandom,
  distortCues,
  type Distortion,
  type DrawNumber,
  removeRandomCues,
} from "./syntheticTracks";

type FilmTrack = { film: string; language: string; cues: CueContent[] };
type Translation = FilmTrack & { englishCues: CueContent[] };

type TrialResult = {
  film: string;
  durationMs: number;
  lineCount: number;
  /** Lines within 200 ms of their published times less the translation's own lag behind the English track. */
  accurateCount: number;
  /** Lines within 200 ms of their published times. */
  restoredCount: number;
};

const SCALES = [
  25 / 23.976,
  23.976 / 25,
  25 / 24,
  24 / 25,
  24 / 23.976,
  23.976 / 24,
];
const LINES_PER_CUT = 40;
const REMOVED_FRACTION = 0.1;
const MIN_REMOVABLE_PAUSE_MS = 4000;

/** Reads the sample films' tracks. Each cue's text is replaced by its index, which identifies it. */
export const listFilmTracks = (): FilmTrack[] => {
  const directory = getSamplePath("films");
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((file) => /\.(srt|vtt)$/.test(file))
    .sort()
    .map((file) => {
      const [film, language] = path.basename(file).split(".");
      const cues = readCuesFromFile(path.join(directory, file)).map(
        (cue, index) => ({ ...cue, text: String(index) }),
      );
      return { film, language, cues };
    });
};

const listTranslations = (): Translation[] => {
  const tracks = listFilmTracks();
  return tracks
    .filter(({ language }) => language === "en")
    .flatMap((english) =>
      tracks
        .filter((track) => track.film === english.film && track !== english)
        .map((track) => ({ ...track, englishCues: english.cues })),
    );
};

/** Inserts a break before a random line, or removes most of a long pause. */
const drawCut = (
  cues: CueContent[],
  drawNumber: DrawNumber,
): { atMs: number; durationMs: number } => {
  const pauses = cues.slice(1).map(({ startMs }, index) => ({
    atMs: startMs,
    pauseMs: startMs - cues[index].endMs,
  }));
  const longPauses = pauses.filter(
    ({ pauseMs }) => pauseMs >= MIN_REMOVABLE_PAUSE_MS,
  );
  const isRemoval = longPauses.length > 0 && drawNumber(0, 1) < 0.5;
  const choices = isRemoval ? longPauses : pauses;
  const { atMs, pauseMs } = choices[Math.floor(drawNumber(0, choices.length))];
  return {
    atMs,
    durationMs: isRemoval ? -0.8 * pauseMs : drawNumber(5000, 180_000),
  };
};

const drawDistortion = (
  cues: CueContent[],
  drawNumber: DrawNumber,
): Distortion => ({
  offsetMs: drawNumber(-cues[0].startMs, 120_000),
  scale: SCALES[Math.floor(drawNumber(0, SCALES.length))],
  breaks: uniqBy(
    times(Math.ceil(cues.length / LINES_PER_CUT), () =>
      drawCut(cues, drawNumber),
    ),
    "atMs",
  ),
});

/** Returns the median distance from an edge of the published translation to the nearest English one. */
const measurePublishedLagMs = ({ cues, englishCues }: Translation): number =>
  getPercentile(
    (["startMs", "endMs"] as const).flatMap((edge) =>
      cues.map(
        (cue) =>
          minBy(
            englishCues.map((english) => cue[edge] - english[edge]),
            Math.abs,
          ) ?? 0,
      ),
    ),
    0.5,
  );

const runTrial = async (
  translation: Translation,
  seed: number,
): Promise<TrialResult> => {
  const drawNumber = createRandom(seed);
  const cues = removeRandomCues(translation.cues, REMOVED_FRACTION, drawNumber);
  const startMs = performance.now();
  const result = await syncCues(
    distortCues(cues, drawDistortion(cues, drawNumber)),
    createTrackReference(translation.englishCues),
  );
  const durationMs = performance.now() - startMs;
  const syncedCues = result?.cues ?? [];
  const expectedCues = distortCues(cues, {
    offsetMs: -measurePublishedLagMs(translation),
  });
  return {
    film: translation.film,
    durationMs,
    lineCount: cues.length,
    accurateCount: countAccurateCues(syncedCues, expectedCues),
    restoredCount: countAccurateCues(syncedCues, cues),
  };
};

/** For each seed, shifts, rescales, cuts and thins every translation and syncs it to its English track. */
export const runFilmTrials = async (
  seeds: number[],
): Promise<TrialResult[]> => {
  const results: TrialResult[] = [];
  for (const [index, translation] of listTranslations().entries())
    for (const seed of seeds)
      results.push(await runTrial(translation, seed * 1000 + index));
  return results;
};
