import { iso6392BTo1 } from "iso-639-2/2b-to-1.js";
import { iso6392TTo1 } from "iso-639-2/2t-to-1.js";

import {
  languageTagSchema,
  UNDETERMINED_LANGUAGE,
} from "@/src/data/primitives";

/** Converts a track's ISO 639-2 code, such as `ger` or `deu`, to a BCP 47 tag. */
export const convertContainerLanguage = (code: string | undefined): string => {
  const tag = languageTagSchema.catch(UNDETERMINED_LANGUAGE).parse(code);
  const lowerCaseTag = tag.toLowerCase();
  return iso6392BTo1[lowerCaseTag] ?? iso6392TTo1[lowerCaseTag] ?? tag;
};
