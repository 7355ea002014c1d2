import flatMap from "lodash/flatMap";
import sortBy from "lodash/sortBy";

import type { ShapingOptions, Typeface } from "./createTypeface";
import { needsGlyph, normalizeForPrint } from "./printableText";
import { joinClusters, type ShapedText } from "./shapedText";

/** Shapes text of one style and direction. */
export type TextShaper = (span: {
  text: string;
  isItalic: boolean;
  isRtl: boolean;
}) => ShapedText;

type TypefaceRun = { typeface: Typeface; text: string };

const graphemeSegmenter = new Intl.Segmenter();

const findTypeface = (
  typefaces: readonly Typeface[],
  text: string,
): Typeface | undefined => {
  const characters = [...text];
  return typefaces.find(({ hasGlyph }) =>
    characters.every(
      (character) => hasGlyph(character) || !needsGlyph(character),
    ),
  );
};

/** A grapheme is divided only when no single typeface has all of its characters. */
const splitGrapheme = (
  typefaces: readonly Typeface[],
  grapheme: string,
): TypefaceRun[] =>
  (findTypeface(typefaces, grapheme) ? [grapheme] : [...grapheme]).map(
    (text) => ({
      typeface: findTypeface(typefaces, text) ?? typefaces[0],
      text,
    }),
  );

const splitByTypeface = (
  typefaces: readonly Typeface[],
  text: string,
): TypefaceRun[] => {
  const typeface = findTypeface(typefaces, text);
  if (typeface) return [{ typeface, text }];

  const runs: TypefaceRun[] = [];
  for (const { segment } of graphemeSegmenter.segment(text)) {
    for (const run of splitGrapheme(typefaces, segment)) {
      const previousRun = runs.at(-1);
      if (previousRun?.typeface === run.typeface) previousRun.text += run.text;
      else runs.push(run);
    }
  }
  return runs;
};

/** Each distinct span is shaped once. Text without an italic typeface stays upright. */
export const createTextShaper = (
  typefaces: readonly Typeface[],
  options: Omit<ShapingOptions, "isRtl">,
): TextShaper => {
  const createCachedShaper = (
    isItalic: boolean,
    isRtl: boolean,
  ): ((text: string) => ShapedText) => {
    const sortedTypefaces = sortBy(
      typefaces,
      (typeface) => typeface.isItalic !== isItalic,
    );
    const shapingOptions = { ...options, isRtl };
    const cache = new Map<string, ShapedText>();
    const shapeAndCache = (text: string): ShapedText => {
      const runs = splitByTypeface(sortedTypefaces, normalizeForPrint(text));
      if (isRtl) runs.reverse();
      const shapedText = joinClusters(
        flatMap(runs, (run) =>
          run.typeface.shapeText(run.text, shapingOptions),
        ),
      );
      cache.set(text, shapedText);
      return shapedText;
    };
    return (text) => cache.get(text) ?? shapeAndCache(text);
  };
  const upright = {
    ltr: createCachedShaper(false, false),
    rtl: createCachedShaper(false, true),
  };
  const italic = {
    ltr: createCachedShaper(true, false),
    rtl: createCachedShaper(true, true),
  };

  return ({ text, isItalic, isRtl }) => {
    const shapers = isItalic ? italic : upright;
    return isRtl ? shapers.rtl(text) : shapers.ltr(text);
  };
};
