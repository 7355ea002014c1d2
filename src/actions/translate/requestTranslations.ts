import { ApiRefusalError } from "@/src/domain/apiErrors";
import type { LanguagePair } from "@/src/domain/translate/languageMatching";
import type { Translations } from "@/src/domain/translate/segments";

import type { AppContext } from "../appContext";
import { refreshEntitlement } from "../premium/verifyEntitlement";

const FORBIDDEN_STATUS = 403;

/** Sends one batch. The backend answers 403 when this install has not verified its purchase lately. */
export const requestTranslations = async (
  context: AppContext,
  texts: string[],
  languages: LanguagePair,
  signal?: AbortSignal,
): Promise<Translations> => {
  const { api } = context.services;
  const request = { texts, ...languages };
  const { results } = await api
    .translateTexts(request, signal)
    .catch(async (error: unknown) => {
      const isForbidden =
        error instanceof ApiRefusalError && error.status === FORBIDDEN_STATUS;
      if (!isForbidden || !(await refreshEntitlement(context))) throw error;
      return api.translateTexts(request, signal);
    });
  return new Map(texts.map((text, index) => [text, results[index]]));
};
