import times from "lodash/times";

import { normalizeLanguageTag } from "../../text/normalizeLanguageTag";
import { decodeName, readUnsigned } from "../bytes";
import { MAX_TRACK_COUNT } from "../embeddedTrack";
import { getBox, getTimeFieldBytes, readFourCc, readUint32 } from "./boxes";

/** QuickTime's Macintosh language codes 0 to 45, by index. */
const MACINTOSH_LANGUAGES =
  "en fr de it nl sv es da pt no he ja ar fi el is mt tr hr zh-Hant ur hi th ko lt pl hu et lv se fo fa ru zh-Hans nl ga sq ro cs sk sl yi sr mk bg uk";
const MIN_PACKED_LANGUAGE_CODE = 0x400;
const TX3G_ALL_SAMPLES_FORCED = 0x80;

export type Mp4Track = {
  trackId: number;
  /** The type of the first sample description, such as `tx3g`. */
  codec: string;
  language: string;
  label: string | null;
  isForced: boolean;
  timescale: number;
  /** Converts media time to presentation time. */
  editOffsetMs: number;
  sampleTable: Uint8Array;
};

/** `tkhd`, `mdhd` and `mvhd` start with a version, flags, a creation time and a modification time. */
const getFirstFieldOffset = (headerBox: Uint8Array): number =>
  4 + 2 * getTimeFieldBytes(headerBox);

export const parseTimescale = (headerBox: Uint8Array): number =>
  readUint32(headerBox, getFirstFieldOffset(headerBox));

const parseLanguageCode = (mdhd: Uint8Array): string | undefined => {
  const code = readUnsigned(
    mdhd,
    getFirstFieldOffset(mdhd) + 4 + getTimeFieldBytes(mdhd),
    2,
  );
  if (code < MIN_PACKED_LANGUAGE_CODE)
    return MACINTOSH_LANGUAGES.split(" ")[code];
  // An ISO 639-2 code is packed as three 5-bit offsets from 0x60.
  return String.fromCharCode(
    ...[10, 5, 0].map((shift) => 0x60 + ((code >> shift) & 0x1f)),
  );
};

/** Supports the edit lists that muxers write: an optional empty edit, then one edit of the media. */
const parseEditOffsetMs = (
  elst: Uint8Array,
  movieTimescale: number,
  trackTimescale: number,
): number => {
  const fieldBytes = getTimeFieldBytes(elst);
  const firstEntryOffset = 8;
  // The media time of an empty edit is -1.
  const startsWithEmptyEdit = elst[firstEntryOffset + fieldBytes] === 0xff;
  const delay = startsWithEmptyEdit
    ? readUnsigned(elst, firstEntryOffset, fieldBytes) / movieTimescale
    : 0;
  const mediaEntryOffset =
    firstEntryOffset + (startsWithEmptyEdit ? 2 * fieldBytes + 4 : 0);
  const mediaStart =
    readUnsigned(elst, mediaEntryOffset + fieldBytes, fieldBytes) /
    trackTimescale;
  return (delay - mediaStart) * 1000;
};

export const parseChapterTrackIds = (tref: Uint8Array): number[] => {
  const chap = getBox(tref, "chap");
  return times(Math.min(chap.length / 4, MAX_TRACK_COUNT), (index) =>
    readUint32(chap, index * 4),
  );
};

export const parseTrackBox = (
  trak: Uint8Array,
  movieTimescale: number,
): Mp4Track => {
  const tkhd = getBox(trak, "tkhd");
  const mdhd = getBox(trak, "mdia/mdhd");
  const sampleTable = getBox(trak, "mdia/minf/stbl");
  const sampleDescription = getBox(sampleTable, "stsd").subarray(8);
  const codec = readFourCc(sampleDescription, 4);
  const timescale = parseTimescale(mdhd);
  const extendedLanguage = decodeName(getBox(trak, "mdia/elng").subarray(4));
  return {
    trackId: readUint32(tkhd, getFirstFieldOffset(tkhd)),
    codec,
    language: normalizeLanguageTag(extendedLanguage || parseLanguageCode(mdhd)),
    label: decodeName(getBox(trak, "udta/name")) || null,
    isForced:
      codec === "tx3g" &&
      (sampleDescription[16] & TX3G_ALL_SAMPLES_FORCED) !== 0,
    timescale,
    editOffsetMs: parseEditOffsetMs(
      getBox(trak, "edts/elst"),
      movieTimescale,
      timescale,
    ),
    sampleTable,
  };
};
