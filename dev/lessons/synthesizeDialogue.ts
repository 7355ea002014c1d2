import type { CueContent } from "@/src/data/cue";
import range from "lodash/range";

import { getSpeaker, type LessonScript, type Speaker } from "./lessonScripts";
import { runProgram } from "./runProgram";

/** The output rate of SVOX Pico. */
export const SAMPLE_RATE = 16_000;
export const SAMPLES_PER_MS = SAMPLE_RATE / 1000;

const TARGET_RMS = 0.1;
const MAX_PEAK = 0.89;
const SILENCE_RMS = 0.003;
const WINDOW_LENGTH = 20 * SAMPLES_PER_MS;
/** Silence inside each edge of a cue, so that a pause or seek at the edge clips no speech. */
const CUE_MARGIN_MS = 50;

const PICO_LOCALES = {
  en: "en-GB",
  es: "es-ES",
  fr: "fr-FR",
  de: "de-DE",
  it: "it-IT",
};

const PACING = {
  A1: { speedPercent: 80, pauseMs: 1000 },
  A2: { speedPercent: 85, pauseMs: 900 },
  B1: { speedPercent: 91, pauseMs: 750 },
  B2: { speedPercent: 96, pauseMs: 650 },
  C1: { speedPercent: 100, pauseMs: 550 },
  C2: { speedPercent: 104, pauseMs: 500 },
};

/** Pico has one voice per locale. Resampling by `formantRatio` lowers its formants and pitch to make a second. */
const VOICES = {
  left: { pitchPercent: 105, formantRatio: 1 },
  right: { pitchPercent: 78, formantRatio: 0.87 },
};

export type Dialogue = {
  samples: Float32Array;
  cues: CueContent[];
  durationMs: number;
};

export const computeRms = (samples: Float32Array): number =>
  Math.sqrt(
    samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length,
  );

/** Compares the RMS of windows, because Pico's trailing silence contains isolated noise peaks. */
const trimSilence = (samples: Float32Array): Float32Array => {
  const audibleOffsets = range(0, samples.length, WINDOW_LENGTH).filter(
    (offset) =>
      computeRms(samples.subarray(offset, offset + WINDOW_LENGTH)) >
      SILENCE_RMS,
  );
  return samples.subarray(
    Math.min(...audibleOffsets),
    Math.max(...audibleOffsets) + WINDOW_LENGTH,
  );
};

const normalizeLoudness = (samples: Float32Array): Float32Array => {
  const peak = samples.reduce(
    (max, sample) => Math.max(max, Math.abs(sample)),
    0,
  );
  const gain = Math.min(TARGET_RMS / computeRms(samples), MAX_PEAK / peak);
  return samples.map((sample) => sample * gain);
};

const synthesizeLine = async (
  text: string,
  speaker: Speaker,
  { language, level }: LessonScript,
  workingDirectory: string,
): Promise<Float32Array> => {
  const { pitchPercent, formantRatio } = VOICES[speaker];
  // Resampling also scales the tempo by formantRatio.
  const speedPercent = Math.round(PACING[level].speedPercent / formantRatio);
  // Pico adds 0.5 s of audio for "¿" or "¡" and mispronounces "œ". No-break spaces are only typographic.
  const spokenText = text
    .replace(/\s/g, " ")
    .replace(/[¿¡]/g, "")
    .replaceAll("œ", "oe");
  const markup = `<volume level="60"><speed level="${speedPercent}"><pitch level="${pitchPercent}">${spokenText}</pitch></speed></volume>`;
  await runProgram(
    "pico2wave",
    ["--lang", PICO_LOCALES[language], "--wave", "line.wav", markup],
    workingDirectory,
  );

  const filters = `asetrate=${SAMPLE_RATE * formantRatio},aresample=${SAMPLE_RATE},highpass=60`;
  const pcm = await runProgram(
    "ffmpeg",
    ["-i", "line.wav", "-af", filters, "-f", "f32le", "-"],
    workingDirectory,
  );
  return normalizeLoudness(
    trimSilence(new Float32Array(new Uint8Array(pcm).buffer)),
  );
};

/** Synthesizes each line separately, so that cue times follow from sample counts. */
export const synthesizeDialogue = async (
  script: LessonScript,
  workingDirectory: string,
): Promise<Dialogue> => {
  const { pauseMs } = PACING[script.level];
  const utterances: { cue: CueContent; speech: Float32Array }[] = [];
  let positionMs = pauseMs;
  for (const [lineIndex, line] of script.lines.entries()) {
    const text = line[script.language];
    const speech = await synthesizeLine(
      text,
      getSpeaker(lineIndex),
      script,
      workingDirectory,
    );
    const endMs =
      positionMs +
      Math.ceil(speech.length / SAMPLES_PER_MS) +
      2 * CUE_MARGIN_MS;
    utterances.push({ cue: { startMs: positionMs, endMs, text }, speech });
    positionMs = endMs + pauseMs;
  }

  const samples = new Float32Array(positionMs * SAMPLES_PER_MS);
  for (const { cue, speech } of utterances) {
    samples.set(speech, (cue.startMs + CUE_MARGIN_MS) * SAMPLES_PER_MS);
  }
  return {
    samples,
    cues: utterances.map(({ cue }) => cue),
    durationMs: positionMs,
  };
};
