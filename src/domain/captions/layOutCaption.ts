import sumBy from "lodash/sumBy";

import type { TrackStyles } from "@/src/data/subtitleStyle";
import type { TrackSlot } from "@/src/data/subtitleTrack";

import type { CaptionDrawing, MeasureText } from "./captionDrawing";
import type { Caption } from "./captionTimeline";
import { layOutTextBox } from "./layOutTextBox";
import { stackTracks } from "../subtitle-layout/stackTracks";
import {
  getSubtitleArea,
  type Size,
  TEXT_BOX_EM,
} from "../subtitle-layout/subtitleMetrics";
import { addFontSizes, listTextBoxes } from "../subtitle-layout/textBoxes";
import { TRACK_FONT_WEIGHTS } from "../subtitle-layout/trackFontWeights";

/** Bounds the layout work for one cue. More text would be illegible on one frame. */
const MAXIMUM_CUE_LENGTH = 1000;

export type CaptionAppearance = {
  frameSize: Size;
  trackStyles: TrackStyles;
  languages: Record<TrackSlot, string>;
};

/** Positions `caption` on the frame with the geometry of the Player's SubtitleOverlay. */
export const layOutCaption = (
  caption: Caption,
  { frameSize, trackStyles, languages }: CaptionAppearance,
  measureText: MeasureText,
): CaptionDrawing => {
  const area = getSubtitleArea(frameSize);
  const boxes = listTextBoxes(caption.cues, trackStyles).map((box) => ({
    ...box,
    cues: box.cues.map((cue) => ({
      ...cue,
      text: cue.text.slice(0, MAXIMUM_CUE_LENGTH),
    })),
  }));
  const textBoxes = addFontSizes(boxes, frameSize, area).map((box) => {
    const { slot, cues, style, fontSize } = box;
    const font = {
      family: style.font,
      size: fontSize,
      weight: TRACK_FONT_WEIGHTS[slot],
      isItalic: false,
      language: languages[slot],
    };
    const content = { cues, font, color: style.color };
    return { style, font, ...layOutTextBox(content, area.width, measureText) };
  });

  const freeHeight = Math.max(0, area.height - sumBy(textBoxes, "height"));
  const centerX = frameSize.width / 2;
  const drawing: CaptionDrawing = { boxes: [], spans: [] };
  let top = area.top;
  for (const { track, spaceAbove } of stackTracks(textBoxes).rows) {
    const { style, font, spans, width, height } = track;
    top += spaceAbove * freeHeight;
    if (spans.length > 0) {
      drawing.boxes.push({
        x: centerX - width / 2,
        y: top,
        width,
        height,
        cornerRadius: font.size * TEXT_BOX_EM.cornerRadius,
        opacity: style.bgOpacity,
      });
    }
    for (const span of spans) {
      drawing.spans.push({
        ...span,
        centerX: centerX + span.centerX,
        baselineY: top + span.baselineY,
      });
    }
    top += height;
  }
  return drawing;
};
