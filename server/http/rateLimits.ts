import { getTableName } from "drizzle-orm";
import type { RequestHandler } from "express";
import ipaddr from "ipaddr.js";
import type { Pool } from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import type { ServerConfig } from "../config";
import { rateLimits } from "../database/schema";
import { HttpError } from "../errors";

export type RateLimiters = Record<
  | "requests"
  | "verifications"
  | "translationCharacters"
  | "receiverRegistrations"
  | "pairingGuesses",
  RateLimiterPostgres
>;

const MINUTE_SECONDS = 60;
const DAY_SECONDS = 24 * 60 * 60;
const RECEIVER_REGISTRATIONS_PER_MINUTE = 60;
const WRONG_CODES_PER_TEN_MINUTES = 10;

/** Creates fixed-window counters in PostgreSQL, which all instances share. */
export const createRateLimiters = (
  pool: Pool,
  config: ServerConfig,
): RateLimiters => {
  const createLimiter = (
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
    requests: createLimiter(
      "requests",
      config.REQUESTS_PER_MINUTE,
      MINUTE_SECONDS,
    ),
    verifications: createLimiter(
      "verifications",
      config.VERIFICATIONS_PER_MINUTE,
      MINUTE_SECONDS,
    ),
    translationCharacters: createLimiter(
      "translation",
      config.TRANSLATION_CHARACTERS_PER_DAY,
      DAY_SECONDS,
    ),
    receiverRegistrations: createLimiter(
      "receivers",
      RECEIVER_REGISTRATIONS_PER_MINUTE,
      MINUTE_SECONDS,
    ),
    pairingGuesses: createLimiter(
      "pairing",
      WRONG_CODES_PER_TEN_MINUTES,
      10 * MINUTE_SECONDS,
    ),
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

/** An IPv6 client controls a whole /64 network, so its key is that prefix. */
export const getAddressKey = (clientAddress: string | undefined): string => {
  if (!clientAddress || !ipaddr.isValid(clientAddress)) return "unknown";
  const address = ipaddr.process(clientAddress);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, 4).join(":")
    : address.toString();
};

export const limitByAddress =
  (limiter: RateLimiterPostgres): RequestHandler =>
  async (request, _response, next) => {
    try {
      await limiter.consume(getAddressKey(request.ip));
    } catch (error) {
      throw convertLimiterError(
        error,
        "Too many requests. Please try again in a minute.",
      );
    }
    next();
  };
