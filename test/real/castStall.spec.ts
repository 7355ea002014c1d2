import { castToTv, seekTv, test } from "../browser/support/cast";
import { pressButton } from "../browser/support/controls";
import { expect } from "../browser/support/fixtures";
import { getMediaPositionMs } from "../browser/support/player";
import { startStreamServer } from "../browser/support/streamServer";

test.use({ entry: "release" });

test("returns to the phone at the position where the TV stalled", async ({
  page,
  tv,
}) => {
  const streamServer = await startStreamServer();
  await page.goto("/stream");
  await page
    .getByRole("textbox", { name: "Web address" })
    .fill(`${streamServer.url}/stall/film.mp4`);
  await pressButton(page, "Play");
  await castToTv(page, tv);
  await seekTv(tv, 80);

  await expect(page.getByText(/Cuewren TV stopped playing/)).toBeVisible({
    timeout: 60_000,
  });
  await expect.poll(() => getMediaPositionMs(page)).toBe(80_000);
  streamServer.stop();
});
