import { test as base, expect } from "@playwright/test";

import {
  startTemporaryBackend,
  type TemporaryBackend,
  type TemporaryBackendOptions,
} from "@/dev/server/startTemporaryBackend";

const WEB_DIRECTORIES = { release: "dist/web", test: "test/app/dist" };

type TestOptions = { standIns: string[] };
type WorkerFixtures = {
  entry: keyof typeof WEB_DIRECTORIES;
  backendOptions: TemporaryBackendOptions;
  backend: TemporaryBackend;
};

/**
 * Serves a web build from a real backend. `test.use({ entry: "release" })` selects the release build,
 * and `test.use({ standIns: ["speech"] })` replaces services in the test build.
 */
export const test = base.extend<TestOptions, WorkerFixtures>({
  entry: ["test", { option: true, scope: "worker" }],
  backendOptions: [{}, { option: true, scope: "worker" }],
  standIns: [[], { option: true }],

  backend: [
    async ({ entry, backendOptions }, provideFixture) => {
      const backend = await startTemporaryBackend({
        webDirectory: WEB_DIRECTORIES[entry],
        ...backendOptions,
      });
      await provideFixture(backend);
      await backend.stop();
    },
    { scope: "worker" },
  ],

  baseURL: ({ backend }, provideFixture) => provideFixture(backend.url),

  context: async ({ context, standIns }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    context.on("weberror", (webError) => uncaughtErrors.push(webError.error()));
    await context.addInitScript(
      (names) => Object.assign(window, { standIns: names }),
      standIns,
    );
    await provideFixture(context);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
