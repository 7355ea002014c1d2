import { build, type BuildOptions } from "esbuild";
import path from "node:path";

import type { AssetBuilder } from "../buildAssets";

/** Bundles Cuewren for TV into the directory that the backend serves at /tv. */
const bundleTv: AssetBuilder = async (publicDirectory) => {
  const options: BuildOptions = {
    outdir: path.join(publicDirectory, "tv"),
    entryNames: "[name]",
    // The engines of 2020 TVs: Chromium 68 in webOS 5 and Chromium 69 in Tizen 5.5.
    target: "chrome68",
    bundle: true,
    minify: true,
  };
  await build({
    ...options,
    entryPoints: ["tv/index.html", "tv/index.ts", "tv/styles/styles.css"],
    loader: { ".html": "copy", ".svg": "dataurl" },
    format: "esm",
    splitting: true,
  });
  // Those engines cannot run a service worker as a module.
  await build({ ...options, entryPoints: ["tv/media/fileServiceWorker.ts"] });
};

export default bundleTv;
