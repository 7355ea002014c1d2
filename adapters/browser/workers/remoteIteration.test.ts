import { prefetchValues } from "./remoteIteration";

const createReader = (values) => jest.fn(async () => values.shift() ?? null);

test("prefetchValues yields every value in order", async () => {
  const values = [];
  for await (const value of prefetchValues(createReader([0, 1, 2])))
    values.push(value);
  expect(values).toEqual([0, 1, 2]);
});

test("prefetchValues reads exactly one value ahead", async () => {
  const readValue = createReader([0, 1, 2]);
  await prefetchValues(readValue).next();
  expect(readValue).toHaveBeenCalledTimes(2);
});

test("prefetchValues rejects only when the failed value is requested", async () => {
  const values = prefetchValues(
    jest.fn().mockResolvedValueOnce(0).mockRejectedValue(new Error("failed")),
  );
  await expect(values.next()).resolves.toEqual({ done: false, value: 0 });
  await expect(values.next()).rejects.toThrow("failed");
});
