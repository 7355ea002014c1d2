import {
  createDefaultPlayerPrefs,
  type PlayerPrefs,
} from "@/src/data/playerPrefs";

import { useRecord } from "./useRecords";
import { useSettings } from "./useSettings";

export const usePlayerPrefs = (mediaId: string): PlayerPrefs => {
  const { defaultSpeed } = useSettings();
  const storedPrefs = useRecord("playerPrefs", mediaId);
  return storedPrefs ?? createDefaultPlayerPrefs(mediaId, defaultSpeed);
};
