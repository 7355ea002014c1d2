import { chooseSegments } from "./chooseSegments";
import type { ReferenceTimeline } from "./reference";
import { refineOffset } from "./residuals";
import type { Segment, YieldControl } from "./segment";
import type { Timeline } from "./timeline";

/** A smaller change of offset is the subtitlers' imprecision, not a cut. */
const MIN_CUT_MS = 250;

const mergeSimilarSegments = (
  source: Timeline,
  reference: ReferenceTimeline,
  segments: Segment[],
): Segment[] => {
  const mergedSegments: Segment[] = [];
  for (const segment of segments) {
    const current = refineOffset(source, reference, segment);
    const lastIndex = mergedSegments.length - 1;
    const previous: Segment | undefined = mergedSegments[lastIndex];
    if (
      previous &&
      Math.abs(current.offsetMs - previous.offsetMs) < MIN_CUT_MS
    ) {
      mergedSegments[lastIndex] = refineOffset(source, reference, {
        ...previous,
        endIndex: current.endIndex,
      });
    } else {
      mergedSegments.push(current);
    }
  }
  return mergedSegments;
};

const extendOverNeighbours = (segments: Segment[]): Segment[] =>
  segments.map(({ offsetMs }, index) => ({
    offsetMs,
    startIndex: segments[index - 1]?.startIndex ?? 0,
    endIndex: segments[index + 1]?.endIndex ?? Infinity,
  }));

/** Re-estimates each offset from its whole segment, then chooses the boundaries again among those offsets. */
export const refineSegments = async (
  source: Timeline,
  reference: ReferenceTimeline,
  draftSegments: Segment[],
  yieldControl: YieldControl,
): Promise<{ segments: Segment[]; score: number }> => {
  const candidates = extendOverNeighbours(
    mergeSimilarSegments(source, reference, draftSegments),
  );
  const { segments, score } = await chooseSegments(
    source,
    reference,
    candidates,
    yieldControl,
  );
  return { segments: mergeSimilarSegments(source, reference, segments), score };
};
