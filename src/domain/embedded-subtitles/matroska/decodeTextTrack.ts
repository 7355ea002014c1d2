import { DEFAULT_CUE_DURATION_MS } from "../../subtitles/cueList";
import { assertWithinLimit, MAX_SUBTITLE_BYTES } from "../../subtitles/limits";
import { normalizeCues } from "../../subtitles/normalizeCues";
import { decodeNullTerminatedText } from "../bytes";
import type { TrackContent } from "../embeddedTrack";
import type { Block } from "./blockScanner";
import type { TextCodec, TextPacket } from "./textCodecs";
import {
  createContentDecoder,
  ENCODING_SCOPE,
  type TrackEntry,
} from "./trackEntries";

/** A block without a duration lasts until the next block. */
const getDurationMs = (
  block: Block,
  nextBlock: Block | undefined,
  tickMs: number,
): number => {
  if (block.duration !== null) return block.duration * tickMs;
  const gapMs = nextBlock
    ? (nextBlock.timestamp - block.timestamp) * tickMs
    : 0;
  return gapMs > 0 ? gapMs : DEFAULT_CUE_DURATION_MS;
};

/** `tickMs` is the segment's timestamp unit. A block that cannot be decompressed is skipped. */
export const decodeTextTrack = (
  entry: TrackEntry,
  codec: TextCodec,
  blocks: readonly Block[],
  tickMs: number,
): TrackContent => {
  const decodeBlock = createContentDecoder(entry, ENCODING_SCOPE.blocks);
  const packets: TextPacket[] = [];
  let decodedBytes = 0;
  blocks.forEach((block, index) => {
    const data = decodeBlock(block.data);
    if (!data) return;
    decodedBytes += data.length;
    assertWithinLimit(decodedBytes, MAX_SUBTITLE_BYTES);
    const startMs = block.timestamp * tickMs;
    packets.push({
      startMs: Math.max(0, Math.round(startMs)),
      endMs: Math.round(
        startMs + getDurationMs(block, blocks[index + 1], tickMs),
      ),
      text: decodeNullTerminatedText(data),
    });
  });
  if (blocks.length > 0 && packets.length === 0) return "unreadable";

  const codecPrivate = createContentDecoder(
    entry,
    ENCODING_SCOPE.codecPrivate,
  )(entry.codecPrivate);
  const cues = codec.convertPackets(
    packets,
    codecPrivate ? decodeNullTerminatedText(codecPrivate) : "",
  );
  return { format: codec.format, cues: normalizeCues(cues) };
};
