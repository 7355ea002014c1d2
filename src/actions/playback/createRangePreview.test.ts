import { createPlaybackContext } from "@/test/support/createPlaybackContext";

import { createRangePreview } from "./createRangePreview";

beforeEach(() => jest.useFakeTimers({ doNotFake: ["queueMicrotask"] }));
afterEach(() => jest.useRealTimers());

const playRange = async (options = {}) => {
  const fixture = await createPlaybackContext(options);
  createRangePreview(fixture.context, "media-1").playRange({
    startMs: 10_000,
    endMs: 12_000,
  });
  await jest.advanceTimersByTimeAsync(5000);
  return fixture;
};

test("a range stops at its end", async () => {
  const { getPlayer } = await playRange();
  expect(getPlayer().isPlaying).toBe(false);
  expect(getPlayer().getPositionMs()).toBeCloseTo(12_000, -1);
});

test("a preview does not change the item's progress", async () => {
  const { getItem } = await playRange();
  expect(getItem()).toMatchObject({ lastPositionMs: 0, lastPlayedAt: null });
});

test("a missing file is reported in a toast", async () => {
  const { context } = await playRange({ fileSize: null });
  expect(context.toasts.getState().toast.message).toBe("Can't find this file");
});
