import type { ModelFileId } from "@/src/data/speechModel";

import type { ModelsConfig } from "./modelsConfig";

export type PinnedFile = { url: string; sha256: string };

export type CheckpointSource = {
  format: "checkpoint";
  checkpoint: PinnedFile;
  tokenizer: PinnedFile;
  melFilters: PinnedFile;
};

export type ModelSource =
  CheckpointSource | { format: "ggml"; file: PinnedFile };

export type ModelSources = Partial<Record<ModelFileId, ModelSource>>;

/** Reported to the app until a model has been prepared. */
export const ESTIMATED_SIZES_BYTES: Record<ModelFileId, number> = {
  fast: 81_800_000,
  accurate: 264_500_000,
  vad: 885_098,
};

const createCheckpointSource = (
  config: ModelsConfig,
  fileName: string,
  sha256: string,
): CheckpointSource => ({
  format: "checkpoint",
  checkpoint: {
    url: `${config.WHISPER_CHECKPOINT_BASE_URL}/${sha256}/${fileName}`,
    sha256,
  },
  tokenizer: {
    url: `${config.WHISPER_ASSET_BASE_URL}/multilingual.tiktoken`,
    sha256: "b34b360dbb493e781e479794586d661700670d65564001f23024971d1f2fa126",
  },
  melFilters: {
    url: `${config.WHISPER_ASSET_BASE_URL}/mel_filters.npz`,
    sha256: "7450ae70723a5ef9d341e3cee628c7cb0177f36ce42c44b7ed2bf3325f0f6d4c",
  },
});

/** The checkpoints' checksums are those in `whisper/__init__.py` of openai/whisper. */
export const getPublisherSources = (config: ModelsConfig): ModelSources => ({
  fast: createCheckpointSource(
    config,
    "base.pt",
    "ed3a0b6b1c0edf879ad9b11b1af5a0e6ab5db9205f891f668f8b0e6c6326e34e",
  ),
  accurate: createCheckpointSource(
    config,
    "small.pt",
    "9ecf779972d90ba49c06d968637d720dd632c55bbf19d441fb42bf17a411e794",
  ),
  vad: {
    format: "ggml",
    file: {
      // Despite its prefix, this file holds the complete trained weights.
      url: `${config.SILERO_BASE_URL}/for-tests-silero-v6.2.0-ggml.bin`,
      sha256:
        "2aa269b785eeb53a82983a20501ddf7c1d9c48e33ab63a41391ac6c9f7fb6987",
    },
  },
});
