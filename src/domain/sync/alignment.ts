import type { CueContent } from "@/src/data/cue";

import type { Segment } from "./segment";
import type { Timeline } from "./timeline";
import { applyOffset } from "../export/applyOffset";
import type { TimeRange } from "../speech/speechEngine";
import { sortByStart } from "../subtitles/cueList";

/** A cue that starts within a section moves to `time * scale + offsetMs`. Sections are in source time. */
export type Alignment = {
  scale: number;
  sections: (TimeRange & { offsetMs: number })[];
};

/** Converts index ranges to time ranges, which also cover the cues that are not in `source`, such as signs. */
export const createAlignment = (
  source: Timeline,
  scale: number,
  segments: readonly Segment[],
): Alignment => ({
  scale,
  sections: segments.map(({ startIndex, endIndex, offsetMs }) => ({
    startMs: startIndex === 0 ? -Infinity : source.startsMs[startIndex],
    endMs: source.startsMs[endIndex] ?? Infinity,
    offsetMs,
  })),
});

/** Retimes `cues`. Those between sections, or that would end before the media starts, are omitted. */
export const applyAlignment = (
  cues: readonly CueContent[],
  { scale, sections }: Alignment,
): CueContent[] =>
  sortByStart(
    sections.flatMap((section) =>
      applyOffset(
        cues
          .filter(
            ({ startMs }) =>
              startMs >= section.startMs && startMs < section.endMs,
          )
          .map((cue) => ({
            ...cue,
            startMs: cue.startMs * scale,
            endMs: cue.endMs * scale,
          })),
        section.offsetMs,
      ),
    ),
  );
