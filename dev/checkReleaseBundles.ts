import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const PLATFORMS = ["android", "ios", "web"];
const NON_RELEASE_SOURCE =
  /^\/?(dev|test)\/|^(?!.*node_modules).*\.test\.tsx?$/;

const listBundledSources = (bundleDirectory: string): string[] =>
  readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) =>
        JSON.parse(readFileSync(path.join(bundleDirectory, fileName), "utf8"))
          .sources,
    );

/** Reads the source maps in `exportDirectory` and throws if a bundle contains dev or test code. */
const checkReleaseBundles = (exportDirectory: string): void => {
  for (const platform of PLATFORMS) {
    const sources = listBundledSources(
      path.join(exportDirectory, "_expo/static/js", platform),
    );
    if (!sources.some((source) => /^\/?app\/App\.tsx$/.test(source))) {
      throw new Error(`The ${platform} source maps do not list app/App.tsx`);
    }
    const nonReleaseSources = sources.filter((source) =>
      NON_RELEASE_SOURCE.test(source),
    );
    if (nonReleaseSources.length > 0) {
      throw new Error(
        `The ${platform} bundle contains ${nonReleaseSources.join(", ")}`,
      );
    }
    console.log(
      `${platform}: ${sources.length} modules, none from dev/ or test/`,
    );
  }
};

checkReleaseBundles(process.argv[2]);
