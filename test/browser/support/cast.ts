import { type BrowserContext, type Page } from "@playwright/test";

import { getButton, pressButton } from "./controls";
import { test as base, expect } from "./fixtures";

type TvFixtures = {
  /** With "block", the TV has no service worker, as on plain http. */
  tvServiceWorkers: "allow" | "block";
  tvContext: BrowserContext;
  /** Shows a pairing code. */
  tv: Page;
};

export const getPairingCode = (tv: Page) => tv.getByTestId("pairing-code");

export const openTv = async (tvContext: BrowserContext, url = "/tv") => {
  const tv = await tvContext.newPage();
  await tv.goto(url);
  await expect(getPairingCode(tv)).toBeVisible();
  return tv;
};

/** The TV has a browser context of its own, so it shares no storage with the phone. */
export const test = base.extend<TvFixtures>({
  tvServiceWorkers: ["allow", { option: true }],

  tvContext: async ({ browser, baseURL, tvServiceWorkers }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    const context = await browser.newContext({
      baseURL,
      viewport: { width: 1280, height: 720 },
      serviceWorkers: tvServiceWorkers,
    });
    context.on("weberror", (webError) => uncaughtErrors.push(webError.error()));
    await provideFixture(context);
    await context.close();
    expect(uncaughtErrors).toEqual([]);
  },

  tv: async ({ tvContext }, provideFixture) =>
    provideFixture(await openTv(tvContext)),
});

export const submitTvCode = async (phone: Page, code: string) => {
  await phone.getByRole("textbox", { name: "TV code" }).fill(code);
  await pressButton(phone, "Connect");
};

/** Casts the item that is open in the Player, and waits for the remote. */
export const castToTv = async (phone: Page, tv: Page) => {
  await pressButton(phone, "Cast");
  await submitTvCode(phone, await getPairingCode(tv).innerText());
  await expect(getButton(phone, "Disconnect")).toBeVisible();
};

export const expectPaused = (page: Page, isPaused: boolean) =>
  expect(page.locator("video")).toHaveJSProperty("paused", isPaused);

export const pauseTv = async (phone: Page, tv: Page) => {
  await pressButton(phone, "Pause");
  await expectPaused(tv, true);
  await expect(getButton(phone, "Play")).toBeVisible();
};

/** Seeks the TV's media element directly, once the TV has finished its own seek. */
export const seekTv = async (tv: Page, positionSeconds: number) => {
  const video = tv.locator("video");
  await expect(video).toHaveJSProperty("seeking", false);
  await video.evaluate(
    (element: HTMLVideoElement, seconds) => (element.currentTime = seconds),
    positionSeconds,
  );
};
