import { UserFacingError } from "@/src/domain/errors";
import type { MediaProbe } from "@/src/domain/media/mediaProbe";
import { isRemoteUri } from "@/src/domain/media/remoteUri";

import type { AppContext } from "../appContext";

/** Rejects with a UserFacingError when no range of `sourceUri` can be cut. */
export const probeClipSource = async (
  { services }: AppContext,
  sourceUri: string,
  signal?: AbortSignal,
): Promise<MediaProbe> => {
  const probe = await services.media.probeMedia(sourceUri, signal);
  if (isRemoteUri(sourceUri) && probe.durationMs === 0)
    throw new UserFacingError(
      "This stream is live, so its earlier lines can't be read again.",
    );
  return probe;
};
