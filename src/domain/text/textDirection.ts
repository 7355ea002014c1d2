export type TextDirection = "ltr" | "rtl";

const LETTER_OR_DIRECTION_MARK = /[\p{L}\u200E\u200F]/u;
export const RIGHT_TO_LEFT_CHARACTER =
  /[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Returns the direction of the first strong character, as the Unicode bidi algorithm does. */
export const getTextDirection = (text: string): TextDirection => {
  const firstStrongCharacter = LETTER_OR_DIRECTION_MARK.exec(text)?.[0] ?? "";
  return RIGHT_TO_LEFT_CHARACTER.test(firstStrongCharacter) ? "rtl" : "ltr";
};
