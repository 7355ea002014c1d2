import {
  type CueParagraph,
  splitCueParagraphs,
  type TextRun,
} from "@/src/domain/subtitle-layout/cueParagraphs";
import { stackTracks } from "@/src/domain/subtitle-layout/stackTracks";
import {
  getSubtitleArea,
  getTextBoxColor,
  ONE_LINE_BOX_HEIGHT_EM,
  type Size,
  TEXT_BOX_EM,
} from "@/src/domain/subtitle-layout/subtitleMetrics";
import {
  addFontSizes,
  type TextBox,
} from "@/src/domain/subtitle-layout/textBoxes";
import { TRACK_FONT_WEIGHTS } from "@/src/domain/subtitle-layout/trackFontWeights";

import { createElement, getElement, setChildren } from "./elements";

export type SubtitleFrame = { pictureSize: Size; boxes: TextBox[] };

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

const createTextBox = ({
  id,
  slot,
  cues,
  style,
  isConcealed,
}: TextBox): HTMLElement => {
  const paragraphs = cues.flatMap((cue) => splitCueParagraphs(cue));
  const box = createElement("div", paragraphs.map(createParagraph), {
    padding: `${TEXT_BOX_EM.paddingVertical}em ${TEXT_BOX_EM.paddingHorizontal}em`,
    borderRadius: `${TEXT_BOX_EM.cornerRadius}em`,
    backgroundColor: getTextBoxColor(style.bgOpacity),
    color: style.color,
    fontFamily: style.font === "system" ? "inherit" : style.font,
    fontWeight: String(TRACK_FONT_WEIGHTS[slot]),
  });
  box.className = isConcealed ? "subtitle-box concealed" : "subtitle-box";
  box.dataset.testid = `subtitle-${id}`;
  return box;
};

/** An empty row keeps the height of one line, so the other track does not move. */
const createRow = (box: TextBox & { fontSize: number }): HTMLElement => {
  const row = createElement(
    "div",
    box.cues.length > 0 ? [createTextBox(box)] : [],
    {
      minHeight: `${ONE_LINE_BOX_HEIGHT_EM}em`,
      fontSize: `${box.fontSize}px`,
      lineHeight: String(TEXT_BOX_EM.lineHeight),
    },
  );
  row.className = box.isSign ? "subtitle-row sign-row" : "subtitle-row";
  return row;
};

const createSpacer = (fraction: number): HTMLElement =>
  createElement("div", [], { flexGrow: String(fraction) });

/** Draws with the layout functions of the Player's SubtitleOverlay, without loading React on the TV. */
export const renderSubtitles = ({
  pictureSize,
  boxes,
}: SubtitleFrame): void => {
  const area = getSubtitleArea(pictureSize);
  const { rows, spaceBelow } = stackTracks(
    addFontSizes(boxes, pictureSize, area),
  );

  Object.assign(getElement("subtitles").style, {
    top: `${area.top}px`,
    left: `${area.left}px`,
    width: `${area.width}px`,
    height: `${area.height}px`,
  });
  setChildren("subtitles", [
    ...rows.flatMap(({ track, spaceAbove }) => [
      createSpacer(spaceAbove),
      createRow(track),
    ]),
    createSpacer(spaceBelow),
  ]);
};
