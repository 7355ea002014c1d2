import { waitForDelay } from "../speech/waitForDelay";

const POLL_INTERVAL_MS = 200;

/** Returns whether `checkCondition` held within `timeoutMs`. */
export const pollUntil = async (
  checkCondition: () => boolean | Promise<boolean>,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<boolean> => {
  const deadlineMs = performance.now() + timeoutMs;
  while (!(await checkCondition())) {
    if (performance.now() >= deadlineMs) return false;
    await waitForDelay(POLL_INTERVAL_MS, signal);
  }
  return true;
};
