import { CancellationError, throwIfCancelled } from "@/src/domain/cancellation";
import { UserFacingError } from "@/src/domain/errors";
import type { SoundOptions } from "@/src/services/soundPlayer";

import type { AppContext } from "../appContext";

/** Resolves when playback ends. */
export const playSavedAudio = async (
  { services }: AppContext,
  audioUri: string,
  options: SoundOptions,
): Promise<void> => {
  try {
    const url = await services.files.resolveUri(audioUri);
    throwIfCancelled(options.signal);
    await services.soundPlayer.playSound(url, options);
  } catch (cause) {
    throw cause instanceof CancellationError
      ? cause
      : new UserFacingError("This line's sound can't be played.", { cause });
  }
};
