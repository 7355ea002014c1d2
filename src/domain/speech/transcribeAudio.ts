import noop from "lodash/noop";

import type { CueContent } from "@/src/data/cue";

import { findSpeechRegions } from "./audio/findSpeechRegions";
import { packWindows } from "./audio/packWindows";
import { joinRegionAudio } from "./audio/speechRegion";
import { buildCues } from "./cues/buildCues";
import type { SpeechEngine } from "./speechEngine";

export type TranscribedWindow = {
  cues: CueContent[];
  /** A run that starts at this position continues with the next cue. */
  positionMs: number;
  /** The chosen or detected BCP 47 tag; "auto" until speech has been recognised. */
  language: string;
};

/** Computes the next item of `source` while the consumer processes the current one. */
async function* prefetchItems<Item>(
  source: AsyncGenerator<Item>,
): AsyncGenerator<Item> {
  try {
    let result = await source.next();
    while (!result.done) {
      const nextResult = source.next();
      // Marks a rejection as handled until the `await` below rethrows it.
      nextResult.catch(noop);
      yield result.value;
      result = await nextResult;
    }
  } finally {
    await source.return(undefined);
  }
}

/** Transcribes 16 kHz mono `chunks` that begin at `startMs`. It holds at most a few windows of audio. */
export async function* transcribeAudio(
  chunks: AsyncIterable<Float32Array>,
  engine: Omit<SpeechEngine, "release">,
  options: { startMs: number; language: string },
): AsyncGenerator<TranscribedWindow> {
  let { language } = options;
  const windows = packWindows(
    findSpeechRegions(chunks, options.startMs, engine),
  );

  for await (const { regions, endMs } of prefetchItems(windows)) {
    if (regions.length === 0) {
      yield { cues: [], positionMs: endMs, language };
      continue;
    }
    const samples = joinRegionAudio(regions);
    const recognition = await engine.recognizeSpeech(samples, language);
    const cues = buildCues(recognition.segments, regions);
    // Detection costs an extra encoder pass, and a track has one language, so the first result is kept.
    if (language === "auto" && cues.length > 0) language = recognition.language;
    yield { cues, positionMs: endMs, language };
  }
}
