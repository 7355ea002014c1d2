import { FILE_STORE_CONTRACT } from "../support/fileStoreContract";
import { expect, test } from "./support/fixtures";

for (const { name, run, expected } of FILE_STORE_CONTRACT) {
  test(name, async ({ page }) => {
    await page.goto("/");
    const files = await page.waitForFunction(() => window.services?.files);
    expect(await files.evaluate(run)).toEqual(expected);
  });
}
