import type { CueContent } from "@/src/data/cue";

/** Joining in batches frees the fragments of each block before the garbage collector has to copy them. */
const BATCH_SIZE = 256;

/** Concatenates the block that `writeBlock` returns for each cue. */
export const joinCueBlocks = (
  cues: readonly CueContent[],
  writeBlock: (cue: CueContent, index: number) => string,
): string => {
  const batches: string[] = [];
  for (let start = 0; start < cues.length; start += BATCH_SIZE) {
    const batch = cues.slice(start, start + BATCH_SIZE);
    batches.push(
      batch.map((cue, index) => writeBlock(cue, start + index)).join(""),
    );
  }
  return batches.join("");
};
