import sumBy from "lodash/sumBy";

import type { TrackStyles } from "@/src/data/subtitleStyle";
import { TRACK_SLOTS, type TrackSlot } from "@/src/data/subtitleTrack";

import type { CaptionDrawing, MeasureText } from "./captionDrawing";
import type { Caption } from "./captionTimeline";
import { layOutTextBox } from "./layOutTextBox";
import { getFitScale } from "../subtitle-layout/fitTextBoxes";
import { stackTracks } from "../subtitle-layout/stackTracks";
import {
  getSubtitleFontSize,
  getSubtitleMargin,
  type Size,
  TEXT_BOX_EM,
} from "../subtitle-layout/subtitleMetrics";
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
  const margin = getSubtitleMargin(frameSize);
  const area = {
    width: frameSize.width - 2 * margin,
    height: frameSize.height - 2 * margin,
  };
  const tracks = TRACK_SLOTS.filter((slot) => caption.cues[slot]).map(
    (slot) => ({
      slot,
      cues: (caption.cues[slot] ?? []).map((cue) => ({
        ...cue,
        text: cue.text.slice(0, MAXIMUM_CUE_LENGTH),
      })),
      fontSize: getSubtitleFontSize(frameSize, trackStyles[slot].sizePct),
    }),
  );
  const fitScale = getFitScale(tracks, area);
  const textBoxes = tracks.map(({ slot, cues, fontSize }) => {
    const style = trackStyles[slot];
    const font = {
      family: style.font,
      size: fontSize * fitScale,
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
  let top = margin;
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
