import type { LanguagePair } from "@/src/domain/translate/languageMatching";
import {
  assembleLine,
  createBatches,
  splitIntoSegments,
} from "@/src/domain/translate/segments";
import {
  cacheTranslations,
  loadCachedTranslations,
} from "@/src/storage/translate/translationCache";

import type { AppContext } from "../appContext";
import { requestTranslations } from "./requestTranslations";

/** Sends only the uncached segments of `line`. */
export const translateLine = async (
  context: AppContext,
  line: string,
  languages: LanguagePair,
  signal?: AbortSignal,
): Promise<string> => {
  const { database } = context;
  const segments = splitIntoSegments(line);
  const translations = await loadCachedTranslations(
    database,
    languages,
    segments,
  );
  const missingSegments = segments.filter((text) => !translations.has(text));
  for (const texts of createBatches(missingSegments)) {
    const batch = await requestTranslations(context, texts, languages, signal);
    await cacheTranslations(database, languages, batch);
    for (const [text, result] of batch) translations.set(text, result);
  }
  return assembleLine(line, translations, languages.target) ?? "";
};
