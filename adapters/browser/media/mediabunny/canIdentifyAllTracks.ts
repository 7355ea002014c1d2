import {
  ADTS,
  EncodedPacketSink,
  type Input,
  type InputFormat,
  type InputTrack,
  MP3,
  MPEG_TS,
  OGG,
} from "mediabunny";

/** The first page of every stream precedes all other pages in an Ogg file. */
const HEADER_BYTES = 4096;
const OGG_VIDEO_CODEC = /theora|video|OVP80/;
/** An ID3 tag, or a frame's sync byte after optional padding. */
const RAW_AUDIO_START = /^(ID3|\0*\xFF)/;

/** The layer field in the second byte of an MPEG audio frame. */
const MPEG_LAYER = { mask: 0b110, three: 0b010 };

const readHeader = async (file: Blob): Promise<string> =>
  new TextDecoder("latin1").decode(
    await file.slice(0, HEADER_BYTES).arrayBuffer(),
  );

/**
 * The MPEG-TS and Ogg demuxers omit tracks of unknown codecs (MPEG-2, Theora). The MP3 and ADTS
 * demuxers also accept a container that has such frames near its start (MPEG-PS, FLV).
 */
const canListAllTracks = async (
  format: InputFormat,
  file: Blob,
): Promise<boolean> => {
  if (format === OGG) return !OGG_VIDEO_CODEC.test(await readHeader(file));
  if (format === MP3 || format === ADTS)
    return RAW_AUDIO_START.test(await readHeader(file));
  return format !== MPEG_TS;
};

/** Mediabunny reports MPEG audio layers 1 and 2 as MP3. */
const canIdentifyCodec = async (track: InputTrack): Promise<boolean> => {
  const codec = await track.getCodec();
  if (codec !== "mp3") return codec !== null;
  const packet = await new EncodedPacketSink(track).getFirstPacket();
  return (
    packet !== null && (packet.data[1] & MPEG_LAYER.mask) === MPEG_LAYER.three
  );
};

/** Returns false when Mediabunny could misread `file`, such as a film as an audio file. */
export const canIdentifyAllTracks = async (
  input: Input,
  file: Blob,
): Promise<boolean> => {
  try {
    if (!(await canListAllTracks(await input.getFormat(), file))) return false;
    const tracks = [
      ...(await input.getVideoTracks()),
      ...(await input.getAudioTracks()),
    ];
    const results = await Promise.all(tracks.map(canIdentifyCodec));
    return tracks.length > 0 && results.every(Boolean);
  } catch {
    // FFmpeg decides whether a file that Mediabunny cannot parse is damaged.
    return false;
  }
};
