import { rm } from "node:fs/promises";
import path from "node:path";

import { composeAudio, writeAudioFile } from "@/dev/speech/composeAudio";
import { createSyntheticModelDirectory } from "@/dev/speech/createSyntheticModelDirectory";
import { listRecordings } from "@/dev/speech/fleursRecordings";

import { pressButton } from "../../browser/support/controls";
import {
  test as base,
  expect as baseExpect,
} from "../../browser/support/fixtures";

// Tests with these fixtures run whisper.cpp's WebAssembly build and the trained Silero detector on real speech.
// Whisper's weights are synthetic, so they show nothing about recognition accuracy.

export const TONE_PATH = path.join(__dirname, "../../fixtures/tone.flac");

export const expect = baseExpect.configure({ timeout: 240_000 });

export const test = base.extend({
  backendOptions: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
    async ({}, provideFixture) => {
      const speechModelDirectory = await createSyntheticModelDirectory();
      await provideFixture({ speechModelDirectory });
      await rm(speechModelDirectory, { recursive: true });
    },
    { scope: "worker" },
  ],
  /** About one minute, with enough speech for two windows. */
  clip: [
    async ({ backendOptions }, provideFixture) => {
      const { samples, utterances } = composeAudio(
        listRecordings().slice(0, 6),
        0.7,
      );
      const filePath = path.join(
        backendOptions.speechModelDirectory,
        "clip.mp3",
      );
      writeAudioFile(samples, filePath);
      await provideFixture({ filePath, utterances });
    },
    { scope: "worker" },
  ],
});

export const downloadAndGenerate = async (page) => {
  await pressButton(page, "Generate");
  await pressButton(page, "Download");
};
