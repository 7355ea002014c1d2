import { execFileSync } from "node:child_process";
import path from "node:path";

/** Runs a Python script of this directory with the interpreter named by PYTHON and returns its output. */
export const runAnkiScript = (fileName: string, args: string[]): string => {
  const interpreter = process.env.PYTHON ?? "python3";
  try {
    return execFileSync(
      interpreter,
      [path.join(__dirname, fileName), ...args],
      {
        encoding: "utf8",
        maxBuffer: Infinity,
      },
    );
  } catch (cause) {
    throw new Error(
      `${fileName} failed. It needs the PyPI packages anki and genanki in PYTHON (${interpreter})`,
      { cause },
    );
  }
};
