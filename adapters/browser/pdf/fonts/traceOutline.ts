import { DrawFuncs, type Font } from "harfbuzzjs";

import type { Outline } from "./shapedText";

export type PositionedGlyph = { glyphId: number; x: number; y: number };

type Pen = { outline: Outline; origin: PositionedGlyph };

const appendPoint = (pen: Pen, x: number, y: number): void => {
  const { outline, origin } = pen;
  const pathX = Math.round(origin.x + x);
  const pathY = Math.round(origin.y + y);
  outline.path += `${pathX} ${pathY} `;
  outline.left = Math.min(outline.left, pathX);
  outline.right = Math.max(outline.right, pathX);
  outline.bottom = Math.min(outline.bottom, pathY);
  outline.top = Math.max(outline.top, pathY);
};

const appendSegment = (
  pen: Pen,
  operator: "m" | "l" | "c",
  x: number,
  y: number,
): void => {
  appendPoint(pen, x, y);
  pen.outline.path += `${operator} `;
};

const drawFuncs = new DrawFuncs();
drawFuncs.setMoveToFunc((x, y, pen) => appendSegment(pen as Pen, "m", x, y));
drawFuncs.setLineToFunc((x, y, pen) => appendSegment(pen as Pen, "l", x, y));
// Without a quadratic callback, HarfBuzz converts quadratic curves to the cubic ones that PDF has.
drawFuncs.setCubicToFunc((firstX, firstY, secondX, secondY, x, y, pen) => {
  appendPoint(pen as Pen, firstX, firstY);
  appendPoint(pen as Pen, secondX, secondY);
  appendSegment(pen as Pen, "c", x, y);
});

/** Returns the combined outline of `glyphs`. */
export const traceOutline = (
  font: Font,
  glyphs: readonly PositionedGlyph[],
): Outline => {
  const outline = { path: "", left: 0, bottom: 0, right: 0, top: 0 };
  for (const origin of glyphs)
    font.drawGlyph(origin.glyphId, drawFuncs, {
      outline,
      origin,
    } satisfies Pen);
  return outline;
};
