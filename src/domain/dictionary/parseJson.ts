import type { z } from "zod";

import { CorruptDictionaryError } from "./errors";

/** Throws CorruptDictionaryError when `json` is malformed or fails `schema`. */
export const parseJson = <Value>(
  json: string,
  schema: z.ZodType<Value>,
): Value => {
  try {
    // trimStart also removes a byte order mark.
    return schema.parse(JSON.parse(json.trimStart()));
  } catch (cause) {
    throw new CorruptDictionaryError({ cause });
  }
};
