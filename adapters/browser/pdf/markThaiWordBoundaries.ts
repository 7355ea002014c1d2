/** A shorter run fits in a column, so it is left unchanged for copying. */
const LONG_THAI_RUN = /\p{sc=Thai}{25,}/gu;
const ZERO_WIDTH_SPACE = "\u200B";

/** Thai has no spaces between words, and takumi-pdf has no dictionary with which to find line breaks. */
export const markThaiWordBoundaries = (text: string): string => {
  const segmenter = new Intl.Segmenter("th", { granularity: "word" });
  return text.replace(LONG_THAI_RUN, (run) =>
    Array.from(segmenter.segment(run), ({ segment }) => segment).join(
      ZERO_WIDTH_SPACE,
    ),
  );
};
