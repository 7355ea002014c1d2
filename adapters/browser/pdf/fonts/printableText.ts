const CONTROL_CHARACTERS = /[\p{Cc}\p{Zl}\p{Zp}]/gu;

/** These characters are hidden or drawn with the space glyph. */
const GLYPHLESS_CHARACTER = /[\p{Default_Ignorable_Code_Point}\p{Cc}\p{Z}]/u;

/** Composes `text`, because font subsets lack many combining forms, and replaces control characters. */
export const normalizeForPrint = (text: string): string =>
  text.normalize("NFC").replace(CONTROL_CHARACTERS, " ");

export const needsGlyph = (character: string): boolean =>
  !GLYPHLESS_CHARACTER.test(character);
