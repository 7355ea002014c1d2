import { getChromiumLaunchOptions } from "@/dev/browser/chromium";

import { expect, test } from "./support/fixtures";

const COPY_COUNT = 30;
const { args, ...launchOptions } = getChromiumLaunchOptions();

test.use({
  launchOptions: {
    ...launchOptions,
    args: [...args, "--js-flags=--expose-gc"],
  },
});

const collectGarbageDuringOpen = () => {
  const { createSyncAccessHandle } = FileSystemFileHandle.prototype;
  FileSystemFileHandle.prototype.createSyncAccessHandle = function () {
    void gc({ type: "major", execution: "async" });
    return createSyncAccessHandle.call(this);
  };
};

test("a copy finishes when its worker collects garbage while opening the file", async ({
  page,
}) => {
  await page.route("**/workers/fileCopy.worker.js", async (route) => {
    const response = await route.fetch();
    const body = `(${collectGarbageDuringOpen})();${await response.text()}`;
    await route.fulfill({ response, body });
  });
  await page.goto("/");

  const fileUris = await page.evaluate(async (copyCount) => {
    const { files } = window.services;
    await files.writeFile("app://models/source", Uint8Array.of(1));
    for (let index = 0; index < copyCount; index++)
      await files.copyFile("app://models/source", `app://models/${index}`);
    return files.listFiles("models");
  }, COPY_COUNT);

  expect(fileUris).toHaveLength(COPY_COUNT + 1);
});
