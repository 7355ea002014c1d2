const CHECK_INTERVAL_MS = 250;

type Watchdog = { reset(): void; stop(): void };

/**
 * Calls `onTimeout` when `reset` has not been called for `timeoutMs`. It counts timer ticks rather
 * than elapsed time, so a blocked or suspended thread first handles the messages that it missed.
 */
export const startWatchdog = (
  timeoutMs: number,
  onTimeout: () => void,
): Watchdog => {
  let idleMs = 0;
  const intervalId = setInterval(() => {
    idleMs += CHECK_INTERVAL_MS;
    if (idleMs < timeoutMs) return;
    clearInterval(intervalId);
    onTimeout();
  }, CHECK_INTERVAL_MS);

  return {
    reset() {
      idleMs = 0;
    },
    stop: () => clearInterval(intervalId),
  };
};
