import minBy from "lodash/minBy";
import {
  EncodedAudioPacketSource,
  type EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  type InputAudioTrack,
  type InputVideoTrack,
  type Output,
} from "mediabunny";

export type MediaTrack = InputVideoTrack | InputAudioTrack;

type PacketWriter = (packet: EncodedPacket) => Promise<void>;

type TrackCursor = {
  sink: EncodedPacketSink;
  /** The next packet to write; null at the end of the track. */
  packet: EncodedPacket | null;
  writePacket: PacketWriter;
};

const KEY_PACKET_OPTIONS = { verifyKeyPackets: true };

const addVideoTrack = async (
  output: Output,
  track: InputVideoTrack,
): Promise<PacketWriter> => {
  const codec = await track.getCodec();
  const decoderConfig = await track.getDecoderConfig();
  if (!codec || !decoderConfig)
    throw new Error(`Video track ${track.id} has an unknown codec`);
  const source = new EncodedVideoPacketSource(codec);
  output.addVideoTrack(source, { rotation: await track.getRotation() });
  return (packet) => source.add(packet, { decoderConfig });
};

const addAudioTrack = async (
  output: Output,
  track: InputAudioTrack,
): Promise<PacketWriter> => {
  const codec = await track.getCodec();
  const decoderConfig = await track.getDecoderConfig();
  if (!codec || !decoderConfig)
    throw new Error(`Audio track ${track.id} has an unknown codec`);
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  return async (packet) => {
    // An encoder's priming packets have negative timestamps, which the muxer rejects.
    if (packet.timestamp >= 0) await source.add(packet, { decoderConfig });
  };
};

/** Adds `tracks` to `output` and positions each at its last key packet before `startSeconds`. */
export const openTrackCursors = async (
  output: Output,
  tracks: MediaTrack[],
  startSeconds: number,
): Promise<TrackCursor[]> => {
  const cursors: TrackCursor[] = [];
  for (const track of tracks) {
    const sink = new EncodedPacketSink(track);
    const packet =
      (await sink.getKeyPacket(startSeconds, KEY_PACKET_OPTIONS)) ??
      (await sink.getFirstKeyPacket(KEY_PACKET_OPTIONS));
    const writePacket = await (track.isVideoTrack()
      ? addVideoTrack(output, track)
      : addAudioTrack(output, track));
    cursors.push({ sink, packet, writePacket });
  }
  return cursors;
};

/** Writes the packets of all tracks, interleaved by timestamp, without decoding them. */
export const copyPackets = async (
  cursors: TrackCursor[],
  waitForPlayhead: (timestampSeconds: number) => Promise<void>,
): Promise<void> => {
  while (true) {
    const cursor = minBy(cursors, ({ packet }) => packet?.timestamp);
    if (!cursor?.packet) return;
    await waitForPlayhead(cursor.packet.timestamp);
    await cursor.writePacket(cursor.packet);
    cursor.packet = await cursor.sink.getNextPacket(cursor.packet);
  }
};
