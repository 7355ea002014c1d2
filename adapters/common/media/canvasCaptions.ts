import type {
  CaptionDrawing,
  CaptionFont,
} from "@/src/domain/captions/captionDrawing";
import { getTextBoxColor } from "@/src/domain/subtitle-layout/subtitleMetrics";

const FONT_FAMILIES = {
  // The list that react-native-web uses for the system font.
  system:
    '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  serif: "serif",
  monospace: "monospace",
};
const SHADOW_COLOR = "rgba(0, 0, 0, 0.9)";

type Context = OffscreenCanvasRenderingContext2D & { lang?: string };

const setFont = (context: Context, font: CaptionFont): void => {
  const fontStyle = font.isItalic ? "italic" : "normal";
  context.lang = font.language;
  context.font = `${fontStyle} ${font.weight} ${font.size}px ${FONT_FAMILIES[font.family]}`;
};

export const measureCanvasText = (
  context: Context,
  text: string,
  font: CaptionFont,
): number => {
  setFont(context, font);
  return context.measureText(text).width;
};

export const drawCaption = (
  context: Context,
  { boxes, spans }: CaptionDrawing,
): void => {
  context.save();
  for (const { x, y, width, height, cornerRadius, opacity } of boxes) {
    context.fillStyle = getTextBoxColor(opacity);
    context.beginPath();
    context.roundRect(x, y, width, height, cornerRadius);
    context.fill();
  }
  context.textAlign = "center";
  context.shadowColor = SHADOW_COLOR;
  for (const span of spans) {
    setFont(context, span.font);
    context.fillStyle = span.color;
    context.shadowBlur = span.shadowRadius;
    context.shadowOffsetY = span.shadowOffsetY;
    context.fillText(span.text, span.centerX, span.baselineY);
  }
  context.restore();
};
