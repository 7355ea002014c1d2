import { useEffect } from "react";
import { AppState } from "react-native";

/** Calls `listener` when the app moves to the background or its browser tab is hidden. */
export const useAppHiddenListener = (listener: () => void): void => {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") listener();
    });
    return () => subscription.remove();
  }, [listener]);
};
