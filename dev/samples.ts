import { existsSync } from "node:fs";
import path from "node:path";

/** Returns the absolute path of a public sample file. Samples are not part of this repository. */
export const getSamplePath = (relativePath: string): string => {
  const samplePath = path.resolve(
    process.env.SAMPLES_DIR ?? "../shared/samples",
    relativePath,
  );
  if (!existsSync(samplePath))
    throw new Error(
      `Sample "${relativePath}" is missing; set SAMPLES_DIR to the samples directory`,
    );
  return samplePath;
};
