import { drawCaption } from "@/adapters/common/media/canvasCaptions";
import type { CaptionDrawing } from "@/src/domain/captions/captionDrawing";
import type { Size } from "@/src/domain/subtitle-layout/subtitleMetrics";

const LUMA_WEIGHTS = {
  bt601: { red: 0.299, green: 0.587, blue: 0.114 },
  bt709: { red: 0.2126, green: 0.7152, blue: 0.0722 },
};
const RANGES = {
  full: { black: 0, lumaScale: 1, chromaScale: 1 },
  limited: { black: 16, lumaScale: 219 / 255, chromaScale: 224 / 255 },
};
const NEUTRAL_CHROMA = 128;

/** The bytes of an I420 frame that a caption covers. */
export type YuvOverlay = { offset: number; value: number; opacity: number }[];

type ConvertPixel = (red: number, green: number, blue: number) => number;

const rasterizeDrawing = (
  drawing: CaptionDrawing,
  { width, height }: Size,
  scale: number,
): Uint8ClampedArray => {
  const canvas = new OffscreenCanvas(width * scale, height * scale);
  const context = canvas.getContext("2d")!;
  context.scale(scale, scale);
  drawCaption(context, drawing);
  return context.getImageData(0, 0, canvas.width, canvas.height).data;
};

export const createYuvOverlay = (
  drawing: CaptionDrawing,
  frameSize: Size,
  { matrix, fullRange }: VideoColorSpaceInit,
): YuvOverlay => {
  const weights = LUMA_WEIGHTS[matrix === "bt709" ? "bt709" : "bt601"];
  const { black, lumaScale, chromaScale } =
    RANGES[fullRange ? "full" : "limited"];
  const getLuma: ConvertPixel = (red, green, blue) =>
    weights.red * red + weights.green * green + weights.blue * blue;
  const getChroma = (difference: number, weight: number): number =>
    NEUTRAL_CHROMA + (chromaScale * difference) / (2 * (1 - weight));

  const overlay: YuvOverlay = [];
  let planeOffset = 0;
  const addPlane = (
    rgba: Uint8ClampedArray,
    convertPixel: ConvertPixel,
  ): void => {
    for (let index = 0; index < rgba.length; index += 4) {
      if (rgba[index + 3] === 0) continue;
      overlay.push({
        offset: planeOffset + index / 4,
        value: convertPixel(rgba[index], rgba[index + 1], rgba[index + 2]),
        opacity: rgba[index + 3] / 255,
      });
    }
    planeOffset += rgba.length / 4;
  };

  const fullSizePixels = rasterizeDrawing(drawing, frameSize, 1);
  const halfSizePixels = rasterizeDrawing(drawing, frameSize, 0.5);
  addPlane(
    fullSizePixels,
    (red, green, blue) => black + lumaScale * getLuma(red, green, blue),
  );
  addPlane(halfSizePixels, (red, green, blue) =>
    getChroma(blue - getLuma(red, green, blue), weights.blue),
  );
  addPlane(halfSizePixels, (red, green, blue) =>
    getChroma(red - getLuma(red, green, blue), weights.red),
  );
  return overlay;
};

/** `planes` holds the Y, U and V planes without padding. */
export const blendYuvOverlay = (
  planes: Uint8ClampedArray,
  overlay: YuvOverlay,
): void => {
  for (const { offset, value, opacity } of overlay)
    planes[offset] += (value - planes[offset]) * opacity;
};
