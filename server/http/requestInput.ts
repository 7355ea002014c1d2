import express, { type Request, type RequestHandler } from "express";
import type { z } from "zod";

import { INSTALL_ID_HEADER, installIdSchema } from "@/src/data/apiContract";

import { HttpError } from "../errors";

export const parseJsonBody = (): RequestHandler =>
  express.json({ limit: "32kb", inflate: false });

/** Returns `input` parsed by `schema`, or throws a 400 that names the first invalid field. */
export const parseInput = <Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output => {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new HttpError(
    400,
    `The request is not valid (${path.join(".") || "body"}: ${message})`,
  );
};

export const getInstallId = (request: Request): string => {
  const result = installIdSchema.safeParse(request.get(INSTALL_ID_HEADER));
  if (result.success) return result.data;
  throw new HttpError(400, `The ${INSTALL_ID_HEADER} header must be a UUID`);
};
