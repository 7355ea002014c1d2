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

/** An SRT file with one cue that lasts for the whole fixture film. */
export const buildSubtitleFile = (name: string, text = "line") =>
  buildFile(name, `1\n00:00:00,000 --> 00:01:30,000\n${text}\n`);

/** Presses `option` in the menu of a library item or stream. */
export const chooseItemOption = async (
  page: Page,
  title: string,
  option: string,
) => {
  await pressButton(page, `Options for ${title}`);
  await pressButton(page, option);
};

export const submitName = async (page: Page, name: string) => {
  const field = page.getByRole("textbox", { name: "Name" });
  await field.fill(name);
  await field.press("Enter");
};

/** Lists a directory of the origin private file system. */
export const listStoredFiles = (page: Page, directory: string) =>
  page.evaluate(async (name) => {
    const root = await navigator.storage.getDirectory();
    return Array.fromAsync(
      (await root.getDirectoryHandle(name, { create: true })).keys(),
    );
  }, directory);
