import { writeFileSync } from "node:fs";
import path from "node:path";

import { LINKING } from "@/app/linking";
import {
  startTemporaryBackend,
  type TemporaryBackend,
} from "@/dev/server/startTemporaryBackend";
import { FIXTURE_MANIFEST_PATH } from "@/test/support/server/backends";
import { createTemporaryDirectory } from "@/test/support/temporaryDirectory";

const INDEX_HTML = "<!doctype html><title>Cuewren</title>";
const BUNDLE_NAME = `index-${"a".repeat(32)}.js`;
const NAVIGATION = { headers: { Accept: "text/html,*/*;q=0.8" } };

type ScreenConfig = string | { path?: string; screens?: object };

const listScreenPaths = (config: ScreenConfig): string[] => {
  if (typeof config === "string") return [config];
  if (config.path) return [config.path];
  return Object.values(config.screens ?? {}).flatMap(listScreenPaths);
};

let backend: TemporaryBackend;

const fetchHeaders = async (urlPath: string, init?: RequestInit) =>
  Object.fromEntries((await fetch(`${backend.url}/${urlPath}`, init)).headers);

beforeAll(async () => {
  const webDirectory = createTemporaryDirectory();
  writeFileSync(path.join(webDirectory, "index.html"), INDEX_HTML);
  writeFileSync(path.join(webDirectory, BUNDLE_NAME), "void 0;".repeat(1000));
  writeFileSync(path.join(webDirectory, "speech.worker.js"), "");
  backend = await startTemporaryBackend({
    webDirectory,
    lessonManifestPath: FIXTURE_MANIFEST_PATH,
  });
});
afterAll(() => backend.stop());

test.each(listScreenPaths(LINKING.config!))(
  "serves the app for a navigation to /%s",
  async (screenPath) => {
    const response = await fetch(`${backend.url}/${screenPath}`, NAVIGATION);

    expect(await response.text()).toBe(INDEX_HTML);
  },
);

test("responds 404 to a missing script", async () => {
  expect((await fetch(`${backend.url}/missing.js`)).status).toBe(404);
});

test("compresses a bundle", async () => {
  expect((await fetchHeaders(BUNDLE_NAME))["content-encoding"]).toBe("gzip");
});

test.each([
  [BUNDLE_NAME, "public, max-age=31536000, immutable"],
  ["speech.worker.js", "no-cache"],
  ["settings", "no-cache"],
])("serves %s with Cache-Control: %s", async (urlPath, expectedHeader) => {
  expect((await fetchHeaders(urlPath, NAVIGATION))["cache-control"]).toBe(
    expectedHeader,
  );
});

test("makes the page cross-origin isolated", async () => {
  expect(await fetchHeaders("")).toMatchObject({
    "cross-origin-opener-policy": "same-origin",
    "cross-origin-embedder-policy": "credentialless",
  });
});

test.each([
  ["", "'wasm-unsafe-eval'"],
  ["speech.worker.js", "'unsafe-eval'"],
])(
  "limits the scripts of /%s to its origin, blobs and %s",
  async (urlPath, evalSource) => {
    expect((await fetchHeaders(urlPath))["content-security-policy"]).toContain(
      `script-src 'self' blob: ${evalSource};`,
    );
  },
);
