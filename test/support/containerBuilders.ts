/** Builders of small Matroska and MP4 files. IDs are literals, independent of the reader's table. */

export const encodeUnsigned = (value, length = 4) =>
  Buffer.from(value.toString(16).padStart(length * 2, "0"), "hex");

const concatParts = (parts) =>
  Buffer.concat(
    parts
      .flat()
      .map((part) =>
        typeof part === "number" ? encodeUnsigned(part) : Buffer.from(part),
      ),
  );

/** A ByteReader that counts the bytes it returns. */
export const createMemoryReader = (bytes) => {
  const reader = {
    sizeBytes: bytes.length,
    totalReadBytes: 0,
    async readBytes(offset, length) {
      if (!Number.isSafeInteger(offset + length) || offset < 0 || length < 0) {
        throw new RangeError(
          `Invalid read of ${length} bytes at offset ${offset}`,
        );
      }
      const result = new Uint8Array(bytes.subarray(offset, offset + length));
      reader.totalReadBytes += result.length;
      return result;
    },
  };
  return reader;
};

export const buildElement = (hexId, ...parts) => {
  const data = concatParts(parts);
  return concatParts([
    Buffer.from(hexId, "hex"),
    0x10000000 + data.length,
    data,
  ]);
};

const buildBlockData = (trackNumber, data) =>
  concatParts([Buffer.from([0x80 + trackNumber, 0, 0, 0]), data]);

/**
 * Track 1 is video and `tracks` are numbered from 2. Each of `clusters` lasts one second and lists
 * its subtitle blocks as `{ data, trackNumber = 2, duration = 500, isIndexed = true }`.
 */
export const buildMatroska = ({
  tracks = [{}],
  clusters,
  muxingApp = "Lavf",
  hasIndex = true,
  hasRelativePositions = true,
  hasUnknownSizes = false,
  indexErrorBytes = 0,
  taggedBlockCount = null,
  timestampScale = 1_000_000,
  videoFrameBytes = 100,
}) => {
  const buildContainer = (hexId, parts) =>
    hasUnknownSizes
      ? concatParts([Buffer.from(hexId, "hex"), 0x1fffffff, parts])
      : buildElement(hexId, parts);
  const countTag = buildElement(
    "7373",
    buildElement("63c0", buildElement("63c5", 2)),
    buildElement(
      "67c8",
      buildElement("45a3", "NUMBER_OF_FRAMES"),
      buildElement("4487", `${taggedBlockCount}`),
    ),
  );
  const buildMetadata = (cuesPosition) =>
    concatParts([
      buildElement(
        "114d9b74",
        buildElement(
          "4dbb",
          buildElement("53ab", 0x1c53bb6b),
          buildElement("53ac", cuesPosition),
        ),
      ),
      buildElement(
        "1549a966",
        buildElement("2ad7b1", timestampScale),
        buildElement("4d80", muxingApp),
      ),
      buildElement(
        "1654ae6b",
        buildElement(
          "ae",
          buildElement("d7", 1),
          buildElement("83", 1),
          buildElement("86", "V_VP8"),
        ),
        tracks.map(({ codecId = "S_TEXT/UTF8", elements = [] }, index) =>
          buildElement(
            "ae",
            buildElement("d7", index + 2),
            buildElement("73c5", index + 2),
            buildElement("83", 0x11),
            buildElement("86", codecId),
            elements,
          ),
        ),
      ),
      buildElement("1254c367", taggedBlockCount === null ? [] : countTag),
    ]);

  const videoBlock = buildElement(
    "a3",
    buildBlockData(1, Buffer.alloc(videoFrameBytes)),
  );
  const cuePoints = [];
  let clusterPosition = buildMetadata(0).length;
  const addCuePoint = (timestamp, trackNumber, offset) =>
    cuePoints.push(
      buildElement(
        "bb",
        buildElement("b3", timestamp),
        buildElement(
          "b7",
          buildElement("f7", trackNumber),
          buildElement("f1", clusterPosition),
          hasRelativePositions
            ? buildElement("f0", offset + indexErrorBytes)
            : [],
        ),
      ),
    );
  const clusterElements = clusters.map((blocks, clusterIndex) => {
    const children = [buildElement("e7", clusterIndex * 1000), videoBlock];
    addCuePoint(clusterIndex * 1000, 1, children[0].length);
    for (const {
      data,
      trackNumber = 2,
      duration = 500,
      isIndexed = true,
    } of blocks) {
      if (isIndexed)
        addCuePoint(
          clusterIndex * 1000,
          trackNumber,
          concatParts(children).length,
        );
      const blockData = buildBlockData(trackNumber, data);
      children.push(
        duration === null
          ? buildElement("a3", blockData)
          : buildElement(
              "a0",
              buildElement("a1", blockData),
              buildElement("9b", duration),
            ),
      );
    }
    const cluster = buildContainer("1f43b675", [...children, videoBlock]);
    clusterPosition += cluster.length;
    return cluster;
  });

  return concatParts([
    buildElement("1a45dfa3", buildElement("4282", "matroska")),
    buildContainer("18538067", [
      buildMetadata(clusterPosition),
      ...clusterElements,
      hasIndex ? buildElement("1c53bb6b", cuePoints) : "",
    ]),
  ]);
};

export const buildBox = (type, ...parts) => {
  const data = concatParts(parts);
  return concatParts([8 + data.length, type, data]);
};

export const buildTimedTextSample = (text, ...boxes) =>
  concatParts([encodeUnsigned(Buffer.byteLength(text), 2), text, boxes]);

/** Builds one Spanish track whose `samples` last one second each and form one chunk. */
export const buildMp4 = ({
  samples,
  codec = "tx3g",
  handler = "sbtl",
  trackBoxes = [],
  sampleCount = samples.length,
}) => {
  const fileType = buildBox("ftyp", "isom", 0);
  const sampleTable = buildBox(
    "stbl",
    buildBox("stsd", 0, 1, buildBox(codec, 0, 1, 0)),
    buildBox("stts", 0, 1, sampleCount, 600),
    buildBox("stsc", 0, 1, 1, sampleCount, 1),
    buildBox(
      "stsz",
      0,
      0,
      sampleCount,
      samples.map(({ length }) => length),
    ),
    buildBox("co64", 0, 1, encodeUnsigned(fileType.length + 8, 8)),
  );
  const media = buildBox(
    "mdia",
    buildBox("mdhd", 0, 0, 0, 600, 0, 0x4e010000),
    buildBox("hdlr", 0, 0, handler),
    buildBox("minf", sampleTable),
  );
  return concatParts([
    fileType,
    buildBox("mdat", samples),
    buildBox(
      "moov",
      buildBox("mvhd", 0, 0, 0, 1000),
      buildBox("trak", buildBox("tkhd", 0, 0, 0, 1), trackBoxes, media),
    ),
  ]);
};
