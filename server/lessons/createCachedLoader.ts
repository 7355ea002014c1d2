import pTimeout from "p-timeout";

const RELOAD_TIMEOUT_MS = 1000;

/**
 * Caches the result of `loadValue` for `maxAgeMs`. Concurrent callers share one load. When a
 * reload fails, the previous value is returned and the error is passed to `onReloadError`.
 * The previous value is also returned to a caller that has waited for RELOAD_TIMEOUT_MS.
 */
export const createCachedLoader = <Value>(
  loadValue: () => Promise<Value>,
  maxAgeMs: number,
  onReloadError: (error: unknown) => void,
): (() => Promise<Value>) => {
  let entry: { value: Value; expiresAtMs: number } | undefined;
  let pendingLoad: Promise<Value> | undefined;

  const reloadValue = async (): Promise<Value> => {
    const value = await loadValue().catch((error: unknown) => {
      if (!entry) throw error;
      onReloadError(error);
      return entry.value;
    });
    entry = { value, expiresAtMs: Date.now() + maxAgeMs };
    return value;
  };

  return async () => {
    if (entry && Date.now() < entry.expiresAtMs) return entry.value;
    pendingLoad ??= reloadValue().finally(() => {
      pendingLoad = undefined;
    });
    if (!entry) return pendingLoad;
    const staleValue = entry.value;
    return pTimeout(pendingLoad, {
      milliseconds: RELOAD_TIMEOUT_MS,
      fallback: () => staleValue,
    });
  };
};
