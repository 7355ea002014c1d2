import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { generateMedia } from "@/dev/fixtures/generateMedia";
import { createNodeFileStore } from "@/dev/node/createNodeFileStore";
import { createNodeMediaToolkit } from "@/dev/node/createNodeMediaToolkit";
import { planConversion } from "@/src/domain/media/conversionPlan";
import { test as base } from "@/test/browser/support/fixtures";

export const IMPLEMENTATIONS = ["browser", "FFmpeg"];

/** The start-up sweep never deletes from this directory, so it cannot race with a test. */
export const getTestUri = (fileName) => `app://models/${fileName}`;

/** `evaluate(callback, argument)` calls `callback(services, argument)` wherever the toolkit lives. */
const createDriver = (evaluate, getScratchPath) => {
  const driver = {
    evaluate,

    async storeFile(filePath) {
      const uri = getTestUri(path.basename(filePath));
      await evaluate(
        ({ files }, [uri, base64]) =>
          files.writeFile(
            uri,
            Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)),
          ),
        [uri, readFileSync(filePath, "base64")],
      );
      return uri;
    },

    generateSource: (fileName, ffmpegOptions) =>
      driver.storeFile(generateMedia(ffmpegOptions, getScratchPath(fileName))),

    /** Returns the path of a copy that the system's FFmpeg can inspect. */
    async exportFile(uri) {
      const base64 = await evaluate(async ({ files }, uri) => {
        const bytes = await files.readFile(uri);
        return btoa(
          Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""),
        );
      }, uri);
      const filePath = getScratchPath(path.basename(uri));
      writeFileSync(filePath, base64, "base64");
      return filePath;
    },

    callToolkit: (method, argument?) =>
      evaluate(
        ({ media }, [method, argument]) => media[method](argument),
        [method, argument],
      ),

    /** Calls a method that writes a file, and returns the path of that file's copy. */
    async writeOutput(method, fileName, request) {
      const outputUri = getTestUri(fileName);
      await driver.callToolkit(method, { ...request, outputUri });
      return driver.exportFile(outputUri);
    },

    async buildConversionRequest(sourceUri) {
      const probe = await driver.callToolkit("probeMedia", sourceUri);
      const capabilities = await driver.callToolkit("getPlaybackCapabilities");
      return { sourceUri, probe, plan: planConversion(probe, capabilities) };
    },

    async decodeSamples(source): Promise<number[]> {
      const json = await evaluate(
        async ({ media }, source) => {
          const chunks = [];
          for await (const chunk of media.decodeAudio(source))
            chunks.push([...chunk]);
          return JSON.stringify(chunks.flat());
        },
        { audioTrackIndex: 0, startMs: 0, ...source },
      );
      return JSON.parse(json);
    },
  };
  return driver;
};

export const test = base.extend<{
  implementation: string;
  toolkit: ReturnType<typeof createDriver>;
}>({
  implementation: ["browser", { option: true }],

  toolkit: async ({ implementation, page }, provideFixture, testInfo) => {
    let evaluate;
    if (implementation === "browser") {
      await page.goto("/");
      const services = await page.evaluateHandle("window.services");
      evaluate = (callback, argument) => services.evaluate(callback, argument);
    } else {
      const files = createNodeFileStore(testInfo.outputPath("store"));
      const services = { files, media: createNodeMediaToolkit(files) };
      evaluate = async (callback, argument) => callback(services, argument);
    }
    await provideFixture(
      createDriver(evaluate, (fileName) => testInfo.outputPath(fileName)),
    );
  },
});
