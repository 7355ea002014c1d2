import { z } from "zod";

const baseUrlSchema = z
  .url({ protocol: /^https?$/ })
  .transform((url) => url.replace(/\/$/, ""));

/** The environment variables that select where speech models come from. */
export const modelsConfigSchema = z.object({
  /** Holds `fast.bin`, `accurate.bin` and `vad.bin`. When it is set, no publisher is contacted. */
  SPEECH_MODEL_DIR: z.string().min(1).optional(),
  /** Receives the models that are obtained from their publishers. */
  SPEECH_MODEL_CACHE_DIR: z.string().min(1).default(".data/models"),
  WHISPER_CHECKPOINT_BASE_URL: baseUrlSchema.default(
    "https://openaipublic.azureedge.net/main/whisper/models",
  ),
  WHISPER_ASSET_BASE_URL: baseUrlSchema.default(
    "https://raw.githubusercontent.com/openai/whisper/31243bad24cc746f07d4c8bfdd2d974872cb1803/whisper/assets",
  ),
  SILERO_BASE_URL: baseUrlSchema.default(
    "https://raw.githubusercontent.com/ggml-org/whisper.cpp/233fe1fc9b48a09e361d3594520838ca266537fe/models",
  ),
});

export type ModelsConfig = z.infer<typeof modelsConfigSchema>;
