import type { CueContent } from "@/src/data/cue";
import type { SpeechModel } from "@/src/data/speechModel";
import type { TranscribedWindow } from "@/src/domain/speech/transcribeAudio";

/** `cues` are those recognised since the previous checkpoint. `progress` is from 0 to 1. */
export type TranscriptionCheckpoint = TranscribedWindow & { progress: number };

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
