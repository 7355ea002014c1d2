import type { ByteReader } from "../../files/byteReader";
import { readUnsigned } from "../bytes";
import { catchLimitError } from "../catchLimitError";
import type {
  EmbeddedTrack,
  ProgressListener,
  TrackContent,
} from "../embeddedTrack";
import { decodeTextTrack } from "./decodeTextTrack";
import { getStringChild, getUnsignedChild } from "./ebml";
import { ELEMENT_ID } from "./elementIds";
import { readSubtitleBlocks } from "./readSubtitleBlocks";
import { openSegment, readTopLevelElement } from "./segment";
import { findTextCodec } from "./textCodecs";
import { parseSubtitleEntries, type TrackEntry } from "./trackEntries";

const NANOSECONDS_PER_MS = 1_000_000;

const PICTURE_CODEC_NAMES = new Map([
  ["S_HDMV/PGS", "PGS"],
  ["S_VOBSUB", "VobSub"],
  ["S_DVBSUB", "DVB"],
  ["S_IMAGE/BMP", "BMP"],
]);

export const isMatroska = (signature: Uint8Array): boolean =>
  readUnsigned(signature, 0, 4) === ELEMENT_ID.ebmlHeader;

export const readMatroskaTracks = async (
  reader: ByteReader,
  onProgress?: ProgressListener,
): Promise<EmbeddedTrack[]> => {
  const segment = await openSegment(reader);
  if (!segment) return [];
  const entries = parseSubtitleEntries(
    await readTopLevelElement(segment, ELEMENT_ID.tracks),
  );
  const info = await readTopLevelElement(segment, ELEMENT_ID.info);
  const tickMs =
    (getUnsignedChild(info, ELEMENT_ID.timestampScale) ?? NANOSECONDS_PER_MS) /
    NANOSECONDS_PER_MS;
  const textEntries = entries.filter(({ codecId }) => findTextCodec(codecId));
  const blocks = await catchLimitError(() =>
    readSubtitleBlocks(
      segment,
      textEntries,
      getStringChild(info, ELEMENT_ID.muxingApp),
      onProgress,
    ),
  );

  const decodeContent = (entry: TrackEntry): TrackContent => {
    if (PICTURE_CODEC_NAMES.has(entry.codecId)) return "picture";
    const codec = findTextCodec(entry.codecId);
    if (!codec || blocks === "unreadable") return "unreadable";
    const trackBlocks = blocks.filter(
      ({ trackNumber }) => trackNumber === entry.trackNumber,
    );
    return decodeTextTrack(entry, codec, trackBlocks, tickMs);
  };

  return Promise.all(
    entries.map(async (entry) => ({
      language: entry.language,
      label: entry.label,
      isForced: entry.isForced,
      codecName: PICTURE_CODEC_NAMES.get(entry.codecId) ?? entry.codecId,
      content: await catchLimitError(() => decodeContent(entry)),
    })),
  );
};
