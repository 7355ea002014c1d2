import type { CueContent } from "@/src/data/cue";

/** Prints one JSON line, `{file, cues}` or `{file, error}`. An error sets the exit code to 1. */
export const printCues = async (
  file: string,
  loadCues: () => CueContent[] | Promise<CueContent[]>,
): Promise<void> => {
  try {
    const cues = (await loadCues()).map(({ startMs, endMs, text }) => ({
      startMs,
      endMs,
      text,
    }));
    console.log(JSON.stringify({ file, cues }));
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    console.log(JSON.stringify({ file, error: message }));
    process.exitCode = 1;
  }
};
