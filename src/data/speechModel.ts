import { z } from "zod";

export const SPEECH_MODELS = ["fast", "accurate"] as const;
export const speechModelSchema = z.enum(SPEECH_MODELS);
export type SpeechModel = z.infer<typeof speechModelSchema>;

export const SPEECH_MODEL_NAMES: Record<SpeechModel, string> = {
  fast: "Fast",
  accurate: "Accurate",
};

/** Both speech models use the voice activity detector `vad`. */
export const MODEL_FILE_IDS = [...SPEECH_MODELS, "vad"] as const;
export type ModelFileId = (typeof MODEL_FILE_IDS)[number];

export const getModelFileName = (id: ModelFileId): string => `${id}.bin`;

const MAX_CHUNK_SIZE_BYTES = 16 * 1024 * 1024;

const sha256Schema = z.hash("sha256");

/** `id` is a plain string, so that an old app can parse a newer list. */
const commonFields = { id: z.string(), sizeBytes: z.int().positive() };

const readyModelFileSchema = z.object({
  ...commonFields,
  status: z.literal("ready"),
  sha256: sha256Schema,
  chunkSizeBytes: z.int().positive().max(MAX_CHUNK_SIZE_BYTES),
  /** The SHA-256 of each consecutive `chunkSizeBytes` of the file. */
  chunkChecksums: z.array(sha256Schema),
});

/** An element of `GET /models`. `sizeBytes` is an estimate until `status` is "ready". */
export const modelFileSchema = z.discriminatedUnion("status", [
  readyModelFileSchema,
  z.object({
    ...commonFields,
    status: z.literal("preparing"),
    progress: z.number().min(0).max(1),
  }),
  z.object({
    ...commonFields,
    status: z.enum(["unprepared", "failed", "unavailable"]),
  }),
]);

export type ModelFile = z.infer<typeof modelFileSchema>;
export type ReadyModelFile = z.infer<typeof readyModelFileSchema>;
