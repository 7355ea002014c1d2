import { getPlayerLayout } from "./playerLayout";

const getLayout = (width, height, overrides = {}) =>
  getPlayerLayout({
    windowSize: { width, height },
    hasVideo: true,
    aspectRatio: 16 / 9,
    isListOpen: true,
    isFullScreen: false,
    ...overrides,
  });

test("portrait gives the video its own height above the list", () => {
  expect(getLayout(390, 844)).toEqual({
    isLandscape: false,
    listWidth: 0,
    pictureHeight: 219,
    areControlsDocked: true,
    areStudyModesCollapsed: false,
  });
});

test("a vertical video leaves room for the list", () => {
  expect(getLayout(390, 844, { aspectRatio: 9 / 16 }).pictureHeight).toBe(304);
});

test("a phone in landscape has the list beside the picture and controls over it", () => {
  expect(getLayout(844, 390)).toEqual({
    isLandscape: true,
    listWidth: 304,
    pictureHeight: null,
    areControlsDocked: false,
    areStudyModesCollapsed: true,
  });
});

test("a phone in landscape has room for the study switches when the list is closed", () => {
  expect(
    getLayout(844, 390, { isListOpen: false }).areStudyModesCollapsed,
  ).toBe(false);
});

test("a large window docks the controls", () => {
  expect(getLayout(1280, 800).areControlsDocked).toBe(true);
});

test("full screen undocks the controls", () => {
  expect(getLayout(1280, 800, { isFullScreen: true }).areControlsDocked).toBe(
    false,
  );
});

test("audio always docks the controls", () => {
  expect(getLayout(844, 390, { hasVideo: false }).areControlsDocked).toBe(true);
});
