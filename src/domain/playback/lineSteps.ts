import { countLeading } from "./countLeading";
import type { Line } from "./lines";
import type { LineStep, MachineState } from "./machineState";

type Playhead = Pick<MachineState, "positionMs" | "isHoldingLine">;

/** Returns the index of the line that is being heard or was heard last; -1 before the first line. */
export const findCurrentLineIndex = (
  lines: readonly Line[],
  { positionMs, isHoldingLine }: Playhead,
): number =>
  // A held line stays current even if the next line starts exactly at its stop.
  countLeading(lines, (line) =>
    isHoldingLine ? line.startMs < positionMs : line.startMs <= positionMs,
  ) - 1;

/** Returns undefined when no line is held, or the held line has since been retimed or removed. */
export const findHeldLine = (
  lines: readonly Line[],
  playhead: Playhead,
): Line | undefined => {
  if (!playhead.isHoldingLine) return undefined;
  const line = lines[findCurrentLineIndex(lines, playhead)];
  return line && playhead.positionMs <= line.stopMs ? line : undefined;
};

export const findStepTarget = (
  lines: readonly Line[],
  playhead: Playhead,
  step: LineStep,
): Line | undefined => {
  const index = findCurrentLineIndex(lines, playhead);
  if (step === "next") return lines[index + 1];
  if (index < 0) return undefined;

  const isInGap =
    playhead.positionMs >= lines[index].endMs && !findHeldLine(lines, playhead);
  return step === "repeat" || isInGap
    ? lines[index]
    : lines[Math.max(0, index - 1)];
};
