import { transformAsync } from "@babel/core";
import { build, type Plugin } from "esbuild";
import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const EXECUTABLES: Partial<Record<NodeJS.Platform, string>> = {
  linux: "linux64-bin/hermes",
  darwin: "osx-bin/hermes",
  win32: "win64-bin/hermes.exe",
};
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/** Globals that React Native's Hermes has and version 0.12 lacks. */
const PRELUDE = `
globalThis.console = { log: print, warn: print, error: print };
globalThis.TextEncoder = function () {};
TextEncoder.prototype.encode = function (text) {
  return Uint8Array.from(unescape(encodeURIComponent(text)), function (character) {
    return character.charCodeAt(0);
  });
};`;

const getExecutablePath = (): string => {
  const executable = EXECUTABLES[process.platform];
  if (!executable)
    throw new Error(
      `hermes-engine-cli has no executable for platform "${process.platform}"`,
    );
  return path.join(
    path.dirname(require.resolve("hermes-engine-cli/package.json")),
    executable,
  );
};

/** Like Metro, prefers `name.native.js` to `name.js`. */
const NATIVE_FILE_PLUGIN: Plugin = {
  name: "native-files",
  setup({ onResolve }) {
    onResolve({ filter: /^\..*\.js$/ }, (request) => {
      const nativePath = path.resolve(
        request.resolveDir,
        request.path.replace(/\.js$/, ".native.js"),
      );
      return existsSync(nativePath) ? { path: nativePath } : null;
    });
  },
};

export const bundleEntry = async (
  entryPath: string,
  plugins: Plugin[] = [],
): Promise<string> => {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    format: "iife",
    target: "es2017",
    // esbuild would turn these literals into RegExp calls, which Babel cannot lower.
    supported: {
      "regexp-lookbehind-assertions": true,
      "regexp-named-capture-groups": true,
      "regexp-unicode-property-escapes": true,
    },
    conditions: ["react-native"],
    logLevel: "error",
    plugins,
  });
  return outputFiles[0].text;
};

/** Hermes 0.12 has no classes or block scope; the preset's default profile lowers both. */
const lowerSyntax = async (code: string): Promise<string> => {
  const result = await transformAsync(code, {
    filename: "bundle.js",
    babelrc: false,
    configFile: false,
    compact: false,
    presets: [
      [
        "babel-preset-expo",
        {
          enableBabelRuntime: false,
          unstable_transformProfile: "default",
          worklets: false,
          reanimated: false,
        },
      ],
    ],
  });
  if (!result?.code)
    throw new Error("Babel produced no output for the Hermes bundle");
  return result.code;
};

/**
 * Runs the TypeScript module at `entryPath` on the Hermes VM and returns its `console.log` output.
 * The VM provides the language only: no React Native, `performance` or `TextDecoder`.
 */
export const runOnHermes = async (entryPath: string): Promise<string> => {
  const code = await lowerSyntax(
    await bundleEntry(entryPath, [NATIVE_FILE_PLUGIN]),
  );
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "cuewren-hermes-"));
  try {
    const scriptPath = path.join(outputDirectory, "bundle.js");
    await writeFile(scriptPath, `${PRELUDE}\n(function () {\n${code}\n})();`);
    const { stdout } = await promisify(execFile)(
      getExecutablePath(),
      ["-O", "-w", scriptPath],
      { maxBuffer: MAX_OUTPUT_BYTES },
    );
    return stdout;
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
};
