import { mkdtempSync, rmSync } from "node:fs";
import os from "node:os";
import path from "node:path";

const directories: string[] = [];

afterAll(() =>
  directories.forEach((directory) =>
    rmSync(directory, { recursive: true, force: true }),
  ),
);

/** Creates a directory that is removed after the current Jest test file. */
export const createTemporaryDirectory = () => {
  const directory = mkdtempSync(path.join(os.tmpdir(), "cuewren-test-"));
  directories.push(directory);
  return directory;
};
