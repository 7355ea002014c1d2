import { proxy } from "comlink";

/** Resolves to the next value, or to null after the last. */
export type ValueReader<Value> = () => Promise<Value | null>;

/** Returns a function that can be passed to another thread, which reads `iterator` through it. */
export const proxyIterator = <Value>(
  iterator: AsyncIterator<Value>,
): ValueReader<Value> =>
  proxy(async () => {
    const { done, value } = await iterator.next();
    return done ? null : value;
  });

/** Requests each value one step ahead, so that its producer and its consumer run concurrently. */
export async function* prefetchValues<Value>(
  readValue: ValueReader<Value>,
): AsyncGenerator<Value, void> {
  let value = await readValue();
  while (value !== null) {
    const nextValue = readValue();
    // A consumer that stops early never awaits `nextValue`.
    nextValue.catch(() => undefined);
    yield value;
    value = await nextValue;
  }
}
