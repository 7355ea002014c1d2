import { expect } from "@playwright/test";

import { writeChapterMetadata } from "@/dev/fixtures/writeChapterMetadata";
import { formatTimestamp } from "@/src/domain/export/formatTimestamp";
import { normalizeChapters } from "@/src/domain/media/chapters";

import { IMPLEMENTATIONS, test } from "./toolkitFixture";

const DURATION_MS = 6000;
const CHAPTERS = [
  { startMs: 0, title: "Prólogo" },
  { startMs: 1250, title: "第二章" },
  { startMs: 4000, title: "الفصل<3>" },
];
const TONE_INPUT = `-f lavfi -i sine=duration=${DURATION_MS / 1000}`;

/** FFmpeg writes chapters as Vorbis comments only for Opus. */
const VORBIS_COMMENT_OPTIONS = CHAPTERS.map(
  ({ startMs, title }, index) =>
    `-metadata CHAPTER00${index}=${formatTimestamp(startMs, ".")} -metadata CHAPTER00${index}NAME=${title}`,
).join(" ");

const readChapters = async (toolkit, sourceUri) => {
  const { container } = await toolkit.callToolkit("probeMedia", sourceUri);
  const markers = await toolkit.callToolkit("readChapters", {
    sourceUri,
    container,
  });
  return normalizeChapters(markers, DURATION_MS);
};

for (const implementation of IMPLEMENTATIONS) {
  test.describe(`${implementation} readChapters`, () => {
    test.use({ implementation });

    for (const [fileName, outputOptions] of [
      ["book.m4b", "-f ipod"],
      ["chapter-track-only.m4b", "-f ipod -movflags +disable_chpl+faststart"],
      ["id3v2.3.mp3", "-id3v2_version 3"],
      ["id3v2.4.mp3", "-id3v2_version 4"],
      ["mp3-with-wrong-extension.m4a", "-f mp3"],
      ["book.mka", "-c:a aac"],
      ["book.webm", "-c:a libopus"],
      ["book.opus", "-c:a libopus"],
      ["book.ogg", `-c:a libvorbis ${VORBIS_COMMENT_OPTIONS}`],
      ["book.flac", VORBIS_COMMENT_OPTIONS],
    ]) {
      test(`reads ${fileName}`, async ({ toolkit }, testInfo) => {
        const metadataPath = writeChapterMetadata(
          CHAPTERS,
          DURATION_MS,
          testInfo.outputPath("chapters.txt"),
        );
        const sourceUri = await toolkit.generateSource(
          fileName,
          `${TONE_INPUT} -i ${metadataPath} ${outputOptions}`,
        );

        expect(await readChapters(toolkit, sourceUri)).toEqual(CHAPTERS);
      });
    }

    for (const fileName of ["tone.m4a", "tone.mka", "tone.wav", "tone.flac"]) {
      test(`finds none in ${fileName}`, async ({ toolkit }) => {
        const sourceUri = await toolkit.generateSource(fileName, TONE_INPUT);

        expect(await readChapters(toolkit, sourceUri)).toEqual([]);
      });
    }
  });
}
