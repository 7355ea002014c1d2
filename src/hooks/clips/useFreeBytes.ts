import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { showError } from "@/src/actions/toasts";

import { useAppContext } from "../useAppContext";

/** Measures the free storage whenever the screen gains focus. Returns undefined until the first result. */
export const useFreeBytes = (): number | undefined => {
  const context = useAppContext();
  const [freeBytes, setFreeBytes] = useState<number>();
  useFocusEffect(
    useCallback(() => {
      context.services.files
        .getFreeBytes()
        .then(setFreeBytes, (error: unknown) => showError(context, error));
    }, [context]),
  );
  return freeBytes;
};
