import assert from "node:assert";

import { cueContentSchema } from "@/src/data/cue";

/** Asserts what storage and playback assume of any parser's output. */
export const assertValidCues = (cues) =>
  cues.forEach((cue, index) => {
    cueContentSchema.parse(cue);
    assert(cue.endMs > cue.startMs, `Cue ${index} has no duration`);
    assert(
      index === 0 || cues[index - 1].startMs <= cue.startMs,
      `Cue ${index} is out of order`,
    );
    for (const { start, end } of [
      ...(cue.italics ?? []),
      ...(cue.rubies ?? []),
    ]) {
      assert(
        start < end && end <= cue.text.length,
        `Cue ${index} has the invalid range ${start}-${end}`,
      );
    }
  });
