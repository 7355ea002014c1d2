import type { RequestHandler } from "express";
import pick from "lodash/pick";
import { types } from "node:util";
import {
  type DestinationStream,
  type Logger,
  pino,
  stdSerializers,
} from "pino";

import { HttpError, LoggableError } from "./errors";

/**
 * Libraries copy their input into error messages and fields: JSON.parse quotes the body, and
 * Google's client quotes the purchase token. Therefore only an allowlist of fields is logged.
 */
const serializeError = (error: unknown): object => {
  if (!types.isNativeError(error)) return pick(error, "name");
  const isMessageLoggable =
    error instanceof LoggableError || error instanceof HttpError;
  return {
    name: error.constructor.name,
    ...pick(error, "code", "status", "httpStatusCode", "apiError"),
    message: isMessageLoggable ? error.message : undefined,
    stack: error.stack?.replace(error.message, "").match(/(?<=^ {4}at ).+/gm),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
};

export const createLogger = (
  level: string,
  destination?: DestinationStream,
): Logger => pino({ level, serializers: { err: serializeError } }, destination);

/** Logs errors in full. Use it only for code that receives no request data. */
export const createUnredactedLogger = (logger: Logger): Logger =>
  logger.child({}, { serializers: { err: stdSerializers.err } });

/** Logs one line for each request: its route pattern, but no URL, header, address or body. */
export const logRequests =
  (logger: Logger): RequestHandler =>
  (request, response, next) => {
    const startMs = performance.now();
    response.on("close", () =>
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startMs),
        },
        response.writableEnded ? "Request completed" : "Request aborted",
      ),
    );
    next();
  };
