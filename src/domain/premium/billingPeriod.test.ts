import { formatBillingPeriod, parseBillingPeriod } from "./billingPeriod";

test.each([
  ["P1W", "week"],
  ["P1M", "month"],
  ["P3M", "3 months"],
  ["P1Y", "year"],
])("%s is billed every %s", (text, expected) => {
  expect(formatBillingPeriod(parseBillingPeriod(text))).toBe(expected);
});

test("a period with several units is not parsed", () => {
  expect(parseBillingPeriod("P1M3D")).toBeNull();
});
