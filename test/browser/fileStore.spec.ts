import { FILE_STORE_CONTRACT } from "../support/fileStoreContract";
import { expect, test } from "./support/fixtures";

const deleteAllFiles = async (files) => {
  for (const directory of ["clips", "media"]) {
    for (const uri of await files.listFiles(directory))
      await files.deleteFile(uri);
  }
};

const setQuota = async (page, quotaSize) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Storage.overrideQuotaForOrigin", {
    origin: new URL(page.url()).origin,
    quotaSize,
  });
};

test("the browser FileStore fulfils the contract", async ({ page }) => {
  // A second holder of the instance lock disables the start-up sweep, which would delete the files.
  await page.addInitScript(() => {
    void navigator.locks.request(
      "cuewren-instance",
      { mode: "shared" },
      () => new Promise(() => undefined),
    );
  });
  await page.goto("/");
  const files = await page.waitForFunction(() => window.services?.files);
  for (const { name, run, expected } of FILE_STORE_CONTRACT) {
    await test.step(name, async () => {
      await files.evaluate(deleteAllFiles);
      expect.soft(await files.evaluate(run)).toEqual(expected);
    });
  }
});

test("closing a writer after the quota is exceeded reports the full storage", async ({
  page,
}) => {
  await page.goto("/");
  const files = await page.waitForFunction(() => window.services?.files);
  await setQuota(page, 1_000_000);
  const write = files.evaluate(async (fileStore) => {
    const writer = await fileStore.openWriter("app://models/large.bin");
    try {
      await writer.writeBytes(new Uint8Array(2_000_000));
    } finally {
      await writer.close();
    }
  });
  await expect(write).rejects.toThrow("Not enough storage");
});

test("a copy that exceeds the quota is refused before it makes progress", async ({
  playwright,
  baseURL,
}, testInfo) => {
  // The default context keeps files in memory, where resizing a file is not checked against the quota.
  const context = await playwright.chromium.launchPersistentContext(
    testInfo.outputPath("profile"),
    { baseURL },
  );
  const page = await context.newPage();
  await page.goto("/");
  const files = await page.waitForFunction(() => window.services?.files);
  await files.evaluate((fileStore) =>
    fileStore.writeFile("app://models/source.bin", new Uint8Array(8_000_000)),
  );
  await setQuota(page, 14_000_000);
  const outcome = await files.evaluate(async (fileStore) => {
    const fractions = [];
    const message = await fileStore
      .copyFile("app://models/source.bin", "app://models/copy.bin", {
        onProgress: (fraction) => fractions.push(fraction),
      })
      .catch((error) => error.message);
    return { message, fractions };
  });
  await context.close();
  expect(outcome).toEqual({ message: "Not enough storage", fractions: [] });
});
