import omitBy from "lodash/omitBy";
import { z } from "zod";

import { modelsConfigSchema } from "./models/modelsConfig";

export type Environment = Record<string, string | undefined>;

const positiveIntegerSchema = z.coerce.number().int().positive();

/** Counters are PostgreSQL integers, and refused requests count too. */
const limitSchema = positiveIntegerSchema.max(1_000_000_000);

/** The app aborts a request after 15 s, so the server must respond before that. */
const timeoutSchema = positiveIntegerSchema.max(14_000).default(13_000);

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info"]).default("info"),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().nonnegative().default(0),
  CORS_ORIGINS: z
    .string()
    .transform((origins) => origins.split(","))
    .pipe(z.array(z.url().transform((url) => new URL(url).origin)))
    .optional(),
  WEB_DIRECTORY: z.string().optional(),
  TV_DIRECTORY: z.string().optional(),

  REQUESTS_PER_MINUTE: limitSchema.default(1200),
  CONTENT_REQUESTS_PER_MINUTE: limitSchema.default(20_000),
  DOWNLOAD_MEGABYTES_PER_HOUR: limitSchema.default(40_000),
  VERIFICATIONS_PER_MINUTE: limitSchema.default(60),
  TRANSLATION_CHARACTERS_PER_DAY: limitSchema.default(300_000),
  INSTALLS_PER_SUBSCRIPTION: limitSchema.default(10),

  PAIRING_TIMEOUT_MS: timeoutSchema,

  TRANSLATION_URL: z.url({ protocol: /^https?$/ }).optional(),
  TRANSLATION_MODEL: z.string().optional(),
  TRANSLATION_API_KEY: z.string().optional(),
  TRANSLATION_TIMEOUT_MS: timeoutSchema,

  APPLICATION_ID: z.string().default("app.cuewren"),
  APPLE_APP_ID: positiveIntegerSchema.optional(),
  APPLE_ISSUER_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY_FILE: z.string().optional(),
  APPLE_ROOT_CERTIFICATE_FILES: z.string().optional(),
  APPLE_ACCEPT_SANDBOX: z.stringbool().default(false),
  GOOGLE_SERVICE_ACCOUNT_FILE: z.string().optional(),
  STORE_TIMEOUT_MS: timeoutSchema,

  ...modelsConfigSchema.shape,
});

export type ServerConfig = z.infer<typeof settingsSchema>;

/** The settings of a group are either all set or all unset. */
const SETTING_GROUPS: (keyof ServerConfig)[][] = [
  ["TRANSLATION_URL", "TRANSLATION_MODEL"],
  [
    "APPLE_APP_ID",
    "APPLE_ISSUER_ID",
    "APPLE_KEY_ID",
    "APPLE_PRIVATE_KEY_FILE",
    "APPLE_ROOT_CERTIFICATE_FILES",
  ],
];

const configSchema = settingsSchema.superRefine((config, context) => {
  for (const names of SETTING_GROUPS) {
    const definedName = names.find((name) => config[name] !== undefined);
    if (!definedName) continue;
    for (const name of names.filter((name) => config[name] === undefined)) {
      context.addIssue({
        code: "custom",
        path: [name],
        message: `Required when ${definedName} is set`,
      });
    }
  }
});

/** Validates `environment`, treating an empty variable as unset. The error names every invalid setting. */
export const parseConfig = (environment: Environment): ServerConfig => {
  const result = configSchema.safeParse(omitBy(environment, (value) => !value));
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
};
