import { execFileSync } from "node:child_process";
import { appendFileSync, cpSync } from "node:fs";
import path from "node:path";

import { startTemporaryBackend } from "@/dev/server/startTemporaryBackend";

import { getChapterButton, openAudiobook } from "./support/audiobook";
import { expect, test } from "./support/fixtures";
import { FILM_PATH, importFiles, openItem } from "./support/library";
import { getMediaPositionMs } from "./support/player";
import {
  installServiceWorkerUpdate,
  waitForServiceWorker,
} from "./support/serviceWorker";

test.use({ entry: "release", serviceWorkers: "allow" });

test.describe("after one visit", () => {
  test.beforeEach(async ({ page }) => {
    await page.goto("/");
    await waitForServiceWorker(page);
  });

  test.afterEach(({ backend }) => backend.resume());

  test("the app opens, imports and plays without its server", async ({
    page,
    backend,
  }) => {
    await backend.suspend();
    await page.reload();
    await importFiles(page, [FILM_PATH]);
    await openItem(page, "film");
    await page.reload();
    await expect.poll(() => getMediaPositionMs(page)).toBeGreaterThan(0);
  });

  test("an import reads chapters without the server", async ({
    page,
    backend,
  }) => {
    await backend.suspend();
    await openAudiobook(page);
    await expect(getChapterButton(page)).toContainText("Ankunft");
  });

  test("the cached app is still cross-origin isolated", async ({
    page,
    backend,
  }) => {
    await backend.suspend();
    await page.reload();
    expect(await page.evaluate(() => crossOriginIsolated)).toBe(true);
  });

  test("neither API responses nor WebAssembly engines are cached", async ({
    page,
  }) => {
    const cachedUrls = await page.evaluate(async () => {
      await Promise.all([fetch("/practice"), fetch("/models")]);
      const urls = [];
      for (const name of await caches.keys())
        for (const request of await (await caches.open(name)).keys())
          urls.push(request.url);
      return urls;
    });
    expect(cachedUrls).toContainEqual(expect.stringContaining("/index.html"));
    expect(
      cachedUrls.filter((url) => /\/practice|\/models|\.wasm/.test(url)),
    ).toEqual([]);
  });

  test("the backend's own addresses do not open the app", async ({ page }) => {
    const response = await page.goto("/models");
    expect(response.headers()["content-type"]).toContain("application/json");
  });
});

test("a new release replaces the cached one once the app has been closed", async ({
  page,
}, testInfo) => {
  const webDirectory = testInfo.outputPath("web");
  cpSync("dist/web", webDirectory, { recursive: true });
  const backend = await startTemporaryBackend({ webDirectory });
  try {
    await page.goto(backend.url);
    await waitForServiceWorker(page);
    appendFileSync(
      path.join(webDirectory, "index.html"),
      "<!-- second release -->",
    );
    execFileSync("npx", ["tsx", "scripts/buildServiceWorker.ts", webDirectory]);
    const newWorker = await installServiceWorkerUpdate(page);

    // Reopening the app before the new worker is active would keep the old one in control.
    await page.goto("about:blank");
    await expect
      .poll(() => newWorker.evaluate("serviceWorker.state"))
      .toBe("activated");

    const response = await page.goto(backend.url);
    expect(await response.text()).toContain("second release");
  } finally {
    await backend.stop();
  }
});
