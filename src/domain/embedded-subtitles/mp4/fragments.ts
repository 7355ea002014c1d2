import type { ByteReader } from "../../files/byteReader";
import { readUnsigned } from "../bytes";
import { mapConcurrently } from "../mapConcurrently";
import {
  type BoxHeader,
  getBox,
  getTimeFieldBytes,
  listBoxes,
  readBoxData,
  readUint32,
} from "./boxes";
import { assertSampleCount, type Sample } from "./sampleTable";

const TFHD_FLAG = {
  baseDataOffset: 0x1,
  descriptionIndex: 0x2,
  defaultDuration: 0x8,
  defaultSize: 0x10,
};
const TRUN_FLAG = {
  dataOffset: 0x1,
  firstSampleFlags: 0x4,
  duration: 0x100,
  size: 0x200,
  sampleFlags: 0x400,
  compositionOffset: 0x800,
};

/** The sample times are relative to the fragment. `startTime` is null when `tfdt` is absent. */
type TrackFragment = {
  startTime: number | null;
  duration: number;
  samples: Sample[];
};

/** Reads the next optional field of `tfhd` or `trun`, or returns null when its flag is not set. */
const createFieldReader = (
  box: Uint8Array,
): ((flag: number, length?: number) => number | null) => {
  const flags = readUnsigned(box, 1, 3);
  let offset = 8;
  return (flag, length = 4) => {
    if ((flags & flag) === 0) return null;
    offset += length;
    return readUnsigned(box, offset - length, length);
  };
};

const parseTrackFragment = (
  traf: Uint8Array,
  trex: Uint8Array,
  moofPosition: number,
): TrackFragment => {
  const readHeaderField = createFieldReader(getBox(traf, "tfhd"));
  const basePosition =
    readHeaderField(TFHD_FLAG.baseDataOffset, 8) ?? moofPosition;
  readHeaderField(TFHD_FLAG.descriptionIndex);
  const defaultDuration =
    readHeaderField(TFHD_FLAG.defaultDuration) ?? readUint32(trex, 12);
  const defaultSize =
    readHeaderField(TFHD_FLAG.defaultSize) ?? readUint32(trex, 16);

  const samples: Sample[] = [];
  let position = basePosition;
  let time = 0;
  for (const trun of listBoxes(traf, "trun")) {
    const readRunField = createFieldReader(trun);
    const dataOffset = readRunField(TRUN_FLAG.dataOffset);
    if (dataOffset !== null) position = basePosition + dataOffset;
    readRunField(TRUN_FLAG.firstSampleFlags);
    const sampleCount = readUint32(trun, 4);
    for (let index = 0; index < sampleCount; index++) {
      const duration = readRunField(TRUN_FLAG.duration) ?? defaultDuration;
      const sizeBytes = readRunField(TRUN_FLAG.size) ?? defaultSize;
      readRunField(TRUN_FLAG.sampleFlags);
      readRunField(TRUN_FLAG.compositionOffset);
      samples.push({ position, sizeBytes, time, duration });
      position += sizeBytes;
      time += duration;
    }
  }
  const tfdt = getBox(traf, "tfdt");
  return {
    startTime:
      tfdt.length > 0 ? readUnsigned(tfdt, 4, getTimeFieldBytes(tfdt)) : null,
    duration: time,
    samples,
  };
};

/** Lists the samples of one track in the `moof` boxes. `mvex` holds each track's default values. */
export const readFragmentSamples = async (
  reader: ByteReader,
  moofHeaders: readonly BoxHeader[],
  mvex: Uint8Array,
  trackId: number,
): Promise<Sample[]> => {
  const trex =
    listBoxes(mvex, "trex").find((box) => readUint32(box, 4) === trackId) ??
    new Uint8Array(0);
  let sampleCount = 0;
  const fragments = await mapConcurrently(moofHeaders, async (header) =>
    listBoxes(await readBoxData(reader, header), "traf")
      .filter((traf) => readUint32(getBox(traf, "tfhd"), 4) === trackId)
      .map((traf) => {
        for (const trun of listBoxes(traf, "trun"))
          sampleCount += readUint32(trun, 4);
        assertSampleCount(sampleCount, reader.sizeBytes);
        return parseTrackFragment(traf, trex, header.start);
      }),
  );

  let previousEndTime = 0;
  return fragments.flat().flatMap((fragment) => {
    const startTime = fragment.startTime ?? previousEndTime;
    previousEndTime = startTime + fragment.duration;
    return fragment.samples.map((sample) => ({
      ...sample,
      time: startTime + sample.time,
    }));
  });
};
