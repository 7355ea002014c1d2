import { DEFAULT_SETTINGS } from "@/src/data/settings";

import {
  classifyPinch,
  classifySwipe,
  getPinchedSizePct,
  getPinchedZoom,
  getSwipedLevel,
  getSwipedPositionMs,
} from "./gestures";

const ALL_ENABLED = DEFAULT_SETTINGS.gestures;
const HORIZONTAL = { deltaX: 20, deltaY: 5, scale: 1 };
const VERTICAL = { deltaX: 5, deltaY: -20, scale: 1 };
const LEFT = { isOnSubtitle: false, isOnLeftHalf: true };
const RIGHT = { isOnSubtitle: false, isOnLeftHalf: false };
const SUBTITLE = { isOnSubtitle: true, isOnLeftHalf: true };

describe.each([
  ["seek", SUBTITLE, HORIZONTAL],
  ["brightness", LEFT, VERTICAL],
  ["volume", RIGHT, VERTICAL],
])("the %s swipe", (kind, origin, motion) => {
  test("is recognised", () => {
    expect(classifySwipe(origin, motion, ALL_ENABLED)).toBe(kind);
  });

  test("is ignored when disabled", () => {
    expect(
      classifySwipe(origin, motion, { ...ALL_ENABLED, [kind]: false }),
    ).toBeNull();
  });
});

test("a vertical swipe on a subtitle moves it", () => {
  expect(classifySwipe(SUBTITLE, VERTICAL, ALL_ENABLED)).toBe("moveSubtitle");
});

test("a pinch on a subtitle zooms when subtitle gestures are disabled", () => {
  expect(classifyPinch(true, { ...ALL_ENABLED, subtitle: false })).toBe("zoom");
});

test("a pinch is ignored when zoom is disabled", () => {
  expect(classifyPinch(false, { ...ALL_ENABLED, zoom: false })).toBeNull();
});

test.each([
  [30, 8000],
  [-100, 0],
  [900, 60_000],
])("a swipe of %d px from 5 s seeks to %d ms", (deltaX, expectedMs) => {
  expect(getSwipedPositionMs(5000, deltaX, 60_000)).toBe(expectedMs);
});

test("a level is clamped from 0 to its maximum", () => {
  expect([900, -900].map((deltaY) => getSwipedLevel(1, deltaY, 2))).toEqual([
    0, 2,
  ]);
});

test("zoom is clamped from 1 to 4", () => {
  expect([0.1, 9].map((scale) => getPinchedZoom(2, scale))).toEqual([1, 4]);
});

test("subtitle size is clamped from 50 to 300", () => {
  expect([0.1, 9].map((scale) => getPinchedSizePct(100, scale))).toEqual([
    50, 300,
  ]);
});
