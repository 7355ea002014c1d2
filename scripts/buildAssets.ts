import { mkdir, readdir, rm } from "node:fs/promises";
import path from "node:path";
import { pathToFileURL } from "node:url";

/** The default export of each file in `scripts/assets`. Expo serves `publicDirectory` at the site root. */
export type AssetBuilder = (publicDirectory: string) => Promise<void>;

const BUILDERS_DIRECTORY = path.join(__dirname, "assets");

/** Generates the static files that the web app loads outside Metro's bundle. */
const buildAssets = async (projectRoot: string): Promise<void> => {
  const publicDirectory = path.resolve(projectRoot, "public");
  await rm(publicDirectory, { recursive: true, force: true });
  await mkdir(publicDirectory);
  for (const fileName of await readdir(BUILDERS_DIRECTORY)) {
    const module: { default: AssetBuilder } = await import(
      pathToFileURL(path.join(BUILDERS_DIRECTORY, fileName)).href
    );
    await module.default(publicDirectory);
  }
};

void buildAssets(process.argv[2] ?? ".");
