import { build } from "esbuild";
import { readdir } from "node:fs/promises";
import path from "node:path";

import type { AssetBuilder } from "../buildAssets";

const ADAPTERS_DIRECTORY = "adapters/browser";

/** Bundles each `NAME.worker.ts` of the browser adapters as the module worker `/workers/NAME.worker.js`. */
const bundleWorkers: AssetBuilder = async (publicDirectory) => {
  const filePaths = await readdir(ADAPTERS_DIRECTORY, { recursive: true });
  await build({
    entryPoints: filePaths
      .filter((filePath) => filePath.endsWith(".worker.ts"))
      .map((filePath) => path.join(ADAPTERS_DIRECTORY, filePath)),
    outdir: path.join(publicDirectory, "workers"),
    entryNames: "[name]",
    external: ["node:*", "module", "worker_threads"],
    bundle: true,
    splitting: true,
    format: "esm",
    target: "es2022",
    minify: true,
  });
};

export default bundleWorkers;
