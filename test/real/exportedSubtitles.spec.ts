import fc from "fast-check";
import { execFileSync } from "node:child_process";

import { writeSrt } from "@/src/domain/export/writeSrt";
import { writeVtt } from "@/src/domain/export/writeVtt";

import { expect, test } from "../browser/support/fixtures";
import { cuesArbitrary } from "../support/cueArbitraries";
import { buildCues } from "../support/records";

const CUES = buildCues([
  [1000, 2500, "a < b --> R&D"],
  [3000, 4000, "Ich bin\nnicht hier", { italics: [{ start: 4, end: 13 }] }],
  [5000, 6000, "1989"],
  [7000, 8000, "<John> <i> &amp;\n00:00:01,000 --> 00:00:02,000"],
  [3_600_000, 3_601_000, "مرحبا नमस्ते 漢字"],
]);

/** ASS is ffmpeg's internal subtitle format, so it shows the decoded text. */
const EXPECTED_ASS_EVENTS = [
  "0:00:03.00,0:00:04.50,Default,,0,0,0,,a < b --> R&D",
  "0:00:05.00,0:00:06.00,Default,,0,0,0,,Ich {\\i1}bin\\Nnicht{\\i0} hier",
  "0:00:07.00,0:00:08.00,Default,,0,0,0,,1989",
  "0:00:09.00,0:00:10.00,Default,,0,0,0,,<John> <i> &amp;\\N00:00:01,000 --> 00:00:02,000",
  "1:00:02.00,1:00:03.00,Default,,0,0,0,,مرحبا नमस्ते 漢字",
];

const EMPTY_BOLD_SPAN = "{\\b1}{\\b0}";

for (const [format, writeCues] of Object.entries({
  srt: writeSrt,
  webvtt: writeVtt,
})) {
  test(`ffmpeg reads the times, text and italics of exported ${format}`, () => {
    const assText = execFileSync(
      "ffmpeg",
      ["-v", "error", "-f", format, "-i", "-", "-f", "ass", "-"],
      { input: writeCues(CUES, 2000), encoding: "utf8" },
    );

    const visibleText = assText.replaceAll(EMPTY_BOLD_SPAN, "");
    expect(visibleText.match(/(?<=^Dialogue: 0,).*/gm)).toEqual(
      EXPECTED_ASS_EVENTS,
    );
  });
}

test("Chromium's WebVTT parser reads the times, text and ruby of generated cues", async ({
  page,
}) => {
  const cues = fc
    .sample(cuesArbitrary, { seed: 7, numRuns: 300 })
    .flat()
    .sort(
      (first, second) =>
        first.startMs - second.startMs || second.endMs - first.endMs,
    );

  const parsedCues = await page.evaluate(async (vttText) => {
    const element = document.createElement("track");
    element.src = URL.createObjectURL(new Blob([vttText]));
    document.body.appendChild(document.createElement("video")).append(element);
    element.track.mode = "hidden";
    await new Promise((resolve) => element.addEventListener("load", resolve));
    return [...element.track.cues].map((cue: VTTCue) => {
      const fragment = cue.getCueAsHTML();
      const readings = [...fragment.querySelectorAll("rt")];
      readings.forEach((reading) => reading.remove());
      return {
        startMs: Math.round(cue.startTime * 1000),
        endMs: Math.round(cue.endTime * 1000),
        text: fragment.textContent,
        readings: readings.map((reading) => reading.textContent),
      };
    });
  }, writeVtt(cues));

  expect(parsedCues).toEqual(
    cues.map(({ startMs, endMs, text, rubies = [] }) => ({
      startMs,
      endMs,
      text,
      readings: rubies.map((ruby) => ruby.reading),
    })),
  );
});
