import { z } from "zod";

export const idSchema = z.string().min(1);
export const timestampSchema = z.iso.datetime();
export const millisecondsSchema = z.number().nonnegative();

/** A BCP 47 tag such as `es` or `pt-BR`. */
export const languageTagSchema = z
  .string()
  .max(35)
  .regex(/^[a-zA-Z]{2,3}(-[a-zA-Z0-9]{1,8})*$/);

/** The BCP 47 tag for content whose language is not known. */
export const UNDETERMINED_LANGUAGE = "und";
