import ISO6391 from "iso-639-1";
import { iso6392 } from "iso-639-2";
import capitalize from "lodash/capitalize";

import {
  languageTagSchema,
  UNDETERMINED_LANGUAGE,
} from "@/src/data/primitives";

import { describeLanguage } from "./languages";

/** ISO 639-2 codes for uncoded, multiple, undetermined and non-linguistic content. */
const SPECIAL_CODES = ["mis", "mul", "und", "zxx"];

const findPrimarySubtag = (code: string): string | null => {
  if (SPECIAL_CODES.includes(code)) return null;
  if (ISO6391.validate(code)) return code;
  const language = iso6392.find(
    ({ iso6392B, iso6392T }) => code === iso6392B || code === iso6392T,
  );
  if (language) return language.iso6391 ?? code;
  return describeLanguage(code).name === code ? null : code;
};

const normalizeSubtagCase = (subtag: string): string => {
  const isRegion = subtag.length === 2;
  const isScript = subtag.length === 4;
  if (isRegion) return subtag.toUpperCase();
  return isScript ? capitalize(subtag) : subtag;
};

/** Converts an ISO 639 code or a locale (`ger`, `pt_br`) to BCP 47. Any other value becomes `und`. */
export const normalizeLanguageTag = (
  code: string | null | undefined,
): string => {
  const tag = (code ?? "").trim().toLowerCase().replace(/_/g, "-");
  if (!languageTagSchema.safeParse(tag).success) return UNDETERMINED_LANGUAGE;
  const [languageCode, ...subtags] = tag.split("-");
  const primarySubtag = findPrimarySubtag(languageCode);
  if (primarySubtag === null) return UNDETERMINED_LANGUAGE;
  return [primarySubtag, ...subtags.map(normalizeSubtagCase)].join("-");
};
