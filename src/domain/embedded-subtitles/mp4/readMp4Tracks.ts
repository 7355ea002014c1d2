import type { ByteReader } from "../../files/byteReader";
import { catchLimitError } from "../catchLimitError";
import {
  type EmbeddedTrack,
  MAX_TRACK_COUNT,
  type ProgressListener,
  type TrackContent,
} from "../embeddedTrack";
import {
  type BoxHeader,
  findChildHeader,
  readBoxData,
  readBoxHeaders,
  readFourCc,
} from "./boxes";
import { readFragmentSamples } from "./fragments";
import { readSampleCues } from "./readSampleCues";
import { findSampleCodec } from "./sampleCodecs";
import { parseSampleTable } from "./sampleTable";
import {
  type Mp4Track,
  parseChapterTrackIds,
  parseTimescale,
  parseTrackBox,
} from "./trackBoxes";

const FIRST_BOX_TYPES = ["ftyp", "moov", "mdat", "free", "skip", "wide"];
const SUBTITLE_HANDLER_TYPES = ["text", "sbtl", "subt", "subp", "clcp"];
const VOBSUB_CODEC = "mp4s";
const CODEC_NAMES = new Map([
  [VOBSUB_CODEC, "VobSub"],
  ["c608", "CEA-608"],
  ["c708", "CEA-708"],
]);

export const isMp4 = (signature: Uint8Array): boolean =>
  FIRST_BOX_TYPES.includes(readFourCc(signature, 4));

const filterByType = (
  headers: readonly BoxHeader[],
  type: string,
): BoxHeader[] => headers.filter((header) => header.type === type);

/** Loads the subtitle `trak` boxes only; the sample tables of video and audio are far larger. */
const readSubtitleTrackBoxes = async (
  reader: ByteReader,
  moovChildren: readonly BoxHeader[],
): Promise<Mp4Track[]> => {
  const movieTimescale = parseTimescale(
    await readBoxData(reader, filterByType(moovChildren, "mvhd")[0]),
  );
  const tracks: Mp4Track[] = [];
  const chapterTrackIds: number[] = [];
  for (const trak of filterByType(moovChildren, "trak").slice(
    0,
    MAX_TRACK_COUNT,
  )) {
    const children = await readBoxHeaders(reader, trak);
    chapterTrackIds.push(
      ...parseChapterTrackIds(
        await readBoxData(reader, filterByType(children, "tref")[0]),
      ),
    );
    const hdlr = await readBoxData(
      reader,
      await findChildHeader(reader, filterByType(children, "mdia")[0], "hdlr"),
    );
    if (SUBTITLE_HANDLER_TYPES.includes(readFourCc(hdlr, 8)))
      tracks.push(
        parseTrackBox(await readBoxData(reader, trak), movieTimescale),
      );
  }
  return tracks.filter(({ trackId }) => !chapterTrackIds.includes(trackId));
};

export const readMp4Tracks = async (
  reader: ByteReader,
  onProgress?: ProgressListener,
): Promise<EmbeddedTrack[]> => {
  const topLevelHeaders = await readBoxHeaders(reader, {
    dataStart: 0,
    end: reader.sizeBytes,
  });
  const [moov] = filterByType(topLevelHeaders, "moov");
  if (!moov) return [];
  const moovChildren = await readBoxHeaders(reader, moov);
  const mvex = await readBoxData(reader, filterByType(moovChildren, "mvex")[0]);

  const readContent = async (track: Mp4Track): Promise<TrackContent> => {
    if (track.codec === VOBSUB_CODEC) return "picture";
    const codec = findSampleCodec(track.codec);
    if (!codec) return "unreadable";
    const fragmentSamples = await readFragmentSamples(
      reader,
      filterByType(topLevelHeaders, "moof"),
      mvex,
      track.trackId,
    );
    const samples = parseSampleTable(
      track.sampleTable,
      reader.sizeBytes,
    ).concat(fragmentSamples);
    return {
      format: codec.format,
      cues: await readSampleCues(reader, track, codec, samples),
    };
  };

  const tracks = await readSubtitleTrackBoxes(reader, moovChildren);
  const embeddedTracks: EmbeddedTrack[] = [];
  for (const track of tracks) {
    embeddedTracks.push({
      language: track.language,
      label: track.label,
      isForced: track.isForced,
      codecName: CODEC_NAMES.get(track.codec) ?? track.codec,
      content: await catchLimitError(() => readContent(track)),
    });
    onProgress?.(embeddedTracks.length / tracks.length);
  }
  return embeddedTracks;
};
