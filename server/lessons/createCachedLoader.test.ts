import { createCachedLoader } from "./createCachedLoader";

const MAX_AGE_MS = 1000;

jest.useFakeTimers();

test("shares one load between concurrent and later callers", async () => {
  const loadValue = jest.fn().mockResolvedValue("value");
  const getValue = createCachedLoader(loadValue, MAX_AGE_MS, jest.fn());

  await Promise.all([getValue(), getValue()]);
  await getValue();

  expect(loadValue).toHaveBeenCalledTimes(1);
});

test("reloads an expired value", async () => {
  const loadValue = jest
    .fn()
    .mockResolvedValueOnce("old")
    .mockResolvedValue("new");
  const getValue = createCachedLoader(loadValue, MAX_AGE_MS, jest.fn());
  await getValue();

  jest.advanceTimersByTime(MAX_AGE_MS);

  expect(await getValue()).toBe("new");
});

test("returns the previous value when a reload fails", async () => {
  const loadValue = jest
    .fn()
    .mockResolvedValueOnce("old")
    .mockRejectedValue(new Error("Outage"));
  const getValue = createCachedLoader(loadValue, MAX_AGE_MS, jest.fn());
  await getValue();

  jest.advanceTimersByTime(MAX_AGE_MS);

  expect(await getValue()).toBe("old");
});

test("returns the previous value when a reload hangs", async () => {
  const loadValue = jest
    .fn()
    .mockResolvedValueOnce("old")
    .mockReturnValue(new Promise(() => {}));
  const getValue = createCachedLoader(loadValue, MAX_AGE_MS, jest.fn());
  await getValue();
  jest.advanceTimersByTime(MAX_AGE_MS);

  const value = getValue();
  jest.runAllTimers();

  expect(await value).toBe("old");
});

test("does not cache a failed first load", async () => {
  const loadValue = jest
    .fn()
    .mockRejectedValueOnce(new Error("Outage"))
    .mockResolvedValue("value");
  const getValue = createCachedLoader(loadValue, MAX_AGE_MS, jest.fn());

  await expect(getValue()).rejects.toThrow("Outage");
  expect(await getValue()).toBe("value");
});
