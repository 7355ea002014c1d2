import { AppState } from "react-native";

import { rejectOnAbort } from "@/src/domain/rejectOnAbort";
import type { MediaToolkit } from "@/src/services/mediaToolkit";

const waitUntilActive = (): Promise<void> =>
  new Promise((resolve) => {
    if (AppState.currentState === "active") return resolve();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      subscription.remove();
      resolve();
    });
  });

const retryInForeground = async <Result>(
  operation: () => Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> => {
  let wasHidden = AppState.currentState === "background";
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "background") wasHidden = true;
  });
  try {
    return await operation();
  } catch (error) {
    if (!wasHidden) throw error;
  } finally {
    subscription.remove();
  }
  await rejectOnAbort(waitUntilActive(), signal);
  return retryInForeground(operation, signal);
};

/**
 * iOS invalidates the VideoToolbox session of a hidden app, and FFmpeg cannot reopen it. An encoding that
 * fails after the app was hidden therefore starts again once the app is in the foreground.
 */
export const addForegroundRetry = (toolkit: MediaToolkit): MediaToolkit => ({
  ...toolkit,
  convertMedia: (request, options) =>
    retryInForeground(
      () => toolkit.convertMedia(request, options),
      options?.signal,
    ),
  renderClip: (request, options) =>
    retryInForeground(
      () => toolkit.renderClip(request, options),
      options?.signal,
    ),
});
