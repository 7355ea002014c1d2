import type { MediaItem } from "@/src/data/mediaItem";
import { planConversion } from "@/src/domain/media/conversionPlan";
import {
  createConversionError,
  UnreadableMediaError,
} from "@/src/domain/media/mediaErrors";

import type { AppContext } from "../appContext";
import type { TaskControls } from "../runTask";
import { assertFileComplete } from "./assertFileComplete";
import { createConvertedCopy } from "./createConvertedCopy";
import { loadChapters } from "./loadChapters";
import { assertAudioDecodes, createThumbnail } from "./verifyDecoding";

const CHECK_LABEL = "Checking";

type PreparedMedia = Pick<
  MediaItem,
  | "durationMs"
  | "hasVideo"
  | "audioTracks"
  | "chapters"
  | "convertedUri"
  | "thumbnailUri"
> & {
  /** Converts a timestamp of the source to a position in the playable file. */
  timelineOffsetMs: number;
};

/**
 * Makes a local file playable on this platform and verifies that it decodes. It commits no record,
 * and leaves no file after a failure or cancellation.
 */
export const prepareMedia = async (
  context: AppContext,
  { mediaId, sourceUri }: { mediaId: string; sourceUri: string },
  { signal, onProgress, setLabel }: TaskControls,
): Promise<PreparedMedia> => {
  const { files, media } = context.services;
  setLabel(CHECK_LABEL);
  await assertFileComplete(files, sourceUri);
  const probe = await media.probeMedia(sourceUri, signal);
  if (!probe.hasVideo && probe.audioTracks.length === 0)
    throw new UnreadableMediaError();

  const plan = planConversion(probe, await media.getPlaybackCapabilities());
  let convertedUri: string | null = null;
  if (plan) {
    setLabel("Converting for this device");
    onProgress(0);
    convertedUri = await createConvertedCopy(
      context,
      { mediaId, sourceUri, probe, plan },
      { signal, onProgress },
    );
    setLabel(CHECK_LABEL);
  }

  try {
    const playable = {
      mediaId,
      sourceUri: convertedUri ?? sourceUri,
      probe: convertedUri
        ? await media.probeMedia(convertedUri, signal)
        : probe,
    };
    const audioTracks = probe.audioTracks
      .filter((_track, index) => plan?.audioActions[index] !== "discard")
      .map(({ language, label }) => ({ language, label }));
    // FFmpeg omits a track of which no packet decodes, and can still succeed.
    const hasLostTrack =
      playable.probe.hasVideo !== probe.hasVideo ||
      playable.probe.audioTracks.length !== audioTracks.length;
    if (plan && hasLostTrack) throw createConversionError(probe, plan);

    await assertAudioDecodes(context, playable, signal);
    // A source without an index has only an estimated duration; its copy has the exact one.
    const { durationMs } = playable.probe;
    const { container, hasVideo } = probe;
    const timelineOffsetMs = plan ? -probe.startMs : 0;
    return {
      durationMs,
      timelineOffsetMs,
      hasVideo,
      audioTracks,
      chapters: await loadChapters(
        context,
        { sourceUri, container },
        { durationMs, timelineOffsetMs },
        signal,
      ),
      convertedUri,
      thumbnailUri: await createThumbnail(context, playable, signal),
    };
  } catch (error) {
    if (convertedUri) await files.deleteFile(convertedUri);
    throw error;
  }
};
