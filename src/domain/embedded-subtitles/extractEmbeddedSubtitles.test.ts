import fc from "fast-check";

import { assertValidCues } from "@/test/support/assertValidCues";
import {
  buildMatroska,
  buildMp4,
  buildTimedTextSample,
  createMemoryReader,
} from "@/test/support/containerBuilders";

import { extractEmbeddedSubtitles } from "./extractEmbeddedSubtitles";

const assertValidExtraction = async (bytes) => {
  const { tracks } = await extractEmbeddedSubtitles(createMemoryReader(bytes));
  for (const { cues } of tracks) assertValidCues(cues);
};

test("another container has no tracks", async () => {
  expect(
    await extractEmbeddedSubtitles(
      createMemoryReader(Buffer.from("RIFF....AVI ")),
    ),
  ).toEqual({ tracks: [], pictureTracks: [], unreadableTracks: [] });
});

describe.each([
  [
    "Matroska",
    buildMatroska({
      clusters: [[{ data: "<i>a</i>" }], [{ data: "b" }]],
      videoFrameBytes: 4,
    }),
  ],
  [
    "MP4",
    buildMp4({
      samples: [buildTimedTextSample("a"), buildTimedTextSample("b")],
    }),
  ],
])("%s", (_name, bytes) => {
  test("truncation at any byte yields only valid cues", async () => {
    for (let length = 0; length < bytes.length; length++)
      await assertValidExtraction(bytes.subarray(0, length));
  });

  test("corrupted bytes yield only valid cues", async () => {
    const mutations = fc.array(
      fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)),
      { minLength: 1, maxLength: 4 },
    );
    await fc.assert(
      fc.asyncProperty(mutations, (changes) => {
        const mutatedBytes = Buffer.from(bytes);
        for (const [index, value] of changes) mutatedBytes[index] = value;
        return assertValidExtraction(mutatedBytes);
      }),
      { numRuns: 1000 },
    );
  });
});
