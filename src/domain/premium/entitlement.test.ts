import { getPremiumStatus } from "./entitlement";

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const VERIFIED_MS = Date.parse("2027-01-01T00:00:00Z");

const formatAge = (ageMs) => new Date(VERIFIED_MS + ageMs).toISOString();

const getStatusAtAge = (ageMs, overrides = {}) =>
  getPremiumStatus(
    { premium: true, expiresAt: null, verifiedAt: formatAge(0), ...overrides },
    VERIFIED_MS + ageMs,
  );

test("an install without an entitlement is free", () => {
  expect(getPremiumStatus(undefined, VERIFIED_MS)).toBe("free");
});

test("an ended subscription is free", () => {
  expect(getStatusAtAge(0, { premium: false })).toBe("free");
});

test("premium is honoured until 7 days after verification", () => {
  expect(getStatusAtAge(7 * DAY_MS - 1)).toBe("active");
  expect(getStatusAtAge(7 * DAY_MS)).toBe("unverified");
});

test("a renewal date within the 7 days does not end premium", () => {
  expect(getStatusAtAge(3 * DAY_MS, { expiresAt: formatAge(DAY_MS) })).toBe(
    "active",
  );
});

test("a clock behind the high-water mark suspends premium", () => {
  const clockHighWaterMark = formatAge(6 * DAY_MS);
  expect(getStatusAtAge(DAY_MS, { clockHighWaterMark })).toBe("unverified");
});

test("a clock before the verification suspends premium", () => {
  expect(getStatusAtAge(-DAY_MS)).toBe("unverified");
});

test("a small clock correction keeps premium", () => {
  expect(getStatusAtAge(-MINUTE_MS)).toBe("active");
});

test("a small clock correction does not revive lapsed premium", () => {
  const clockHighWaterMark = formatAge(7 * DAY_MS);
  expect(getStatusAtAge(7 * DAY_MS - MINUTE_MS, { clockHighWaterMark })).toBe(
    "unverified",
  );
});
