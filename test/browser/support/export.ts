import type { Page } from "@playwright/test";
import { readFile } from "node:fs/promises";

import { pressButton } from "./controls";

/** Presses `format` on the Export screen and returns the downloaded file. */
export const downloadExport = async (page: Page, format: string) => {
  const pendingDownload = page.waitForEvent("download", { timeout: 0 });
  await pressButton(page, format);
  const download = await pendingDownload;
  return {
    fileName: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
};
