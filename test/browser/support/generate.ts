import type { Page } from "@playwright/test";

import { pressButton } from "./controls";
import { importFiles, openItem } from "./library";

/** Imports a file, whose name without the extension is `title`, and opens Generate from its empty subtitle list. */
export const openGenerateScreen = async (
  page: Page,
  filePath: string,
  title: string,
) => {
  await page.goto("/");
  await importFiles(page, [filePath]);
  await openItem(page, title);
  await pressButton(page, "Generate");
  await page.waitForURL(/\/generate$/);
};

export const getHeading = (page: Page, name: string) =>
  page.getByRole("heading", { name });

export const getGeneratedLines = (page: Page) =>
  page.getByTestId("generated-line");

/** Reads the stored values whose keys start with `prefix`, in key order. It needs the test entry. */
export const readStoredValues = (page: Page, prefix: string) =>
  page.evaluate(async (keyPrefix) => {
    const { keyValueStore } = window.services;
    const keys = (await keyValueStore.getAllKeys())
      .filter((key) => key.startsWith(keyPrefix))
      .sort();
    const values = await keyValueStore.getMany(keys);
    return keys.map((key) => JSON.parse(values[key]));
  }, prefix);

/** Until the page reloads, a job waits after its first cues until it is cancelled. It needs the test entry. */
export const suspendJobsAfterFirstCues = (page: Page) =>
  page.evaluate(() => {
    const { transcriber } = window.services;
    const { run } = transcriber;
    transcriber.run = (mediaUri, model, language, onProgress, options) =>
      run(mediaUri, model, language, onProgress, {
        ...options,
        async onCheckpoint(checkpoint) {
          await options.onCheckpoint(checkpoint);
          if (checkpoint.cues.length === 0) return;
          await new Promise((resolve) =>
            options.signal.addEventListener("abort", resolve),
          );
        },
      });
  });
