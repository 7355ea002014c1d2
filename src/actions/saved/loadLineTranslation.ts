import type { SelectedLine } from "@/src/domain/playback/selectedLine";
import { resolveTargetLanguage } from "@/src/domain/translate/languageMatching";
import {
  assembleLine,
  splitIntoSegments,
} from "@/src/domain/translate/segments";
import { getSettings } from "@/src/storage/preferences";
import { loadCachedTranslations } from "@/src/storage/translate/translationCache";

import type { AppContext } from "../appContext";

/** Returns the other track's text, or else a cached translation, or else "". It makes no request. */
export const loadLineTranslation = async (
  { database, services }: AppContext,
  { pairedText, language, cue }: SelectedLine,
): Promise<string> => {
  if (pairedText) return pairedText;
  const target = resolveTargetLanguage(
    getSettings(database).translationLanguage ??
      services.system.getDeviceLanguage(),
  );
  const translations = await loadCachedTranslations(
    database,
    { source: language, target },
    splitIntoSegments(cue.text),
  );
  return assembleLine(cue.text, translations, target) ?? "";
};
