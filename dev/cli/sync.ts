import type { CueContent } from "@/src/data/cue";
import { createTrackReference, syncCues } from "@/src/domain/sync/syncCues";

import { printCues } from "./printCues";
import { readCuesFromFile } from "./readCuesFromFile";

const syncFile = async (
  referenceFile: string,
  file: string,
): Promise<CueContent[]> => {
  const reference = createTrackReference(readCuesFromFile(referenceFile));
  const cues = readCuesFromFile(file);
  const result = await syncCues(cues, reference);
  if (!result) {
    console.error(`No confident match: the cues of ${file} are unchanged`);
    return cues;
  }
  const omittedCueCount = cues.length - result.cues.length;
  if (omittedCueCount > 0)
    console.error(
      `Omitted ${omittedCueCount} cues of ${file} that fall before 0 or inside a cut`,
    );
  return result.cues;
};

const files = process.argv.slice(2);
if (files.length === 2) {
  const [referenceFile, file] = files;
  void printCues(file, () => syncFile(referenceFile, file));
} else {
  console.error("Usage: npm run -s sync -- REFERENCE FILE");
  process.exitCode = 2;
}
