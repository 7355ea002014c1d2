import { printCues } from "./printCues";
import { readCuesFromFile } from "./readCuesFromFile";

const printFiles = async (files: string[]): Promise<void> => {
  for (const file of files) await printCues(file, () => readCuesFromFile(file));
};

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error("Usage: npm run -s cues -- FILE...");
  process.exitCode = 2;
}
void printFiles(files);
