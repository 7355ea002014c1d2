import { createPlaybackSession } from "@/src/actions/playback/createPlaybackSession";
import { createDefaultPlayerPrefs } from "@/src/data/playerPrefs";

import { createPlaybackContext } from "./createPlaybackContext";

const PLAYBACK_CONFIG = {
  ...createDefaultPlayerPrefs("media-1", 1),
  tracks: { a: null, b: null },
  linePaddingMs: 0,
  backgroundPlayback: true,
};

/** Opens "media-1" of `createPlaybackContext` in a session. It needs Jest's fake timers. */
export const openPlaybackSession = async ({ config = {}, ...options } = {}) => {
  const fixture = await createPlaybackContext(options);
  const session = createPlaybackSession(fixture.context, "media-1");
  session.setConfig({ ...PLAYBACK_CONFIG, ...config });
  session.openMedia();
  await jest.advanceTimersByTimeAsync(0);
  return { ...fixture, session };
};
