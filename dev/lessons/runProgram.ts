import { execFile } from "node:child_process";
import { promisify } from "node:util";

const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

/** Runs `program` from PATH without a shell and returns its standard output. */
export const runProgram = async (
  program: string,
  args: string[],
  workingDirectory: string,
): Promise<Buffer> => {
  const { stdout } = await promisify(execFile)(program, args, {
    cwd: workingDirectory,
    encoding: "buffer",
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
};
