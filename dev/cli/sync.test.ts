import { writeSrt } from "@/src/domain/export/writeSrt";
import { createTemporaryDirectory } from "@/test/support/temporaryDirectory";
import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import path from "node:path";

import {
  createRandom,
  distortCues,
  generateDialogue,
} from "../sync/syntheticTracks";

const REFERENCE_CUES = generateDialogue(30, createRandom(1));

const runSyncCommand = (cues) => {
  const directory = createTemporaryDirectory();
  const referencePath = path.join(directory, "reference.srt");
  const filePath = path.join(directory, "file.srt");
  writeFileSync(referencePath, writeSrt(REFERENCE_CUES));
  writeFileSync(filePath, writeSrt(cues));
  return JSON.parse(
    execFileSync("npm", ["run", "-s", "sync", "--", referencePath, filePath], {
      encoding: "utf8",
      stdio: "pipe",
    }),
  );
};

test("the command prints the file's cues, retimed", () => {
  expect(
    runSyncCommand(distortCues(REFERENCE_CUES, { offsetMs: 90_000 })),
  ).toEqual({
    file: expect.stringMatching(/file\.srt$/),
    cues: REFERENCE_CUES,
  });
});

test("an unrelated file's cues are printed unchanged", () => {
  const cues = generateDialogue(30, createRandom(2));
  expect(runSyncCommand(cues).cues).toEqual(cues);
});
