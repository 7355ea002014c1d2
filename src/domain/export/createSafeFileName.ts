/** File systems allow 255 bytes. The remainder is for the extension and a receiver's " (1)". */
const MAX_STEM_BYTES = 180;
const DEFAULT_STEM = "Cuewren";

/** Control characters, unpaired surrogates, and the characters that Windows, FAT or file URIs reserve. */
const RESERVED_CHARACTERS = /[\p{Cc}\p{Cs}<>:"/\\|?*%#]/gu;
/** Bidi controls can disguise an extension. Joiners are kept, because Persian and Hindi need them. */
const BIDI_CONTROLS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d) ?(\.|$)/i;

const truncateToBytes = (text: string, maxByteCount: number): string => {
  const encoder = new TextEncoder();
  let truncatedText = "";
  let byteCount = 0;
  for (const character of text) {
    byteCount += encoder.encode(character).length;
    if (byteCount > maxByteCount) break;
    truncatedText += character;
  }
  return truncatedText;
};

/**
 * Returns a file name that is valid on every platform and keeps the script of `title`.
 * `extension` is trusted and has no leading period, such as `mp4` or `es.srt`.
 */
export const createSafeFileName = (
  title: string,
  extension: string,
): string => {
  const cleanTitle = title
    .replace(BIDI_CONTROLS, "")
    .replace(RESERVED_CHARACTERS, " ")
    .normalize("NFC")
    .replace(/\s+/g, " ")
    .replace(/^[. ]+/, "");
  const stem =
    truncateToBytes(cleanTitle, MAX_STEM_BYTES).replace(/[. ]+$/, "") ||
    DEFAULT_STEM;
  return `${WINDOWS_DEVICE_NAME.test(stem) ? "_" : ""}${stem}.${extension}`;
};
