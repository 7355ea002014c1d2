import {
  drawCaption,
  measureCanvasText,
} from "@/adapters/common/media/canvasCaptions";
import type { CaptionPainter } from "@/adapters/common/media/captionPainter";
import { type Canvas, createCanvas } from "@napi-rs/canvas";
import { writeFile } from "node:fs/promises";

/** @napi-rs/canvas implements the browser's context under types of its own. */
const getContext = (canvas: Canvas): OffscreenCanvasRenderingContext2D =>
  canvas.getContext("2d") as unknown as OffscreenCanvasRenderingContext2D;

/** Draws with Skia in place of the phones' text engines. */
export const createNodeCaptionPainter = (): CaptionPainter => {
  const measuringContext = getContext(createCanvas(1, 1));
  return {
    measureText: (text, font) =>
      measureCanvasText(measuringContext, text, font),
    async writePng(drawing, { width, height }, filePath) {
      const canvas = createCanvas(width, height);
      drawCaption(getContext(canvas), drawing);
      await writeFile(filePath, await canvas.encode("png"));
    },
  };
};
