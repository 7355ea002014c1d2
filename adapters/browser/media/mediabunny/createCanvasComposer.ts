import type { VideoSample } from "mediabunny";

import {
  drawCaption,
  measureCanvasText,
} from "@/adapters/common/media/canvasCaptions";
import {
  type Caption,
  findCaption,
  isEmptyCaption,
} from "@/src/domain/captions/captionTimeline";
import { layOutCaption } from "@/src/domain/captions/layOutCaption";
import type { ClipPlan } from "@/src/domain/clips/clipPlan";

/** Returns a canvas that is valid until the next call. Without `picture` it shows the card. */
type CanvasComposer = (
  timeSeconds: number,
  picture?: VideoSample,
) => OffscreenCanvas;

export const createCanvasComposer = (plan: ClipPlan): CanvasComposer => {
  const { width, height } = plan.frameSize;
  const frame = new OffscreenCanvas(width, height).getContext("2d", {
    alpha: false,
  })!;
  // Blurred shadows are slow to draw, so each caption is drawn once.
  const overlay = new OffscreenCanvas(width, height).getContext("2d")!;
  let drawnCaption: Caption | undefined;

  const updateOverlay = (caption: Caption): void => {
    if (caption === drawnCaption) return;
    drawnCaption = caption;
    const drawing = layOutCaption(caption, plan, (text, font) =>
      measureCanvasText(overlay, text, font),
    );
    overlay.clearRect(0, 0, width, height);
    drawCaption(overlay, drawing);
  };

  return (timeSeconds, picture) => {
    if (plan.cardColor) {
      frame.fillStyle = plan.cardColor;
      frame.fillRect(0, 0, width, height);
    }
    picture?.draw(frame, 0, 0, width, height);
    const caption = findCaption(plan.captions, Math.round(timeSeconds * 1000));
    if (!isEmptyCaption(caption)) {
      updateOverlay(caption);
      frame.drawImage(overlay.canvas, 0, 0);
    }
    return frame.canvas;
  };
};
