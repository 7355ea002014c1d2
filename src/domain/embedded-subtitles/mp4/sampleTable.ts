import times from "lodash/times";

import { assertWithinLimit, MAX_CUE_COUNT } from "../../subtitles/limits";
import { readUnsigned } from "../bytes";
import { getBox, readUint32 } from "./boxes";

/** An empty sample fills each gap around the cues. */
const MAX_SAMPLE_COUNT = 2 * MAX_CUE_COUNT + 1;

/** The version, flags and entry count that precede the entries of a table box. */
const TABLE_HEADER_BYTES = 8;

/** `time` and `duration` are in the track's timescale. */
export type Sample = {
  position: number;
  sizeBytes: number;
  time: number;
  duration: number;
};

/** Each sample occupies at least one byte, so a damaged count cannot cost more than its file's size. */
export const assertSampleCount = (
  sampleCount: number,
  fileSizeBytes: number,
): void =>
  assertWithinLimit(sampleCount, Math.min(MAX_SAMPLE_COUNT, fileSizeBytes));

const readTable = <Entry>(
  box: Uint8Array,
  entryBytes: number,
  readEntry: (offset: number) => Entry,
): Entry[] => {
  const entryCount = Math.min(
    readUint32(box, 4),
    Math.floor((box.length - TABLE_HEADER_BYTES) / entryBytes),
  );
  assertWithinLimit(entryCount, MAX_SAMPLE_COUNT);
  return times(entryCount, (index) =>
    readEntry(TABLE_HEADER_BYTES + index * entryBytes),
  );
};

const readSampleSizes = (stsz: Uint8Array, fileSizeBytes: number): number[] => {
  const constantSize = readUint32(stsz, 4);
  const sampleCount = readUint32(stsz, 8);
  assertSampleCount(sampleCount, fileSizeBytes);
  return times(
    sampleCount,
    (index) => constantSize || readUint32(stsz, 12 + index * 4),
  );
};

const readSampleDurations = (
  stts: Uint8Array,
  sampleCount: number,
): Uint32Array => {
  const durations = new Uint32Array(sampleCount);
  let sampleIndex = 0;
  for (const [runLength, duration] of readTable(stts, 8, (offset) => [
    readUint32(stts, offset),
    readUint32(stts, offset + 4),
  ])) {
    durations.fill(duration, sampleIndex, sampleIndex + runLength);
    sampleIndex += runLength;
  }
  return durations;
};

const readChunkPositions = (stbl: Uint8Array): number[] => {
  const co64 = getBox(stbl, "co64");
  const [box, entryBytes] =
    co64.length > 0 ? [co64, 8] : [getBox(stbl, "stco"), 4];
  return readTable(box, entryBytes, (offset) =>
    readUnsigned(box, offset, entryBytes),
  );
};

/** Expands the run-length tables of a `stbl` box into one record for each sample. */
export const parseSampleTable = (
  stbl: Uint8Array,
  fileSizeBytes: number,
): Sample[] => {
  const sizes = readSampleSizes(getBox(stbl, "stsz"), fileSizeBytes);
  const durations = readSampleDurations(getBox(stbl, "stts"), sizes.length);
  const stsc = getBox(stbl, "stsc");
  // Chunk numbers start at 1, and an entry applies until the next one.
  const sampleCountsByChunkNumber = new Map(
    readTable(
      stsc,
      12,
      (offset) =>
        [readUint32(stsc, offset), readUint32(stsc, offset + 4)] as const,
    ),
  );

  const samples: Sample[] = [];
  let time = 0;
  let samplesPerChunk = 0;
  readChunkPositions(stbl).forEach((chunkPosition, chunkIndex) => {
    samplesPerChunk =
      sampleCountsByChunkNumber.get(chunkIndex + 1) ?? samplesPerChunk;
    let position = chunkPosition;
    for (const sizeBytes of sizes.slice(
      samples.length,
      samples.length + samplesPerChunk,
    )) {
      const duration = durations[samples.length];
      samples.push({ position, sizeBytes, time, duration });
      position += sizeBytes;
      time += duration;
    }
  });
  return samples;
};
