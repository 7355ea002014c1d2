import { readCuesFromFile } from "./readCuesFromFile";

const printCues = (file: string): void => {
  try {
    const cues = readCuesFromFile(file).map(({ startMs, endMs, text }) => ({
      startMs,
      endMs,
      text,
    }));
    console.log(JSON.stringify({ file, cues }));
  } catch (error) {
    console.log(
      JSON.stringify({
        file,
        error: error instanceof Error ? error.message : String(error),
      }),
    );
    process.exitCode = 1;
  }
};

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error("Usage: npm run -s cues -- FILE...");
  process.exitCode = 2;
}
files.forEach(printCues);
