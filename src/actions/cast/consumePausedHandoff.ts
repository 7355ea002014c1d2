import type { AppContext } from "../appContext";

/** Returns true, once, when the cast of `mediaId` ended while it was paused or the app was hidden. */
export const consumePausedHandoff = (
  { cast }: AppContext,
  mediaId: string,
): boolean => {
  const { pausedMediaId } = cast.getState();
  cast.setState({ pausedMediaId: null });
  return pausedMediaId === mediaId;
};
