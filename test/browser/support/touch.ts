import type { Locator, Page } from "@playwright/test";

type Point = { x: number; y: number };
type FingerPath = { from: Point; to: Point };

/** A finger accelerates and decelerates, so a gesture activates near the start of its path. */
const PATH_FRACTIONS = [
  0, 0.02, 0.05, 0.08, 0.12, 0.16, 0.3, 0.6, 0.9, 0.98, 1,
];

/** Returns the point at fractions `x` and `y` of the element's box. */
export const getPointIn = async (locator: Locator, x = 0.5, y = 0.5) => {
  const box = await locator.boundingBox();
  return {
    x: Math.round(box.x + box.width * x),
    y: Math.round(box.y + box.height * y),
  };
};

/** Moves fingers with real touch events. Returns the function that lifts them. */
const moveFingers = async (page: Page, paths: FingerPath[]) => {
  const session = await page.context().newCDPSession(page);
  for (const fraction of PATH_FRACTIONS) {
    await session.send("Input.dispatchTouchEvent", {
      type: fraction === 0 ? "touchStart" : "touchMove",
      touchPoints: paths.map(({ from, to }, id) => ({
        id,
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      })),
    });
  }
  return async () => {
    await session.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
    });
    await session.detach();
  };
};

export const startSwipe = (page: Page, from: Point, { x = 0, y = 0 }) =>
  moveFingers(page, [{ from, to: { x: from.x + x, y: from.y + y } }]);

/** Changes the horizontal distance between two fingers around `center`. */
export const startPinch = (
  page: Page,
  center: Point,
  startDistance: number,
  endDistance: number,
) =>
  moveFingers(
    page,
    [-0.5, 0.5].map((side) => ({
      from: { x: center.x + side * startDistance, y: center.y },
      to: { x: center.x + side * endDistance, y: center.y },
    })),
  );

export const performSwipe = async (...args: Parameters<typeof startSwipe>) => {
  const liftFinger = await startSwipe(...args);
  await liftFinger();
};
