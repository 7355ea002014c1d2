import { CancellationError } from "@/src/domain/cancellation";
import { getUserMessage, UserFacingError } from "@/src/domain/errors";

import type { AppContext } from "./appContext";

export const showToast = ({ toasts }: AppContext, message: string): void =>
  toasts.setState({ toast: { message, severity: "info" } });

export const dismissToast = ({ toasts }: AppContext): void =>
  toasts.setState({ toast: null });

/** Displays `error` unless it is a cancellation, and logs it when it is unexpected. */
export const showError = ({ toasts }: AppContext, error: unknown): void => {
  if (error instanceof CancellationError) return;
  if (!(error instanceof UserFacingError)) console.error(error);
  toasts.setState({
    toast: { message: getUserMessage(error), severity: "error" },
  });
};
