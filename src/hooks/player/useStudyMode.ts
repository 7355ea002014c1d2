import { updatePlayerPrefs } from "@/src/actions/updatePreferences";

import { usePremiumGate } from "../premium/usePremiumGate";
import { useAction } from "../useAction";
import { usePlayerPrefs } from "../usePlayerPrefs";

export const STUDY_MODES = [
  { mode: "autoPause", label: "Auto pause" },
  { mode: "autoSkip", label: "Auto skip" },
  { mode: "autoRepeat", label: "Auto repeat" },
] as const;

export type StudyMode = (typeof STUDY_MODES)[number]["mode"];

type StudyModeControl = {
  isEnabled: boolean;
  isLocked: boolean;
  toggleMode(): void;
};

/** A stored preference reads as disabled while the subscription is inactive. */
export const useStudyMode = (
  mediaId: string,
  mode: StudyMode,
): StudyModeControl => {
  const prefs = usePlayerPrefs(mediaId);
  const updatePrefs = useAction(updatePlayerPrefs);
  const { isLocked, runIfUnlocked } = usePremiumGate(mode);
  return {
    isEnabled: prefs[mode] && !isLocked,
    isLocked,
    toggleMode: () =>
      runIfUnlocked(() =>
        updatePrefs(mediaId, (current) => ({ [mode]: !current[mode] })),
      ),
  };
};
