import { offsetInputSchema } from "./offsetInput";

test.each([
  ["2", 2000],
  ["+0.5", 500],
  ["-1,25", -1250],
  ["0.07", 50],
  ["-30", -30_000],
])("parses %s seconds as %d ms", (text, expectedMs) => {
  expect(offsetInputSchema.parse(text)).toBe(expectedMs);
});

test.each(["", "-", "two", "30.1", "1e1"])("rejects '%s'", (text) => {
  expect(offsetInputSchema.safeParse(text).error.issues[0].message).toBe(
    "Enter seconds from -30 to 30",
  );
});
