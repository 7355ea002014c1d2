import {
  type NavigationAction,
  usePreventRemove,
} from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

import { useAppNavigation } from "../useAppNavigation";

type LeaveRequest = { confirmLeave(): void; cancelLeave(): void };

/** Intercepts navigation away from the screen while `isGuarded`. Returns the intercepted request, if any. */
export const useLeaveGuard = (isGuarded: boolean): LeaveRequest | null => {
  const navigation = useAppNavigation();
  const [action, setAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isGuarded, ({ data }) => {
    Keyboard.dismiss();
    setAction(data.action);
  });

  // Reloading or closing a browser tab bypasses the navigator.
  useEffect(() => {
    if (!isGuarded || Platform.OS !== "web") return;
    const requestConfirmation = (event: Event): void => event.preventDefault();
    addEventListener("beforeunload", requestConfirmation);
    return () => removeEventListener("beforeunload", requestConfirmation);
  }, [isGuarded]);

  return (
    action && {
      confirmLeave: () => navigation.dispatch(action),
      cancelLeave: () => setAction(null),
    }
  );
};
