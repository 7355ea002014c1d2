import type { Page } from "@playwright/test";

import { pressButton } from "./controls";
import { importFiles, openItem } from "./library";

/** Imports `filePath`, whose name without the extension is `title`, and opens its Generate screen. */
export const openGenerateScreen = async (page: Page, filePath: string, title: string) => {
  await importFiles(page, [filePath]);
  await openItem(page, title);
  await page.goto(`${page.url()}/generate`);
};

export const getHeading = (page: Page, name: string) => page.getByRole("heading", { name });
