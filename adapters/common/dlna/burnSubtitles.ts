import prettyBytes from "pretty-bytes";

import { throwIfCancelled } from "@/src/domain/cancellation";
import { estimateClipBytes } from "@/src/domain/clips/clipFormat";
import { type ClipPlan, planClip } from "@/src/domain/clips/clipPlan";
import { UserFacingError } from "@/src/domain/errors";
import { createAppUri } from "@/src/domain/files/appUri";
import type { CastLoadOptions, CastRequest } from "@/src/services/caster";

import type { DlnaDependencies } from "./dlnaDependencies";

/** Covers an encoder that exceeds its bitrate, and the renderer's caption images. */
const FREE_SPACE_FACTOR = 1.25;

const planBurnIn = async (
  { files, media }: DlnaDependencies,
  { uri, presentation }: CastRequest,
  signal: AbortSignal | undefined,
): Promise<ClipPlan> => {
  const probe = await media.probeMedia(uri, signal);
  if (probe.durationMs === 0)
    throw new UserFacingError(
      "Subtitles can't be added to the picture of a live stream.",
    );
  const plan = planClip({
    probe,
    range: { startMs: 0, endMs: probe.durationMs },
    // The caller passes a copy whose first audio track is the chosen one.
    audioTrackIndex: 0,
    tracks: presentation.tracks,
    trackStyles: presentation.settings.trackStyles,
  });
  const missingBytes =
    FREE_SPACE_FACTOR * estimateClipBytes(plan) - (await files.getFreeBytes());
  if (missingBytes > 0)
    throw new UserFacingError(
      `Not enough storage to add subtitles to the picture. Free up ${prettyBytes(missingBytes)}, or cast with subtitles off.`,
    );
  return plan;
};

/** Renders a copy of the whole media with its subtitles in the picture. The caller deletes the returned URI. */
export const burnSubtitles = async (
  dependencies: DlnaDependencies,
  request: CastRequest,
  options: CastLoadOptions,
): Promise<string> => {
  options.setLabel?.("Adding subtitles to the picture");
  const plan = await planBurnIn(dependencies, request, options.signal);
  const outputUri = createAppUri(
    "temporary",
    `cast-${dependencies.createId()}.mp4`,
  );
  try {
    await dependencies.media.renderClip(
      { sourceUri: request.uri, plan, outputUri },
      options,
    );
    return outputUri;
  } catch (cause) {
    throwIfCancelled(options.signal);
    if (cause instanceof UserFacingError) throw cause;
    throw new UserFacingError(
      "This device couldn't add the subtitles to the picture.",
      { cause },
    );
  }
};
