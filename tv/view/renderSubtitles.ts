import type { Cue } from "@/src/data/cue";
import type { SubtitleStyle, TrackStyles } from "@/src/data/subtitleStyle";
import type { TrackSlot } from "@/src/data/subtitleTrack";
import {
  type CueParagraph,
  splitCueParagraphs,
  type TextRun,
} from "@/src/domain/subtitle-layout/cueParagraphs";
import { getFitScale } from "@/src/domain/subtitle-layout/fitTextBoxes";
import { stackTracks } from "@/src/domain/subtitle-layout/stackTracks";
import {
  getSubtitleFontSize,
  getSubtitleMargin,
  getTextBoxColor,
  type Size,
  TEXT_BOX_EM,
} from "@/src/domain/subtitle-layout/subtitleMetrics";

import { createElement, getElement, setChildren } from "./elements";

const FONT_WEIGHTS = { a: "600", b: "500" };

export type DisplayedTrack = {
  slot: TrackSlot;
  cues: readonly Cue[];
  isConcealed: boolean;
};

export type SubtitleFrame = {
  pictureSize: Size;
  tracks: DisplayedTrack[];
  trackStyles: TrackStyles;
};

const createRun = ({ text, isItalic, reading }: TextRun): Node | string => {
  const base = isItalic ? createElement("i", [text]) : text;
  if (!reading) return base;
  const fontSize = `${TEXT_BOX_EM.rubyFontSize}em`;
  return createElement("ruby", [
    base,
    createElement("rt", [reading], { fontSize }),
  ]);
};

const createParagraph = ({ direction, runs }: CueParagraph): HTMLElement =>
  createElement("p", runs.map(createRun), { direction });

const createTextBox = (
  { slot, cues, isConcealed }: DisplayedTrack,
  style: SubtitleStyle,
): HTMLElement => {
  const paragraphs = cues.flatMap((cue) => splitCueParagraphs(cue));
  const box = createElement("div", paragraphs.map(createParagraph), {
    padding: `${TEXT_BOX_EM.paddingVertical}em ${TEXT_BOX_EM.paddingHorizontal}em`,
    borderRadius: `${TEXT_BOX_EM.cornerRadius}em`,
    backgroundColor: getTextBoxColor(style.bgOpacity),
    color: style.color,
    fontFamily: style.font === "system" ? "inherit" : style.font,
    fontWeight: FONT_WEIGHTS[slot],
  });
  box.className = isConcealed ? "subtitle-box concealed" : "subtitle-box";
  box.dataset.testid = `subtitle-${slot}`;
  return box;
};

/** An empty row keeps the height of one line, so the other track does not move. */
const createRow = (
  track: DisplayedTrack & { style: SubtitleStyle },
  fontSize: number,
): HTMLElement => {
  const row = createElement(
    "div",
    track.cues.length > 0 ? [createTextBox(track, track.style)] : [],
    {
      minHeight: `${TEXT_BOX_EM.lineHeight + 2 * TEXT_BOX_EM.paddingVertical}em`,
      fontSize: `${fontSize}px`,
      lineHeight: String(TEXT_BOX_EM.lineHeight),
    },
  );
  row.className = "subtitle-row";
  return row;
};

const createSpacer = (fraction: number): HTMLElement =>
  createElement("div", [], { flexGrow: String(fraction) });

/** Draws with the layout functions of the Player's SubtitleOverlay, without loading React on the TV. */
export const renderSubtitles = (frame: SubtitleFrame): void => {
  const { pictureSize, trackStyles } = frame;
  const margin = getSubtitleMargin(pictureSize);
  const width = pictureSize.width - 2 * margin;
  const height = pictureSize.height - 2 * margin;
  const tracks = frame.tracks.map((track) => {
    const style = trackStyles[track.slot];
    const fontSize = getSubtitleFontSize(pictureSize, style.sizePct);
    return { ...track, style, fontSize };
  });
  const fitScale = getFitScale(tracks, { width, height });
  const { rows, spaceBelow } = stackTracks(tracks);

  Object.assign(getElement("subtitles").style, {
    margin: `${margin}px`,
    width: `${width}px`,
    height: `${height}px`,
  });
  setChildren("subtitles", [
    ...rows.flatMap(({ track, spaceAbove }) => [
      createSpacer(spaceAbove),
      createRow(track, track.fontSize * fitScale),
    ]),
    createSpacer(spaceBelow),
  ]);
};
