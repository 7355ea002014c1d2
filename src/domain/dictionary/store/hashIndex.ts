import sumBy from "lodash/sumBy";

import type { IndexLayout } from "@/src/data/dictionary";

import type { ByteReader } from "../../files/byteReader";
import { readExactView } from "../readExactBytes";

/*
 * The index has one slot for each key of each term. The high 16 bits of a key's hash select its
 * bucket, and the low 16 bits are its fingerprint. Integers are little-endian.
 *
 *   bucket table   uint32 first slot of each bucket, then the slot count
 *   fingerprints   uint16 for each slot
 *   locations      uint32 offset and uint32 length of the term, for each slot
 *
 * The first two parts form the key table, which tests for a key without I/O.
 */
const BUCKET_COUNT = 0x10000;
const BUCKET_BYTES = 4;
const FINGERPRINT_BYTES = 2;
const LOCATION_BYTES = 8;
const PACKED_FIELD_COUNT = 3;
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

type TermLocation = { offset: number; length: number };
export type KeyLocation = TermLocation & { key: string };
export type KeyTable = DataView;

/** FNV-1a over UTF-16 code units. It is part of the file format. */
const hashKey = (key: string): number => {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < key.length; index++)
    hash = Math.imul(hash ^ key.charCodeAt(index), FNV_PRIME);
  return hash;
};

const getBucket = (hash: number): number => hash >>> 16;
const getFingerprint = (hash: number): number => hash & 0xffff;

const getFingerprintOffset = (slot: number): number =>
  (BUCKET_COUNT + 1) * BUCKET_BYTES + slot * FINGERPRINT_BYTES;

const getLocationOffset = (slot: number, keyCount: number): number =>
  getFingerprintOffset(keyCount) + slot * LOCATION_BYTES;

/** Packs each key as hash, offset and length, so that millions of them fit in a phone's memory. */
export const packKeyLocations = (keyLocations: KeyLocation[]): Uint32Array => {
  const packed = new Uint32Array(keyLocations.length * PACKED_FIELD_COUNT);
  keyLocations.forEach(({ key, offset, length }, index) =>
    packed.set([hashKey(key), offset, length], index * PACKED_FIELD_COUNT),
  );
  return packed;
};

const visitPackedKeys = (
  packedBatches: Uint32Array[],
  visitKey: (hash: number, offset: number, length: number) => void,
): void => {
  for (const packed of packedBatches) {
    for (let index = 0; index < packed.length; index += PACKED_FIELD_COUNT)
      visitKey(packed[index], packed[index + 1], packed[index + 2]);
  }
};

/** Orders the keys by bucket with a counting sort, which keeps terms of one key in source order. */
export const buildHashIndex = (packedBatches: Uint32Array[]): Uint8Array => {
  const keyCount = sumBy(packedBatches, "length") / PACKED_FIELD_COUNT;
  const index = new DataView(
    new ArrayBuffer(getLocationOffset(keyCount, keyCount)),
  );

  const nextSlots = new Uint32Array(BUCKET_COUNT + 1);
  visitPackedKeys(packedBatches, (hash) => nextSlots[getBucket(hash) + 1]++);
  for (let bucket = 1; bucket <= BUCKET_COUNT; bucket++) {
    nextSlots[bucket] += nextSlots[bucket - 1];
    index.setUint32(bucket * BUCKET_BYTES, nextSlots[bucket], true);
  }

  visitPackedKeys(packedBatches, (hash, offset, length) => {
    const slot = nextSlots[getBucket(hash)]++;
    const locationOffset = getLocationOffset(slot, keyCount);
    index.setUint16(getFingerprintOffset(slot), getFingerprint(hash), true);
    index.setUint32(locationOffset, offset, true);
    index.setUint32(locationOffset + 4, length, true);
  });
  return new Uint8Array(index.buffer);
};

export const readKeyTable = (
  reader: ByteReader,
  layout: IndexLayout,
): Promise<KeyTable> =>
  readExactView(reader, layout.offset, getFingerprintOffset(layout.keyCount));

/** The result includes the slots of any other key with the same hash. */
export const findSlots = (keyTable: KeyTable, key: string): number[] => {
  const hash = hashKey(key);
  const bucketOffset = getBucket(hash) * BUCKET_BYTES;
  const startSlot = keyTable.getUint32(bucketOffset, true);
  const endSlot = keyTable.getUint32(bucketOffset + BUCKET_BYTES, true);
  const slots: number[] = [];
  for (let slot = startSlot; slot < endSlot; slot++) {
    if (
      keyTable.getUint16(getFingerprintOffset(slot), true) ===
      getFingerprint(hash)
    )
      slots.push(slot);
  }
  return slots;
};

export const readTermLocation = async (
  reader: ByteReader,
  layout: IndexLayout,
  slot: number,
): Promise<TermLocation> => {
  const locationOffset =
    layout.offset + getLocationOffset(slot, layout.keyCount);
  const view = await readExactView(reader, locationOffset, LOCATION_BYTES);
  return { offset: view.getUint32(0, true), length: view.getUint32(4, true) };
};
