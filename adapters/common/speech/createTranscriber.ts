import type { CueContent } from "@/src/data/cue";
import { CancellationError, throwIfCancelled } from "@/src/domain/cancellation";
import { UserFacingError } from "@/src/domain/errors";
import { rejectOnAbort } from "@/src/domain/rejectOnAbort";
import { assertTranscribable } from "@/src/domain/speech/generationLimits";
import type { SpeechEngine } from "@/src/domain/speech/speechEngine";
import { transcribeAudio } from "@/src/domain/speech/transcribeAudio";
import type { MediaToolkit } from "@/src/services/mediaToolkit";
import type { ModelPaths, SpeechModels } from "@/src/services/speechModels";
import type { Transcriber } from "@/src/services/transcriber";

export type TranscriberDependencies = {
  media: Pick<MediaToolkit, "decodeAudio" | "probeMedia">;
  speechModels: Pick<SpeechModels, "resolveModelPaths">;
};

const rethrowLoadError = (cause: unknown): never => {
  if (cause instanceof CancellationError || cause instanceof UserFacingError)
    throw cause;
  throw new UserFacingError(
    "The speech model couldn't be loaded. Check your connection and close other apps, or delete the model in Settings to download it again.",
    { cause },
  );
};

/** whisper.cpp cannot be interrupted on every platform, so a cancelled run stops waiting for it. */
const makeCancellable = (
  engine: SpeechEngine,
  signal: AbortSignal | undefined,
): SpeechEngine => ({
  detectSpeech: (samples) =>
    rejectOnAbort(engine.detectSpeech(samples), signal),
  recognizeSpeech: (samples, language) =>
    rejectOnAbort(engine.recognizeSpeech(samples, language), signal),
  release: engine.release,
});

/** Connects the pipeline to a platform's decoder and engine. The models are in memory only during a run. */
export const createTranscriber = (
  { media, speechModels }: TranscriberDependencies,
  openEngine: (
    paths: ModelPaths,
    signal?: AbortSignal,
  ) => Promise<SpeechEngine>,
): Transcriber => ({
  async run(mediaUri, model, language, onProgress, options = {}) {
    const { audioTrackIndex = 0, startMs = 0, signal, onCheckpoint } = options;
    const probe = await media.probeMedia(mediaUri, signal);
    assertTranscribable(mediaUri, probe);

    const modelPaths = await speechModels.resolveModelPaths(model);
    const engine = makeCancellable(
      await openEngine(modelPaths, signal).catch(rethrowLoadError),
      signal,
    );
    try {
      throwIfCancelled(signal);
      const chunks = media.decodeAudio(
        { sourceUri: mediaUri, audioTrackIndex, startMs },
        signal,
      );
      const cues: CueContent[] = [];
      for await (const window of transcribeAudio(chunks, engine, {
        startMs,
        language,
      })) {
        const progress =
          probe.durationMs > 0
            ? Math.min(1, window.positionMs / probe.durationMs)
            : 0;
        cues.push(...window.cues);
        await onCheckpoint?.({ ...window, progress });
        onProgress(progress);
        throwIfCancelled(signal);
      }
      return cues;
    } finally {
      await engine.release();
    }
  },
});
