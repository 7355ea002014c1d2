import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import noop from "lodash/noop";
import uniqueId from "lodash/uniqueId";

export const keepScreenAwake = (): (() => void) => {
  const tag = uniqueId("playback-");
  // The system refuses the lock while the app is hidden or saves power; playback does not depend on it.
  const activation = activateKeepAwakeAsync(tag).catch(noop);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(noop);
};
