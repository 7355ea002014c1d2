import { resolveTargetLanguage } from "@/src/domain/translate/languageMatching";

import { useAppContext } from "../useAppContext";
import { useSettings } from "../useSettings";

/** Returns the default translation language: the one in Settings, or else the device's. */
export const useTargetLanguage = (): string => {
  const { system } = useAppContext().services;
  const { translationLanguage } = useSettings();
  return resolveTargetLanguage(
    translationLanguage ?? system.getDeviceLanguage(),
  );
};
