import type { AppContext } from "@/src/actions/appContext";
import { showError } from "@/src/actions/toasts";

import { useAppContext } from "./useAppContext";

/** Binds `action` to the app context. A failure is shown as a toast and resolves to undefined. */
export const useAction = <Args extends unknown[], Result>(
  action: (context: AppContext, ...args: Args) => Result | Promise<Result>,
): ((...args: Args) => Promise<Result | undefined>) => {
  const context = useAppContext();
  return async (...args) => {
    try {
      return await action(context, ...args);
    } catch (error) {
      showError(context, error);
      return undefined;
    }
  };
};
