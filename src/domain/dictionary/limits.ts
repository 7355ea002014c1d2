import { UserFacingError } from "../errors";

export const MAX_ARCHIVE_BYTES = 500_000_000;
export const MAX_UNPACKED_BYTES = 4_000_000_000;
/** Deflate reaches about 1,000:1 on the repeated bytes of a zip bomb. */
export const MAX_COMPRESSION_RATIO = 200;
/** Applies to index.json and to each row of a bank. */
export const MAX_JSON_VALUE_BYTES = 2_000_000;
export const MAX_TERM_COUNT = 5_000_000;
export const MAX_KEY_COUNT = 10_000_000;
export const MAX_TAG_COUNT = 10_000;
/** Keeps file offsets within 32 bits. */
export const MAX_STORED_BYTES = 2_000_000_000;

/** Applies to headwords, readings, tags, inflections and titles. */
export const MAX_LABEL_LENGTH = 120;
export const MAX_MEANING_LENGTH = 1000;
export const MAX_MEANING_COUNT = 50;

/** A longer line is not split into words. */
export const MAX_LINE_LENGTH = 1000;

export const assertDictionaryLimit = (value: number, limit: number): void => {
  if (value > limit)
    throw new UserFacingError("This dictionary is too large to import");
};
