import { unzlibSync } from "fflate";
import attempt from "lodash/attempt";
import isError from "lodash/isError";
import uniqBy from "lodash/uniqBy";

import { assertWithinLimit } from "../../subtitles/limits";
import { normalizeLanguageTag } from "../../text/normalizeLanguageTag";
import { MAX_PACKET_BYTES, MAX_TRACK_COUNT } from "../embeddedTrack";
import {
  getChild,
  getStringChild,
  getUidChild,
  getUnsignedChild,
  listChildren,
} from "./ebml";
import { ELEMENT_ID } from "./elementIds";

const SUBTITLE_TRACK_TYPE = 0x11;
const DEFAULT_LANGUAGE = "eng";
const ZLIB_ALGORITHM = 0;
const HEADER_STRIPPING_ALGORITHM = 3;

/** Bit flags of ContentEncodingScope. */
export const ENCODING_SCOPE = { blocks: 1, codecPrivate: 2 };

export type TrackEntry = {
  trackNumber: number;
  uid: string;
  codecId: string;
  codecPrivate: Uint8Array;
  contentEncoding: Uint8Array;
  language: string;
  label: string | null;
  isForced: boolean;
};

const parseTrackEntry = (entry: Uint8Array): TrackEntry => ({
  trackNumber: getUnsignedChild(entry, ELEMENT_ID.trackNumber) ?? 0,
  uid: getUidChild(entry, ELEMENT_ID.trackUid),
  codecId: getStringChild(entry, ELEMENT_ID.codecId),
  codecPrivate: getChild(entry, ELEMENT_ID.codecPrivate),
  contentEncoding: getChild(
    getChild(entry, ELEMENT_ID.contentEncodings),
    ELEMENT_ID.contentEncoding,
  ),
  language: normalizeLanguageTag(
    getStringChild(entry, ELEMENT_ID.languageBcp47) ||
      getStringChild(entry, ELEMENT_ID.language) ||
      DEFAULT_LANGUAGE,
  ),
  label: getStringChild(entry, ELEMENT_ID.name) || null,
  isForced: getUnsignedChild(entry, ELEMENT_ID.flagForced) === 1,
});

export const parseSubtitleEntries = (tracks: Uint8Array): TrackEntry[] =>
  uniqBy(
    listChildren(tracks, ELEMENT_ID.trackEntry, MAX_TRACK_COUNT)
      .filter(
        (entry) =>
          getUnsignedChild(entry, ELEMENT_ID.trackType) === SUBTITLE_TRACK_TYPE,
      )
      .map(parseTrackEntry),
    "trackNumber",
  );

/** Returns null for data that cannot be decoded. The result is valid until the next call. */
type ContentDecoder = (data: Uint8Array) => Uint8Array | null;

const createZlibDecoder = (): ContentDecoder => {
  // A fixed output buffer bounds the memory that a decompression bomb can use.
  const outputBuffer = new Uint8Array(MAX_PACKET_BYTES + 1);
  return (data) => {
    const output = attempt(() => unzlibSync(data, { out: outputBuffer }));
    if (isError(output)) return null;
    assertWithinLimit(output.length, MAX_PACKET_BYTES);
    return output;
  };
};

const prependBytes = (prefix: Uint8Array, data: Uint8Array): Uint8Array => {
  const output = new Uint8Array(prefix.length + data.length);
  output.set(prefix);
  output.set(data, prefix.length);
  return output;
};

export const createContentDecoder = (
  { contentEncoding }: TrackEntry,
  scope: number,
): ContentDecoder => {
  const encodedScopes =
    getUnsignedChild(contentEncoding, ELEMENT_ID.contentEncodingScope) ??
    ENCODING_SCOPE.blocks;
  if (contentEncoding.length === 0 || (encodedScopes & scope) === 0)
    return (data) => data;
  const isEncrypted =
    getUnsignedChild(contentEncoding, ELEMENT_ID.contentEncodingType) === 1;
  if (isEncrypted) return () => null;

  const compression = getChild(contentEncoding, ELEMENT_ID.contentCompression);
  const algorithm =
    getUnsignedChild(compression, ELEMENT_ID.contentCompAlgo) ?? ZLIB_ALGORITHM;
  if (algorithm === ZLIB_ALGORITHM) return createZlibDecoder();
  if (algorithm !== HEADER_STRIPPING_ALGORITHM) return () => null;
  const strippedHeader = getChild(compression, ELEMENT_ID.contentCompSettings);
  return (data) => prependBytes(strippedHeader, data);
};
