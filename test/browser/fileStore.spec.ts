import { FILE_STORE_CONTRACT } from "../support/fileStoreContract";
import { expect, test } from "./support/fixtures";

const deleteAllFiles = async (files) => {
  for (const directory of ["clips", "media"]) {
    for (const uri of await files.listFiles(directory))
      await files.deleteFile(uri);
  }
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
