import type { Page } from "@playwright/test";
import { ALL_FORMATS, BufferSource, Input } from "mediabunny";
import { readFileSync } from "node:fs";

import { pressButton } from "./controls";

/** Presses a button that shares a media file, and describes the download. */
export const downloadMedia = async (page: Page, buttonName: string) => {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, buttonName),
  ]);
  const input = new Input({
    formats: ALL_FORMATS,
    source: new BufferSource(readFileSync(await download.path())),
  });
  const tracks = await input.getTracks();
  return {
    fileName: download.suggestedFilename(),
    codecs: await Promise.all(tracks.map((track) => track.getCodec())),
    durationMs: (await input.computeDuration()) * 1000,
  };
};
