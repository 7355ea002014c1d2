import { VideoSample } from "mediabunny";

import { measureCanvasText } from "@/adapters/common/media/canvasCaptions";
import {
  type Caption,
  findCaption,
  isEmptyCaption,
} from "@/src/domain/captions/captionTimeline";
import { layOutCaption } from "@/src/domain/captions/layOutCaption";
import type { ClipPlan } from "@/src/domain/clips/clipPlan";

import {
  blendYuvOverlay,
  createYuvOverlay,
  type YuvOverlay,
} from "./yuvOverlay";

const I420_BYTES_PER_PIXEL = 1.5;

export const canComposeInYuv = (
  picture: VideoSample,
  { frameSize }: ClipPlan,
): boolean =>
  picture.format === "I420" &&
  picture.codedWidth === frameSize.width &&
  picture.codedHeight === frameSize.height;

/** Blends captions into a decoded frame's own planes. A canvas would convert every pixel to RGB and back. */
export const createYuvComposer = (
  plan: ClipPlan,
): ((picture: VideoSample) => Promise<VideoSample>) => {
  const { width, height } = plan.frameSize;
  const planes = new Uint8ClampedArray(width * height * I420_BYTES_PER_PIXEL);
  const measuringContext = new OffscreenCanvas(1, 1).getContext("2d")!;
  let drawnCaption: Caption | undefined;
  let overlay: YuvOverlay = [];

  return async (picture) => {
    const { timestamp, duration, colorSpace } = picture;
    const caption = findCaption(plan.captions, Math.round(timestamp * 1000));
    if (isEmptyCaption(caption)) return picture;
    if (caption !== drawnCaption) {
      drawnCaption = caption;
      const drawing = layOutCaption(caption, plan, (text, font) =>
        measureCanvasText(measuringContext, text, font),
      );
      overlay = createYuvOverlay(drawing, plan.frameSize, colorSpace);
    }
    await picture.copyTo(planes);
    blendYuvOverlay(planes, overlay);
    // VideoFrame copies `planes`, and its times are in microseconds.
    const frame = new VideoFrame(planes, {
      format: "I420",
      codedWidth: width,
      codedHeight: height,
      timestamp: picture.microsecondTimestamp,
      colorSpace,
    });
    return new VideoSample(frame, { timestamp, duration });
  };
};
