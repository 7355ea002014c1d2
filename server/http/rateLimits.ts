import { getTableName } from "drizzle-orm";
import type { Pool } from "pg";
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from "rate-limiter-flexible";

import type { ServerConfig } from "../config";
import { rateLimits } from "../database/schema";
import { HttpError } from "../errors";

export type RateLimiters = Record<
  | "requests"
  | "verifications"
  | "translationCharacters"
  | "receiverRegistrations"
  | "pairingGuesses"
  | "contentRequests"
  | "downloadedBytes",
  RateLimiterAbstract
>;

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * 60;
const DAY_SECONDS = 24 * 60 * 60;
const RECEIVER_REGISTRATIONS_PER_MINUTE = 60;
const WRONG_CODES_PER_TEN_MINUTES = 10;

/** Creates fixed-window counters. All instances share those that are in PostgreSQL. */
export const createRateLimiters = (
  pool: Pool,
  config: ServerConfig,
): RateLimiters => {
  const createSharedLimiter = (
    keyPrefix: string,
    points: number,
    windowSeconds: number,
  ): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: "pool",
      tableName: getTableName(rateLimits),
      tableCreated: true,
      keyPrefix,
      points,
      duration: windowSeconds,
    });

  return {
    requests: createSharedLimiter(
      "requests",
      config.REQUESTS_PER_MINUTE,
      MINUTE_SECONDS,
    ),
    verifications: createSharedLimiter(
      "verifications",
      config.VERIFICATIONS_PER_MINUTE,
      MINUTE_SECONDS,
    ),
    translationCharacters: createSharedLimiter(
      "translation",
      config.TRANSLATION_CHARACTERS_PER_DAY,
      DAY_SECONDS,
    ),
    receiverRegistrations: createSharedLimiter(
      "receivers",
      RECEIVER_REGISTRATIONS_PER_MINUTE,
      MINUTE_SECONDS,
    ),
    pairingGuesses: createSharedLimiter(
      "pairing",
      WRONG_CODES_PER_TEN_MINUTES,
      10 * MINUTE_SECONDS,
    ),
    // The catalogue and the models stay available without the database, so these two are in memory.
    contentRequests: new RateLimiterMemory({
      points: config.CONTENT_REQUESTS_PER_MINUTE,
      duration: MINUTE_SECONDS,
    }),
    downloadedBytes: new RateLimiterMemory({
      points: config.DOWNLOAD_MEGABYTES_PER_HOUR * 1_000_000,
      duration: HOUR_SECONDS,
    }),
  };
};

/** Converts a limiter's over-limit rejection to a 429 with `message`. Returns other errors unchanged. */
export const convertLimiterError = (
  error: unknown,
  message: string,
): unknown =>
  error instanceof RateLimiterRes
    ? new HttpError(429, message, {
        retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000),
      })
    : error;
