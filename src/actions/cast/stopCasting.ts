import type { CastEndReason } from "@/src/services/caster";

import type { AppContext } from "../appContext";
import { showError, showToast } from "../toasts";

const END_MESSAGES: Record<CastEndReason, (deviceName: string) => string> = {
  lost: (deviceName) => `Lost the connection to ${deviceName}.`,
  stalled: (deviceName) => `${deviceName} stopped playing.`,
  failed: (deviceName) => `${deviceName} can't play any further.`,
  stoppedOnTv: (deviceName) => `Casting was stopped on ${deviceName}.`,
};

/** Stores the TV's position before it clears the session, so the Player resumes there. */
export const stopCasting = async ({
  cast,
  services,
}: AppContext): Promise<void> => {
  const { session } = cast.getState();
  if (!session) return;
  // A phone whose screen is off, or that shows another app, must not start playing aloud.
  const shouldResume =
    session.store.getState().isPlaying && services.system.isInForeground();
  session.connection.disconnect();
  try {
    await session.release();
  } finally {
    cast.setState({
      session: null,
      pausedMediaId: shouldResume ? null : session.mediaId,
    });
  }
};

/** Ends a cast that the learner did not stop on the phone, and says why. */
export const returnToPhone = (
  context: AppContext,
  deviceName: string,
  reason: CastEndReason,
): void => {
  showToast(
    context,
    `${END_MESSAGES[reason](deviceName)} You're back on this device.`,
  );
  stopCasting(context).catch((error: unknown) => showError(context, error));
};
