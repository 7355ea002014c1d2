import { getTextDirection } from "./textDirection";

test.each([
  ["- مرحبا, Tom!", "rtl"],
  ["12 שלום", "rtl"],
  ["He said مرحبا", "ltr"],
  ["こんにちは", "ltr"],
  ["...", "ltr"],
])("the direction of %s is %s", (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});
