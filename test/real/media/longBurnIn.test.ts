import path from "node:path";

import { generateMedia } from "@/dev/fixtures/generateMedia";
import { createNodeFileStore } from "@/dev/node/createNodeFileStore";
import { createNodeMediaToolkit } from "@/dev/node/createNodeMediaToolkit";
import { buildClipPlan } from "@/test/support/clipPlans";
import { buildLoadedTrack } from "@/test/support/records";
import { createTemporaryDirectory } from "@/test/support/temporaryDirectory";

import { isWhite, traceColor } from "./clipFrames";

const CUE_COUNT = 2000;

test("the last of 2,000 cues are on time in FFmpeg's output", async () => {
  const directory = createTemporaryDirectory();
  const files = createNodeFileStore(directory);
  const media = createNodeMediaToolkit(files);
  const sourceUri = generateMedia(
    "-f lavfi -i color=red:size=64x36:rate=1:duration=400",
    path.join(directory, "film.mp4"),
  );
  const rows = Array.from({ length: CUE_COUNT }, (_, index) => [
    index * 200 + 67,
    index * 200 + 150,
    "HI",
  ]);
  const plan = buildClipPlan({
    probe: await media.probeMedia(sourceUri),
    range: { startMs: 0, endMs: 400_000 },
    tracks: { a: buildLoadedTrack(rows), b: null },
  });
  const outputUri = "app://clips/film.mp4";

  await media.renderClip({
    sourceUri,
    outputUri,
    plan: { ...plan, frameSize: { width: 64, height: 36 } },
  });

  const lastSecondPath = generateMedia(
    `-ss 399 -i ${await files.resolveUri(outputUri)}`,
    path.join(directory, "end.mp4"),
  );
  expect(traceColor(lastSecondPath, isWhite)).toBe(".#.#.#.#.#");
}, 300_000);
