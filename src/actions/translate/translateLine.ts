import uniq from "lodash/uniq";

import {
  getBatchLength,
  type TranslateRequest,
  type TranslateResponse,
} from "@/src/data/apiContract";
import { ApiRefusalError } from "@/src/domain/apiErrors";
import { throwIfCancelled } from "@/src/domain/cancellation";
import { UserFacingError } from "@/src/domain/errors";
import type { LanguagePair } from "@/src/domain/translate/languageMatching";
import {
  assembleLine,
  createBatches,
  splitIntoSegments,
  type Translations,
} from "@/src/domain/translate/segments";
import {
  cacheTranslations,
  loadCachedTranslations,
} from "@/src/storage/translate/translationCache";

import type { AppContext } from "../appContext";
import { refreshEntitlement } from "../premium/verifyEntitlement";

/** About 18 hours of speech. The cache holds this much text, which a retry depends on. */
const MAX_TOTAL_LENGTH = 1_000_000;
const FORBIDDEN_STATUS = 403;

type Options = {
  signal?: AbortSignal;
  /** Awaited after each batch, with all translations so far and the completed fraction. */
  onBatchTranslated?: (
    translations: Translations,
    fraction: number,
  ) => Promise<void>;
};

/** The backend answers 403 until it has seen the receipt of a renewal. */
const requestTranslation = async (
  context: AppContext,
  request: TranslateRequest,
  signal?: AbortSignal,
): Promise<TranslateResponse> => {
  const { api } = context.services;
  try {
    return await api.translateTexts(request, signal);
  } catch (error) {
    const isForbidden =
      error instanceof ApiRefusalError && error.status === FORBIDDEN_STATUS;
    if (!isForbidden || !(await refreshEntitlement(context))) throw error;
    return api.translateTexts(request, signal);
  }
};

/** Translates `lines` in order. It sends only uncached text and caches each batch as it arrives. */
export const translateLines = async (
  context: AppContext,
  lines: readonly string[],
  languages: LanguagePair,
  { signal, onBatchTranslated }: Options,
): Promise<Translations> => {
  if (getBatchLength(lines) > MAX_TOTAL_LENGTH) {
    throw new UserFacingError(
      "That's too much text to translate. The limit is 1,000,000 characters.",
    );
  }
  const { database } = context;
  const segments = uniq(lines.flatMap(splitIntoSegments));
  const translations = await loadCachedTranslations(
    database,
    languages,
    segments,
  );
  const missingSegments = segments.filter((text) => !translations.has(text));

  for (const texts of createBatches(missingSegments)) {
    const { results } = await requestTranslation(
      context,
      { texts, ...languages },
      signal,
    );
    const batch = new Map(texts.map((text, index) => [text, results[index]]));
    await cacheTranslations(database, languages, batch);
    for (const [text, result] of batch) translations.set(text, result);
    await onBatchTranslated?.(
      translations,
      translations.size / segments.length,
    );
  }
  throwIfCancelled(signal);
  return translations;
};

export const translateLine = async (
  context: AppContext,
  line: string,
  languages: LanguagePair,
  signal?: AbortSignal,
): Promise<string> => {
  const translations = await translateLines(context, [line], languages, {
    signal,
  });
  return assembleLine(line, translations, languages.target) ?? "";
};
