import clamp from "lodash/clamp";

import { getDurationMs } from "./clipRange";
import {
  AAC_BITRATE_PER_CHANNEL,
  getEncodedFrameSize,
  getVideoBitrate,
} from "../media/encodingSettings";
import type { MediaProbe } from "../media/mediaProbe";
import type { MediaRange } from "../playback/cueRange";
import type { Size } from "../subtitle-layout/subtitleMetrics";

/** Text changes only with a frame, so slower video has its frames repeated. */
export const CLIP_FRAME_RATE = { minimum: 20, maximum: 60 };

/** Smaller video is enlarged, so that its text is legible. */
const SHORT_SIDE = { minimum: 360, maximum: 720 };
const MAXIMUM_LONG_SIDE = 1280;
const CARD_SIZE = { width: 720, height: 720 };
const CARD_BITRATE = 500_000;

/** Returns the size of the upright picture, or of the card that replaces it for audio. */
export const getClipFrameSize = ({ videoTrack }: MediaProbe): Size => {
  if (!videoTrack) return CARD_SIZE;
  const { width, height } = videoTrack.displaySize;
  const shortSide = Math.min(width, height);
  const scale = Math.min(
    clamp(shortSide, SHORT_SIDE.minimum, SHORT_SIDE.maximum) / shortSide,
    MAXIMUM_LONG_SIDE / Math.max(width, height),
  );
  return getEncodedFrameSize({ width: width * scale, height: height * scale });
};

export const getClipVideoBitrate = (probe: MediaProbe): number =>
  probe.hasVideo ? getVideoBitrate(getClipFrameSize(probe)) : CARD_BITRATE;

export const estimateClipBytes = ({
  range,
  videoBitrate,
}: {
  range: MediaRange;
  videoBitrate: number;
}): number => {
  const bitrate = videoBitrate + 2 * AAC_BITRATE_PER_CHANNEL;
  return Math.ceil((bitrate / 8) * (getDurationMs(range) / 1000));
};
