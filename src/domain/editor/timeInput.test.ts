import fc from "fast-check";

import { formatTimeInput, parseTimeInput } from "./timeInput";

test.each([
  ["1:02.5", 62_500],
  ["00:01:02,500", 62_500],
  ["62.5", 62_500],
  [" 1:2 ", 62_000],
  ["90:00", 5_400_000],
  [".5", 500],
  ["5.", 5000],
  ["0.0006", 1],
  ["-1.5", -1500],
  ["-0", 0],
  ["１：０２．５", 62_500],
  ["١:٠٢٫٥", 62_500],
])("parses %j as %d ms", (input, expectedMs) => {
  expect(parseTimeInput(input)).toBe(expectedMs);
});

test.each(["", ".", "-", "soon", "1:", "1:75", "1:2:3:4", "1e3", "9999999999"])(
  "rejects %j",
  (input) => {
    expect(parseTimeInput(input)).toBeNull();
  },
);

test.each([
  [0, "0:00.000"],
  [600_050, "10:00.050"],
  [3_662_500, "1:01:02.500"],
])("formats %d ms as %s", (timeMs, expectedText) => {
  expect(formatTimeInput(timeMs)).toBe(expectedText);
});

test("parses every formatted time back", () => {
  fc.assert(
    fc.property(fc.nat(), (timeMs) => {
      expect(parseTimeInput(formatTimeInput(timeMs))).toBe(timeMs);
    }),
  );
});
