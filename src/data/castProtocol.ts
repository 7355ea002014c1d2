// The TV bundles this file, so it uses zod/mini, which is 470 kB smaller than zod.
import * as z from "zod/mini";

/** Two messages of this size fit in Chromium's 16 MB send buffer. */
export const MAX_CONTROL_MESSAGE_BYTES = 7_000_000;
export const MAX_TV_MESSAGE_BYTES = 4096;
export const MAX_READ_BYTES = 512 * 1024;
export const HEARTBEAT_INTERVAL_MS = 500;

const createRangeSchema = (minimum: number, maximum: number) =>
  z.number().check(z.minimum(minimum), z.maximum(maximum));
const createSlotsSchema = <Schema extends z.ZodMiniType>(schema: Schema) =>
  z.object({ a: schema, b: schema });

const countSchema = z.int().check(z.nonnegative());
const millisecondsSchema = z.number().check(z.nonnegative());
const textRangeShape = { start: countSchema, end: countSchema };

const cueSchema = z.object({
  startMs: millisecondsSchema,
  endMs: millisecondsSchema,
  text: z.string(),
  italics: z.optional(z.array(z.object(textRangeShape))),
  rubies: z.optional(
    z.array(z.object({ ...textRangeShape, reading: z.string() })),
  ),
  isSign: z.optional(z.boolean()),
});

const settingsSchema = z.object({
  /** The range that a media element accepts. */
  speed: createRangeSchema(0.0625, 16),
  autoPause: z.boolean(),
  autoRepeat: z.boolean(),
  autoSkip: z.boolean(),
  repeatCount: countSchema,
  repeatDelayMs: millisecondsSchema,
  linePaddingMs: millisecondsSchema,
  canStepLines: z.boolean(),
  trackVisibility: createSlotsSchema(
    z.enum(["shown", "blurred", "whilePaused"]),
  ),
  trackStyles: createSlotsSchema(
    z.object({
      font: z.enum(["system", "serif", "monospace"]),
      sizePct: createRangeSchema(1, 1000),
      color: z.string().check(z.regex(/^#[0-9a-fA-F]{6}$/)),
      bgOpacity: createRangeSchema(0, 1),
      verticalPos: createRangeSchema(0, 1),
    }),
  ),
});

const loadMessageSchema = z.object({
  type: z.literal("load"),
  /** Reports repeat it, so that late ones about replaced media can be ignored. */
  loadId: countSchema,
  title: z.string(),
  hasVideo: z.boolean(),
  startMs: millisecondsSchema,
  source: z.union([
    z.object({ url: z.string().check(z.regex(/^https?:\/\//i)) }),
    z.object({ sizeBytes: countSchema }),
  ]),
});

export const phoneMessageSchema = z.discriminatedUnion("type", [
  loadMessageSchema,
  z.object({
    type: z.literal("track"),
    slot: z.enum(["a", "b"]),
    track: z.nullable(
      z.object({
        id: z.string(),
        language: z.string(),
        cues: z.array(cueSchema),
      }),
    ),
  }),
  // Applies the "track" messages that precede it.
  z.object({
    type: z.literal("settings"),
    settings: settingsSchema,
    offsetsMs: createSlotsSchema(z.number()),
  }),
  z.object({ type: z.literal("play") }),
  z.object({ type: z.literal("pause") }),
  z.object({ type: z.literal("seek"), positionMs: millisecondsSchema }),
  z.object({
    type: z.literal("step"),
    step: z.enum(["previous", "repeat", "next"]),
  }),
  z.object({ type: z.literal("heartbeat") }),
]);

export const tvMessageSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("status"),
    loadId: countSchema,
    status: z.object({
      isPlaying: z.boolean(),
      isRepeatPending: z.boolean(),
      hasEnded: z.boolean(),
      positionMs: millisecondsSchema,
      currentCueIndex: z.nullable(countSchema),
      durationMs: millisecondsSchema,
      isSeekable: z.boolean(),
      isBuffering: z.boolean(),
      isAutoplayBlocked: z.boolean(),
      isSilent: z.optional(z.boolean()),
    }),
  }),
  z.object({ type: z.literal("failed"), loadId: countSchema }),
  // It names no file, so a TV can read only the one that is being cast.
  z.object({
    type: z.literal("read"),
    offset: countSchema,
    length: countSchema.check(z.maximum(MAX_READ_BYTES)),
  }),
  z.object({ type: z.literal("stop") }),
  z.object({ type: z.literal("heartbeat") }),
]);

/** The backend's response to a TV that starts waiting for a phone. `token` authenticates that TV. */
export const registrationSchema = z.object({
  token: z.string(),
  name: z.string(),
  code: z.string(),
});

export const offerResponseSchema = z.object({ offer: z.nullable(z.string()) });

export type LoadMessage = z.infer<typeof loadMessageSchema>;
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;
export type TvMessage = z.infer<typeof tvMessageSchema>;
export type Registration = z.infer<typeof registrationSchema>;
