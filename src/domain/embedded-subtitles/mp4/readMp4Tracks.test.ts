import {
  buildBox,
  buildMp4,
  buildTimedTextSample,
  createMemoryReader,
  encodeUnsigned,
} from "@/test/support/containerBuilders";

import { extractEmbeddedSubtitles } from "../extractEmbeddedSubtitles";

const extractSubtitles = (options) =>
  extractEmbeddedSubtitles(createMemoryReader(buildMp4(options)));
const extractCues = async (options) =>
  (await extractSubtitles(options)).tracks[0].cues;
const buildVttSample = (...texts) =>
  Buffer.concat(texts.map((text) => buildBox("vttc", buildBox("payl", text))));

test("an empty timed text sample is a gap", async () => {
  const { tracks } = await extractSubtitles({
    samples: [buildTimedTextSample(""), buildTimedTextSample("Sí")],
  });
  expect(tracks).toMatchObject([
    { language: "es", cues: [{ startMs: 1000, endMs: 2000, text: "Sí" }] },
  ]);
});

test("style ranges are converted from code points to UTF-16 indexes", async () => {
  const [recordCount, start, end, fontId, italicFace] = [
    1, 2, 4, 1, 0x0200,
  ].map((value) => encodeUnsigned(value, 2));
  const samples = [
    buildTimedTextSample(
      "😀 sí",
      buildBox("styl", recordCount, start, end, fontId, italicFace, 0),
    ),
  ];
  expect((await extractCues({ samples }))[0].italics).toEqual([
    { start: 3, end: 5 },
  ]);
});

test("reads UTF-16 timed text", async () => {
  const samples = [
    buildTimedTextSample(Buffer.from("\ufeffДа", "utf16le").swap16()),
  ];
  expect((await extractCues({ samples }))[0].text).toBe("Да");
});

test("a WebVTT cue that spans several samples is one cue", async () => {
  const samples = [
    buildVttSample("long"),
    buildVttSample("long", "short"),
    buildBox("vtte"),
    buildVttSample("long"),
  ];
  expect(
    await extractCues({ codec: "wvtt", handler: "text", samples }),
  ).toEqual([
    { startMs: 0, endMs: 2000, text: "long" },
    { startMs: 1000, endMs: 2000, text: "short" },
    { startMs: 3000, endMs: 4000, text: "long" },
  ]);
});

test.each([
  [
    "an empty edit delays",
    [2, 2500, 0xffffffff, 0x10000, 2000, 0, 0x10000],
    3500,
  ],
  ["a media start time advances", [1, 2000, 300, 0x10000], 500],
])("%s the cues", async (_name, editList, startMs) => {
  const trackBoxes = [buildBox("edts", buildBox("elst", 0, editList))];
  const samples = [buildTimedTextSample(""), buildTimedTextSample("a")];
  expect((await extractCues({ samples, trackBoxes }))[0].startMs).toBe(startMs);
});

test("VobSub is named as a picture track", async () => {
  expect(
    (await extractSubtitles({ codec: "mp4s", handler: "subp", samples: [] }))
      .pictureTracks,
  ).toEqual([{ codecName: "VobSub", language: "es", label: null }]);
});

test("a sample count over the limit makes the track unreadable", async () => {
  expect(
    (await extractSubtitles({ samples: [], sampleCount: 0xffffffff }))
      .unreadableTracks,
  ).toHaveLength(1);
});

test("a sample table with more samples than the file has bytes is unreadable", async () => {
  expect(
    (await extractSubtitles({ samples: [], sampleCount: 200_000 }))
      .unreadableTracks,
  ).toHaveLength(1);
});

test("a fragment with more samples than the file has bytes is unreadable", async () => {
  const fragment = buildBox(
    "moof",
    buildBox("traf", buildBox("tfhd", 0, 1), buildBox("trun", 0, 200_000)),
  );
  const { unreadableTracks } = await extractEmbeddedSubtitles(
    createMemoryReader(Buffer.concat([buildMp4({ samples: [] }), fragment])),
  );
  expect(unreadableTracks).toHaveLength(1);
});
