import { useEffect } from "react";

import type { QuarantinedValue } from "@/src/storage/quarantine";

import { useAppContext } from "../useAppContext";
import { useAsyncValue } from "../useAsyncValue";

/** The result is empty while it loads. */
export const useQuarantinedValues = (): QuarantinedValue[] => {
  const { database } = useAppContext();
  const { value = [], reloadValue } = useAsyncValue(
    database.loadQuarantinedValues,
  );
  useEffect(
    () => database.quarantineVersion.subscribe(reloadValue),
    [database, reloadValue],
  );
  return value;
};
