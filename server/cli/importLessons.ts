import { parseConfig } from "../config";
import { prepareDatabase } from "../database/prepareDatabase";
import { BUNDLED_MANIFEST_PATH, readManifest } from "../lessons/lessonManifest";
import { exitWithError } from "../processLifecycle";

const runImport = async (commandArguments: string[]): Promise<void> => {
  if (commandArguments.length !== 1) {
    throw new Error("Usage: npm run lessons:import -- MANIFEST_PATH");
  }
  const [manifestPath] = commandArguments;
  const config = parseConfig(process.env);

  const { collection } = await readManifest(manifestPath);
  if (collection === (await readManifest(BUNDLED_MANIFEST_PATH)).collection) {
    throw new Error(
      `Collection "${collection}" is reserved: the server replaces it at every start`,
    );
  }

  const { lessonCount } = await prepareDatabase(
    config.DATABASE_URL,
    manifestPath,
  );
  console.log(`Collection "${collection}" now has ${lessonCount} lesson(s)`);
};

runImport(process.argv.slice(2)).catch(exitWithError);
