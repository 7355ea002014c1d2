import times from "lodash/times";
import { deflateSync } from "node:zlib";

import {
  buildElement,
  buildMatroska,
  createMemoryReader,
} from "@/test/support/containerBuilders";

import { extractEmbeddedSubtitles } from "../extractEmbeddedSubtitles";

const CLUSTER_COUNT = 80;
const EXPECTED_CUES = times(CLUSTER_COUNT, (index) => ({
  startMs: index * 1000,
  endMs: index * 1000 + 500,
  text: `line ${index}`,
}));

const buildFilm = ({ isIndexed = () => true, ...options } = {}) =>
  buildMatroska({
    clusters: EXPECTED_CUES.map(({ text }, index) => [
      { data: text, isIndexed: isIndexed(index) },
    ]),
    ...options,
  });
const extractSubtitles = (bytes) =>
  extractEmbeddedSubtitles(createMemoryReader(bytes));
const extractCues = async (bytes) =>
  (await extractSubtitles(bytes)).tracks[0].cues;
const buildSingleBlockFilm = (track, data) =>
  buildMatroska({ tracks: [track], clusters: [[{ data }]] });
const buildEncodedTrack = (...settings) => ({
  elements: [buildElement("6d80", buildElement("6240", settings))],
});

describe("index", () => {
  test.each([
    ["a known muxer", {}],
    [
      "a matching block count",
      { muxingApp: "other", taggedBlockCount: CLUSTER_COUNT },
    ],
  ])("with %s, most of the file is not read", async (_name, options) => {
    const reader = createMemoryReader(
      buildFilm({ videoFrameBytes: 50_000, ...options }),
    );
    await extractEmbeddedSubtitles(reader);
    expect(reader.totalReadBytes).toBeLessThan(reader.sizeBytes / 5);
  });

  test.each([
    ["a complete index", {}],
    ["no index", { hasIndex: false }],
    ["an index of video only", { isIndexed: () => false }],
    ["an index of the first half", { isIndexed: (index) => index < 40 }],
    [
      "an index of every second block",
      { isIndexed: (index) => index % 2 === 0 },
    ],
    [
      "one unindexed block and a block count",
      { isIndexed: (index) => index !== 3, taggedBlockCount: CLUSTER_COUNT },
    ],
    [
      "one unindexed block and an unknown muxer",
      { isIndexed: (index) => index !== 3, muxingApp: "other" },
    ],
    ["an index without block positions", { hasRelativePositions: false }],
    ["an index with wrong positions", { indexErrorBytes: 3 }],
    ["unknown sizes", { hasUnknownSizes: true }],
    ["unknown sizes and no index", { hasUnknownSizes: true, hasIndex: false }],
  ])("reads every cue of a file with %s", async (_name, options) => {
    expect(await extractCues(buildFilm(options))).toEqual(EXPECTED_CUES);
  });

  test("reads an unindexed block that directly follows an indexed one", async () => {
    const clusters = times(CLUSTER_COUNT, (index) =>
      index === 3 ? [{ data: "a" }, { data: "b", isIndexed: false }] : [],
    );
    expect(await extractCues(buildMatroska({ clusters }))).toMatchObject([
      { text: "a" },
      { text: "b" },
    ]);
  });
});

describe("damage", () => {
  test("a truncated file yields its complete cues", async () => {
    const bytes = buildFilm();
    expect(
      await extractCues(bytes.subarray(0, bytes.indexOf("line 10") + 3)),
    ).toEqual(EXPECTED_CUES.slice(0, 10));
  });

  test("reading resumes after a zero-filled region", async () => {
    const bytes = buildFilm();
    bytes.fill(0, bytes.indexOf("line 10") - 50, bytes.indexOf("line 12") + 20);
    expect(await extractCues(bytes)).toEqual(EXPECTED_CUES.toSpliced(10, 3));
  });
});

describe("codecs", () => {
  test.each([
    ["S_TEXT/UTF8", "<b>Sí,</b>\r\nclaro", "srt"],
    ["S_TEXT/ASS", "0,0,Default,,0,0,0,,{\\b1}Sí,\\Nclaro", "ass"],
    ["S_TEXT/WEBVTT", "<v Ana>Sí,\nclaro", "vtt"],
    ["D_WEBVTT/SUBTITLES", "identifier\nalign:start\nSí,\nclaro", "vtt"],
  ])("decodes %s", async (codecId, data, format) => {
    const { tracks } = await extractSubtitles(
      buildSingleBlockFilm({ codecId }, data),
    );
    expect(tracks).toMatchObject([
      { origin: "embedded", format, cues: [{ text: "Sí,\nclaro" }] },
    ]);
  });

  test.each([
    ["S_HDMV/PGS", "PGS"],
    ["S_VOBSUB", "VobSub"],
    ["S_DVBSUB", "DVB"],
  ])("%s is named as a picture track", async (codecId, codecName) => {
    expect(
      await extractSubtitles(buildSingleBlockFilm({ codecId }, "bitmap")),
    ).toMatchObject({ tracks: [], pictureTracks: [{ codecName }] });
  });

  test.each([
    ["zlib", buildElement("5034"), deflateSync("Hola")],
    [
      "header stripping",
      buildElement("5034", buildElement("4254", 3), buildElement("4255", "Ho")),
      "la",
    ],
  ])("reverses %s", async (_name, compression, data) => {
    expect(
      await extractCues(
        buildSingleBlockFilm(buildEncodedTrack(compression), data),
      ),
    ).toMatchObject([{ text: "Hola" }]);
  });

  test.each([
    ["encryption", buildEncodedTrack(buildElement("5033", 1)), "ciphertext"],
    [
      "a decompression bomb",
      buildEncodedTrack(buildElement("5034")),
      deflateSync(Buffer.alloc(5_000_000, "a")),
    ],
    ["an unknown codec", { codecId: "S_KATE" }, "data"],
  ])(
    "a track with %s is reported as unreadable",
    async (_name, track, data) => {
      expect(
        (await extractSubtitles(buildSingleBlockFilm(track, data)))
          .unreadableTracks,
      ).toHaveLength(1);
    },
  );
});

describe("metadata", () => {
  test.each([
    ["en", []],
    ["de", [buildElement("22b59c", "ger")]],
    ["pt-BR", [buildElement("22b59c", "por"), buildElement("22b59d", "pt-BR")]],
  ])("reads the language %s", async (language, elements) => {
    expect(
      (await extractSubtitles(buildSingleBlockFilm({ elements }, "a")))
        .tracks[0].language,
    ).toBe(language);
  });

  test("a forced track follows the full tracks", async () => {
    const bytes = buildMatroska({
      tracks: [
        { elements: [buildElement("55aa", 1)] },
        { elements: [buildElement("536e", "Full")] },
      ],
      clusters: [[{ data: "a" }, { data: "b", trackNumber: 3 }]],
    });
    expect(
      (await extractSubtitles(bytes)).tracks.map(({ label }) => label),
    ).toEqual(["Full", "Forced"]);
  });

  test("applies the timestamp scale", async () => {
    expect(
      (await extractCues(buildFilm({ timestampScale: 500_000 })))[1],
    ).toMatchObject({ startMs: 500, endMs: 750 });
  });

  test("a block without a duration lasts until the next", async () => {
    const bytes = buildMatroska({
      clusters: [[{ data: "a", duration: null }], [{ data: "b" }]],
    });
    expect((await extractCues(bytes))[0].endMs).toBe(1000);
  });
});
