import type {
  Recognition,
  SpeechEngine,
  TimeRange,
} from "@/src/domain/speech/speechEngine";
import {
  parseWhisperLanguageCode,
  getWhisperLanguageCode,
} from "@/src/domain/speech/speechLanguages";

// whisper.rn and whisper.node bind whisper.cpp with the same API, apart from the unit of segment times.

export const CENTISECOND_MS = 10;

/** Silero's defaults, except for a shorter minimum that keeps one-syllable replies. */
const VAD_OPTIONS = {
  threshold: 0.5,
  minSpeechDurationMs: 150,
  minSilenceDurationMs: 100,
  speechPadMs: 30,
};

/**
 * Decoding keeps whisper.cpp's defaults: greedy, with its temperature fallback. Earlier text is not
 * used as a prompt, because that propagates repetition loops. Token timestamps stay off: the bindings
 * expose them only by splitting segments between tokens, which corrupts multi-byte characters.
 */
const DECODING_OPTIONS = { maxContext: 0, tokenTimestamps: false };

type NativeRange = { t0: number; t1: number };

type VadContext = {
  detectSpeechData(
    pcm: ArrayBuffer,
    options: typeof VAD_OPTIONS,
  ): Promise<NativeRange[]>;
  release(): Promise<void>;
};

type WhisperContext = {
  transcribeData(
    pcm: ArrayBuffer,
    options: typeof DECODING_OPTIONS & {
      language: string;
      maxThreads?: number;
    },
  ): {
    promise: Promise<{
      language?: string;
      segments: (NativeRange & { text: string })[];
    }>;
  };
  release(): Promise<void>;
};

type BindingOptions = { segmentTimeUnitMs: number; maxThreads?: number };

export const runSpeechDetection = async (
  context: VadContext,
  samples: Int16Array<ArrayBuffer>,
): Promise<TimeRange[]> => {
  const ranges = await context.detectSpeechData(samples.buffer, VAD_OPTIONS);
  return ranges.map(({ t0, t1 }) => ({
    startMs: t0 * CENTISECOND_MS,
    endMs: t1 * CENTISECOND_MS,
  }));
};

export const runSpeechRecognition = async (
  context: WhisperContext,
  samples: Int16Array<ArrayBuffer>,
  language: string,
  { segmentTimeUnitMs, ...threadOptions }: BindingOptions,
): Promise<Recognition> => {
  const result = await context.transcribeData(samples.buffer, {
    ...DECODING_OPTIONS,
    ...threadOptions,
    language: getWhisperLanguageCode(language),
  }).promise;
  return {
    language: parseWhisperLanguageCode(result.language || language),
    segments: result.segments.map(({ t0, t1, text }) => ({
      startMs: t0 * segmentTimeUnitMs,
      endMs: t1 * segmentTimeUnitMs,
      text,
    })),
  };
};

type NativeBinding = BindingOptions & {
  initVad(): Promise<VadContext>;
  initWhisper(): Promise<WhisperContext>;
};

/** Opens an engine on a binding that runs its contexts on native threads. */
export const openNativeEngine = async ({
  initVad,
  initWhisper,
  ...options
}: NativeBinding): Promise<SpeechEngine> => {
  const vadContext = await initVad();
  const whisperContext = await initWhisper().catch(async (error: unknown) => {
    await vadContext.release();
    throw error;
  });
  return {
    detectSpeech: (samples) => runSpeechDetection(vadContext, samples),
    recognizeSpeech: (samples, language) =>
      runSpeechRecognition(whisperContext, samples, language, options),
    async release() {
      await Promise.all([whisperContext.release(), vadContext.release()]);
    },
  };
};
