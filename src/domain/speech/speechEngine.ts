export type TimeRange = { startMs: number; endMs: number };

export type RecognizedSegment = TimeRange & { text: string };

export type Recognition = {
  /** A BCP 47 tag. */
  language: string;
  segments: RecognizedSegment[];
};

/**
 * What the pipeline needs from a platform. `samples` is 16 kHz mono and spans its whole buffer;
 * result times are relative to its start. One call of each method can be pending at a time.
 */
export type SpeechEngine = {
  detectSpeech(samples: Int16Array<ArrayBuffer>): Promise<TimeRange[]>;
  /** `language` is a BCP 47 tag or "auto". */
  recognizeSpeech(
    samples: Int16Array<ArrayBuffer>,
    language: string,
  ): Promise<Recognition>;
  /** Stops pending work and frees the models. Pending calls might never settle. */
  release(): Promise<void>;
};

export const getDurationMs = ({ startMs, endMs }: TimeRange): number =>
  endMs - startMs;
