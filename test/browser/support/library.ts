import { expect, type Page } from "@playwright/test";
import { readFileSync } from "node:fs";
import path from "node:path";

import { getButton, pickFiles, pressButton } from "./controls";

export const FILM_PATH = path.join(__dirname, "../../fixtures/film.mp4");

/** An in-memory file for `importFiles`. Without `content` it holds the fixture film. */
export const buildFile = (
  name: string,
  content: string | Buffer = readFileSync(FILM_PATH),
) => ({
  name,
  mimeType: "application/octet-stream",
  buffer: Buffer.from(content),
});

export const getLibraryRows = (page: Page) => page.getByTestId("library-row");

/** Imports paths or `buildFile` results from the Library tab, and waits until the import has ended. */
export const importFiles = async (
  page: Page,
  files: Parameters<typeof pickFiles>[2],
) => {
  await expect(getButton(page, "Import")).toBeEnabled();
  // A short import can start and end between two polls, so its progress bar is observed in the page.
  const observation = await page.evaluateHandle(() => ({
    importEnded: new Promise<void>((resolve) => {
      let hasStarted = false;
      new MutationObserver((_mutations, observer) => {
        if (document.querySelector("[data-testid=import-progress]")) {
          hasStarted = true;
        } else if (hasStarted) {
          observer.disconnect();
          resolve();
        }
      }).observe(document.body, { childList: true, subtree: true });
    }),
  }));
  await pickFiles(page, "Import", files);
  await observation.evaluate(({ importEnded }) => importEnded);
};

/** Opens the Player for the item with `title`, which is its file name without the extension. */
export const openItem = async (page: Page, title: string) => {
  await pressButton(getLibraryRows(page), title);
  await page.waitForURL(/\/watch\//);
};
