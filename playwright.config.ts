import { defineConfig } from "@playwright/test";

import { getChromiumLaunchOptions } from "./dev/browser/chromium";

export default defineConfig({
  outputDir: "artifacts/playwright",
  testMatch: "**/*.spec.ts",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    serviceWorkers: "block",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: "browser", testDir: "test/browser" },
    { name: "real", testDir: "test/real", timeout: 600_000 },
  ],
});
