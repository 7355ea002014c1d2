export type ProgressCallback = (fraction: number) => void;

const PROGRESS_STEP = 0.005;

/** Limits a worker's progress reports, each of which is a message to the main thread. */
export const throttleProgress = (
  onProgress: ProgressCallback,
): ProgressCallback => {
  let reportedFraction = 0;
  return (fraction) => {
    if (fraction < reportedFraction + PROGRESS_STEP) return;
    reportedFraction = fraction;
    onProgress(fraction);
  };
};
