import { useCallback } from "react";

import { isModelStored } from "@/src/actions/generate/modelAvailability";
import type { SpeechModel } from "@/src/data/speechModel";

import { useAppContext } from "../useAppContext";
import { useAsyncValue } from "../useAsyncValue";

/** Returns undefined until the device's storage has been read. */
export const useIsModelStored = (model: SpeechModel): boolean | undefined => {
  const context = useAppContext();
  const loadIsStored = useCallback(
    () => isModelStored(context, model),
    [context, model],
  );
  return useAsyncValue(loadIsStored).value;
};
