import type { CueContent } from "@/src/data/cue";
import type { SpeechModel } from "@/src/data/speechModel";

export type TranscriptionCheckpoint = {
  /** The cues recognised since the previous checkpoint. */
  cues: CueContent[];
  /** A run with this `startMs` continues with the next cue. */
  positionMs: number;
  /** The chosen or detected BCP 47 tag; "auto" until speech has been recognised. */
  language: string;
  /** From 0 to 1. */
  progress: number;
};

export type TranscriptionOptions = {
  audioTrackIndex?: number;
  startMs?: number;
  signal?: AbortSignal;
  /** The run continues when the returned promise resolves, and fails when it rejects. */
  onCheckpoint?: (checkpoint: TranscriptionCheckpoint) => Promise<void>;
};

/** On-device speech recognition. */
export type Transcriber = {
  /** Returns the cues from `options.startMs` on. `language` is a BCP 47 tag or "auto"; `model` must be stored. */
  run(
    mediaUri: string,
    model: SpeechModel,
    language: string,
    onProgress: (fraction: number) => void,
    options?: TranscriptionOptions,
  ): Promise<CueContent[]>;
};
