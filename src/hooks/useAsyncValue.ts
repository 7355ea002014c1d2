import { useEffect, useState } from "react";

type AsyncResult<Value> = { value?: Value; error?: unknown };

/**
 * Runs `loadValue`, which must be memoized, whenever it changes. `value` and `error` are undefined
 * until it settles; during `reloadValue` they keep the previous result.
 */
export const useAsyncValue = <Value>(
  loadValue: () => Promise<Value>,
): AsyncResult<Value> & { reloadValue(): void } => {
  const [reloadCount, setReloadCount] = useState(0);
  const [settled, setSettled] = useState<{
    loadValue: () => Promise<Value>;
    result: AsyncResult<Value>;
  } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const setResult = (result: AsyncResult<Value>): void => {
      if (isCurrent) setSettled({ loadValue, result });
    };
    loadValue().then(
      (value) => setResult({ value }),
      (error: unknown) => setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, reloadCount]);

  return {
    ...(settled?.loadValue === loadValue && settled.result),
    reloadValue: () => setReloadCount((count) => count + 1),
  };
};
