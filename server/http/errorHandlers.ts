import type { ErrorRequestHandler, RequestHandler } from "express";
import type { Logger } from "pino";
import { z } from "zod";

import { HttpError } from "../errors";

/** The errors that Express, its body parser and its file server raise for an invalid request. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

const NOT_FOUND_MESSAGE = "Not found";
const CLIENT_ERROR_MESSAGES: Partial<Record<number, string>> = {
  404: NOT_FOUND_MESSAGE,
  413: "The request is too large",
};

const convertToHttpError = (error: unknown): HttpError => {
  if (error instanceof HttpError) return error;
  const status = clientErrorSchema.safeParse(error).data?.status;
  if (!status) {
    return new HttpError(500, "Something went wrong. Please try again.");
  }
  return new HttpError(
    status,
    CLIENT_ERROR_MESSAGES[status] ?? "The request is not valid",
  );
};

export const rejectUnknownRoute: RequestHandler = () => {
  throw new HttpError(404, NOT_FOUND_MESSAGE);
};

/** Responds to every failure with `{message}`. */
export const handleErrors =
  (logger: Logger): ErrorRequestHandler =>
  (error, request, response, _next) => {
    const { status, message, retryAfterSeconds } = convertToHttpError(error);
    if (status >= 500) {
      logger.error(
        { err: error, route: request.route?.path },
        "Request failed",
      );
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (retryAfterSeconds) response.set("Retry-After", `${retryAfterSeconds}`);
    response
      .status(status)
      .set("Cache-Control", "no-store")
      .type("json")
      .json({ message });
  };
