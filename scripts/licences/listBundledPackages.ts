import { build } from "esbuild";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import os from "node:os";
import path from "node:path";

const PACKAGE_DIRECTORY =
  /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;

const listFiles = (directory: string, suffix: string): string[] =>
  readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((filePath) => filePath.endsWith(suffix))
    .map((filePath) => path.join(directory, filePath));

/** Exports the Android, iOS and web release bundles and lists the sources in their source maps. */
const listMetroSources = (): string[] => {
  const outputDirectory = mkdtempSync(
    path.join(os.tmpdir(), "cuewren-licences-"),
  );
  try {
    execFileSync(
      "npx",
      [
        "expo",
        "export",
        "--source-maps",
        "--no-bytecode",
        "--output-dir",
        outputDirectory,
      ],
      { stdio: ["ignore", "ignore", "inherit"] },
    );
    return listFiles(outputDirectory, ".map").flatMap(
      (mapPath): string[] => JSON.parse(readFileSync(mapPath, "utf8")).sources,
    );
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
};

const listWorkerAndTvSources = async (): Promise<string[]> => {
  const { metafile } = await build({
    entryPoints: [
      ...listFiles("adapters/browser", ".worker.ts"),
      "tv/index.ts",
    ],
    external: ["node:*", "module", "worker_threads"],
    bundle: true,
    format: "esm",
    outdir: "workers",
    write: false,
    metafile: true,
  });
  return Object.keys(metafile.inputs);
};

/** Returns the directory of every npm package that contributes code to a release bundle. */
export const listBundledPackageDirectories = async (): Promise<string[]> => {
  const sources = [...listMetroSources(), ...(await listWorkerAndTvSources())];
  return [
    ...new Set(
      sources.flatMap((source) => PACKAGE_DIRECTORY.exec(source)?.[0] ?? []),
    ),
  ];
};
