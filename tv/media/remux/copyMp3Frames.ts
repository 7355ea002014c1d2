import type { InputTrack } from "mediabunny";

import type { ByteReader } from "@/src/domain/files/byteReader";

import type { SegmentAppender } from "./createSegmentAppender";

const ID3_HEADER_BYTES = 10;
const SEGMENT_BYTES = 64 * 1024;
const SAMPLED_PACKET_COUNT = 100;

/** A frame's data may begin in the frames before it. */
const PREROLL_SECONDS = 0.5;

const readId3TagLength = async (file: ByteReader): Promise<number> => {
  const header = await file.readBytes(0, ID3_HEADER_BYTES);
  if (new TextDecoder().decode(header.subarray(0, 3)) !== "ID3") return 0;
  // The last four bytes hold the length, seven bits in each.
  return (
    ID3_HEADER_BYTES +
    header.subarray(6).reduce((length, byte) => length * 128 + byte, 0)
  );
};

/**
 * MP3 has no index, so a demuxer would read every frame before `targetSeconds`. The offset is
 * computed from the bitrate instead. Variable-bitrate files are remuxed on import.
 */
export const copyMp3Frames = async (
  file: ByteReader,
  track: InputTrack,
  targetSeconds: number,
  appender: SegmentAppender,
): Promise<void> => {
  const { averageBitrate } =
    await track.computePacketStats(SAMPLED_PACKET_COUNT);
  // Every MP3 bitrate is a multiple of 8 kbit/s.
  const bytesPerSecond = Math.round(averageBitrate / 8000) * 1000;
  const tagLength = await readId3TagLength(file);
  const startSeconds = Math.max(0, targetSeconds - PREROLL_SECONDS);
  const startOffset = tagLength + Math.floor(startSeconds * bytesPerSecond);

  appender.setStartTime(startSeconds);
  for (
    let offset = startOffset;
    offset < file.sizeBytes;
    offset += SEGMENT_BYTES
  ) {
    await appender.waitForPlayhead((offset - tagLength) / bytesPerSecond);
    await appender.appendSegment(await file.readBytes(offset, SEGMENT_BYTES));
  }
};
