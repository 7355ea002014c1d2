import { generateMedia } from "@/dev/fixtures/generateMedia";

import { castToTv, test } from "../browser/support/cast";
import { pressButton } from "../browser/support/controls";
import { expect } from "../browser/support/fixtures";
import { FILM_PATH } from "../browser/support/library";
import { getMediaPositionMs } from "../browser/support/player";

test.use({ entry: "release", tvServiceWorkers: "block" });

const SILENCE_MESSAGE = /^No sound/;

/** Casts a stream, because a local file would be converted on import. */
const castFilm = async ({ page, tv, baseURL }, audioCodec: string) => {
  const url = `${baseURL}/film.mkv`;
  const path = generateMedia(
    `-i ${FILM_PATH} -c:v copy -c:a ${audioCodec} -ar 32000`,
    test.info().outputPath("film.mkv"),
  );
  for (const device of [page, tv])
    await device.route(url, (route) => route.fulfill({ path }));
  await page.goto("/stream");
  await page.getByRole("textbox", { name: "Web address" }).fill(url);
  await pressButton(page, "Play");
  await castToTv(page, tv);
  await expect.poll(() => getMediaPositionMs(tv)).toBeGreaterThan(1000);
};

test("both screens say when the TV cannot decode the sound", async ({
  page,
  tv,
  baseURL,
}) => {
  await castFilm({ page, tv, baseURL }, "ac3");

  await expect(tv.getByText(SILENCE_MESSAGE)).toBeVisible();
  await expect(page.getByText(SILENCE_MESSAGE)).toBeVisible();
});

test("sound that the TV decodes raises no message", async ({
  page,
  tv,
  baseURL,
}) => {
  await castFilm({ page, tv, baseURL }, "flac");

  await expect(tv.getByText(SILENCE_MESSAGE)).toBeHidden();
  await expect(page.getByText(SILENCE_MESSAGE)).toBeHidden();
});
