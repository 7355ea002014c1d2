import { formatInterval } from "./describeSavedLine";

test.each([
  [0.1, "1 min"],
  [59.9, "1 hour"],
  [23.9 * 60, "1 day"],
  [8 * 1440, "8 days"],
  [548 * 1440, "1.5 years"],
])("formats %d minutes as %s", (minutes, expected) => {
  expect(formatInterval(minutes * 60_000)).toBe(expected);
});
