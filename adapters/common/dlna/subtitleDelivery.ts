import {
  canShowVideo,
  chooseMediaFormat,
  isKnownToShowSubtitles,
  type Renderer,
} from "@/src/domain/dlna/renderer";
import { writeMergedSrt } from "@/src/domain/dlna/writeMergedSrt";
import { isRemoteUri } from "@/src/domain/media/remoteUri";
import type { CastRequest } from "@/src/services/caster";

import type { RendererPlayer } from "./createRendererPlayer";
import type { DlnaDependencies } from "./dlnaDependencies";
import { pollUntil } from "./pollUntil";
import type { DlnaMedia } from "./publishMedia";

/** Measured from the start of playback. A renderer reads subtitles while it opens the media. */
const SUBTITLE_REQUEST_TIMEOUT_MS = 2000;

export const describeOriginalMedia = async (
  { media }: DlnaDependencies,
  renderer: Renderer,
  { uri, title, hasVideo, durationMs, presentation }: CastRequest,
  signal: AbortSignal,
): Promise<DlnaMedia> => {
  // An Android document URI has no extension, so local files are probed.
  const container = isRemoteUri(uri)
    ? "other"
    : (await media.probeMedia(uri, signal)).container;
  return {
    uri,
    title,
    hasVideo,
    durationMs,
    ...chooseMediaFormat(renderer, { uri, container, hasVideo }),
    srt: writeMergedSrt(presentation.tracks),
  };
};

export const describeBurnedCopy = (
  original: DlnaMedia,
  uri: string,
): DlnaMedia => ({
  ...original,
  uri,
  hasVideo: true,
  extension: ".mp4",
  mimeType: "video/mp4",
  srt: "",
});

/** DLNA has no capability flag for subtitles, so an unknown TV is judged by whether it requests the file. */
export const checkNeedsBurnIn = async (
  renderer: Renderer,
  { srt, hasVideo, durationMs }: DlnaMedia,
  player: RendererPlayer,
  signal: AbortSignal,
): Promise<boolean> => {
  const canBurnIn =
    srt !== "" && hasVideo && durationMs > 0 && canShowVideo(renderer);
  if (!canBurnIn || isKnownToShowSubtitles(renderer)) return false;
  return !(await pollUntil(
    player.hasServedSubtitles,
    SUBTITLE_REQUEST_TIMEOUT_MS,
    signal,
  ));
};
