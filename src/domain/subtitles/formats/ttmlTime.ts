export type TtmlAttributes = Partial<Record<string, string>>;

export type TtmlTimeBase = { framesPerSecond: number; ticksPerSecond: number };

const DEFAULT_FRAME_RATE = 30;
const CLOCK_TIME = /^(?:(\d+):)?(\d+):(\d+(?:[.,]\d+)?)(?::(\d+)(?:\.\d+)?)?$/;
const OFFSET_TIME = /^(\d+(?:\.\d+)?)(h|m|s|ms|f|t)?$/;

/** Reads the timing parameters of the root element. */
export const readTimeBase = ({
  frameRate,
  frameRateMultiplier = "",
  tickRate,
}: TtmlAttributes): TtmlTimeBase => {
  const [numerator, denominator] = frameRateMultiplier
    .split(" ", 2)
    .map(Number);
  const framesPerSecond =
    (Number(frameRate) || DEFAULT_FRAME_RATE) * (numerator / denominator || 1);
  return {
    framesPerSecond,
    ticksPerSecond: Number(tickRate) || (frameRate ? framesPerSecond : 1),
  };
};

const parseSeconds = (
  expression: string,
  { framesPerSecond, ticksPerSecond }: TtmlTimeBase,
): number => {
  const clockTime = CLOCK_TIME.exec(expression);
  if (clockTime) {
    const [, hours = "0", minutes, seconds, frames = "0"] = clockTime;
    return (
      Number(hours) * 3600 +
      Number(minutes) * 60 +
      Number(seconds.replace(",", ".")) +
      Number(frames) / framesPerSecond
    );
  }
  const [, count, unit = "s"] = OFFSET_TIME.exec(expression) ?? [];
  const secondsPerUnit: Record<string, number> = {
    h: 3600,
    m: 60,
    s: 1,
    ms: 0.001,
    f: 1 / framesPerSecond,
    t: 1 / ticksPerSecond,
  };
  return Number(count) * secondsPerUnit[unit];
};

/** Returns milliseconds, or null when `expression` is absent or invalid. */
export const parseTtmlTime = (
  expression: string | undefined,
  timeBase: TtmlTimeBase,
): number | null => {
  if (expression === undefined) return null;
  const milliseconds = Math.round(
    parseSeconds(expression.trim(), timeBase) * 1000,
  );
  return Number.isSafeInteger(milliseconds) && milliseconds >= 0
    ? milliseconds
    : null;
};
