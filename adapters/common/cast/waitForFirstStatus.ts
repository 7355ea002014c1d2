import pTimeout from "p-timeout";

import { UserFacingError } from "@/src/domain/errors";
import { rejectOnAbort } from "@/src/domain/rejectOnAbort";
import type {
  CastConnection,
  CastEndReason,
  CastEvent,
} from "@/src/services/caster";

const LOAD_TIMEOUT_MS = 45_000;

export const createLoadError = (
  deviceName: string,
  reason: CastEndReason,
): UserFacingError =>
  new UserFacingError(
    reason === "failed"
      ? `${deviceName} can't play this. It may not support the format or reach the address.`
      : `${deviceName} stopped responding. Please connect again.`,
  );

/** A TV reports its first status when the media is ready. */
export const waitForFirstStatus = async (
  {
    deviceName,
    addListener,
  }: Pick<CastConnection, "deviceName" | "addListener">,
  signal: AbortSignal | undefined,
): Promise<void> => {
  const nextEvent = new Promise<CastEvent>((resolve) => {
    const removeListener = addListener((event) => {
      removeListener();
      resolve(event);
    });
  });
  const event = await pTimeout(rejectOnAbort(nextEvent, signal), {
    milliseconds: LOAD_TIMEOUT_MS,
    message: createLoadError(deviceName, "stalled"),
  });
  if (event.type === "closed") throw createLoadError(deviceName, event.reason);
};
