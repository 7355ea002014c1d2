import { type AppSettings, DEFAULT_SETTINGS } from "@/src/data/settings";
import { SINGLETON_ID } from "@/src/storage/tables";

import { useRecord } from "./useRecords";

export const useSettings = (): AppSettings =>
  useRecord("settings", SINGLETON_ID) ?? DEFAULT_SETTINGS;
