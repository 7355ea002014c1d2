import path from "node:path";

import { createNodeFileStore } from "@/dev/node/createNodeFileStore";
import { createNodeMediaToolkit } from "@/dev/node/createNodeMediaToolkit";
import { writeAudioFile } from "@/dev/speech/composeAudio";
import {
  composeSoundtrack,
  decodeUtterances,
} from "@/dev/sync/composeSoundtrack";
import {
  countAccurateCues,
  createRandom,
  distortCues,
} from "@/dev/sync/syntheticTracks";
import { syncTrack } from "@/src/actions/sync/syncTrack";
import {
  createTestContext,
  seedMediaItem,
  seedTrack,
} from "@/test/support/createTestContext";
import { createTemporaryDirectory } from "@/test/support/temporaryDirectory";

/** The speech detector was tuned on seeds below 100. */
const HELD_OUT_SEEDS = [101, 102];

let utterances, unrelatedCues;

beforeAll(() => {
  utterances = decodeUtterances();
  unrelatedCues = composeSoundtrack(utterances, createRandom(100)).cues;
});

describe.each(HELD_OUT_SEEDS)(
  "speech among music and noise, seed %i",
  (seed) => {
    let context, expectedCues;

    const syncToSpeech = async (cues) =>
      syncTrack(context, { track: await seedTrack(context, [], { cues }) });

    beforeAll(async () => {
      const { samples, cues } = composeSoundtrack(
        utterances,
        createRandom(seed),
      );
      const directory = createTemporaryDirectory();
      writeAudioFile(samples, path.join(directory, "soundtrack.flac"));
      const files = createNodeFileStore(directory);
      context = await createTestContext({
        files,
        media: createNodeMediaToolkit(files),
      });
      await seedMediaItem(context, {
        uri: path.join(directory, "soundtrack.flac"),
      });
      expectedCues = cues;
    });

    test.each([
      ["an offset", { offsetMs: 47_000 }],
      [
        "a frame-rate change and a break",
        {
          offsetMs: 3000,
          scale: 25 / 23.976,
          breaks: [{ atMs: 200_000, durationMs: 90_000 }],
        },
      ],
    ])(
      "95%% of lines are within 200 ms after %s",
      async (_name, distortion) => {
        const { revision } = await syncToSpeech(
          distortCues(expectedCues, distortion),
        );
        const cues = await context.database.loadCues(revision.id);
        expect(
          countAccurateCues(cues, expectedCues) / expectedCues.length,
        ).toBeGreaterThanOrEqual(0.95);
      },
    );

    test("subtitles of the same utterances in another order are left alone", async () => {
      expect((await syncToSpeech(unrelatedCues)).status).toBe("noMatch");
    });
  },
);
