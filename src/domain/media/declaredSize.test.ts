import fc from "fast-check";

import { readDeclaredSize } from "./declaredSize";

const readSize = (bytes: Uint8Array) =>
  readDeclaredSize({
    sizeBytes: bytes.length,
    readBytes: async (offset, length) =>
      bytes.subarray(offset, offset + length),
  });

/** Joins ASCII strings and byte arrays, followed by 16 zero bytes of content. */
const buildFile = (...parts) =>
  Buffer.concat([...parts.map((part) => Buffer.from(part)), Buffer.alloc(16)]);

const EMPTY_EBML_HEADER = [0x1a, 0x45, 0xdf, 0xa3, 0x80];
const SEGMENT_ID = [0x18, 0x53, 0x80, 0x67];

test.each([
  ["MP4 boxes", buildFile([0, 0, 0, 8], "ftyp", [0, 0, 1, 0], "mdat"), 264],
  [
    "an MP4 box over 4 GB",
    buildFile([0, 0, 0, 1], "mdat", [0, 0, 0, 2, 0, 0, 0, 0]),
    2 ** 33,
  ],
  [
    "an MP4 with a vendor's trailer",
    buildFile([0, 0, 0, 8], "ftyp", "trailing data"),
    8,
  ],
  [
    "a Matroska segment",
    buildFile(EMPTY_EBML_HEADER, SEGMENT_ID, [0x41, 0x00]),
    267,
  ],
  [
    "a Matroska segment of unknown size",
    buildFile(EMPTY_EBML_HEADER, SEGMENT_ID, [0x7f, 0xff]),
    5,
  ],
  ["an AVI", buildFile("RIFF", [0, 1, 0, 0], "AVI "), 264],
  ["a streamed AVI", buildFile("RIFF", [255, 255, 255, 255], "AVI "), 0],
  ["an MP3", buildFile("ID3"), 0],
])("reads the declared size of %s", async (_name, bytes, expectedSize) => {
  expect(await readSize(bytes)).toBe(expectedSize);
});

test("a corrupt Matroska size field never throws", () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array(), async (bytes) => {
      expect(
        await readSize(buildFile(SEGMENT_ID, bytes)),
      ).toBeGreaterThanOrEqual(0);
    }),
  ));
