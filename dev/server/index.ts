import { parseConfig } from "@/server/config";
import { prepareDatabase } from "@/server/database/prepareDatabase";
import { BUNDLED_MANIFEST_PATH } from "@/server/lessons/lessonManifest";
import { createLogger } from "@/server/logging";
import {
  closeOnTermination,
  describeError,
  exitWithError,
} from "@/server/processLifecycle";
import { startServer } from "@/server/startServer";
import { createConfiguredTranslator } from "@/server/translation/createChatTranslator";

import { createDatabaseIfMissing, getDevDatabaseUrl } from "./localDatabases";
import { BACKEND_PORT } from "../ports";
import { createDevReceiptVerifiers } from "../stand-ins/createDevReceiptVerifiers";
import { createEchoTranslator } from "../stand-ins/createEchoTranslator";

/** An unreachable PostgreSQL is not fatal, because only some routes use the database. */
const prepareDevDatabase = async (databaseUrl: string): Promise<void> => {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    console.warn(
      `PostgreSQL is unavailable (${describeError(error)}), so Practice, translation, casting and subscriptions are off; start it or set DATABASE_URL, then restart.`,
    );
    return;
  }
  await prepareDatabase(databaseUrl, BUNDLED_MANIFEST_PATH);
};

const runDevServer = async (): Promise<void> => {
  const config = parseConfig({
    LOG_LEVEL: "warn",
    TV_DIRECTORY: "dev/public/tv",
    ...process.env,
    DATABASE_URL: getDevDatabaseUrl(),
    PORT: String(BACKEND_PORT),
  });
  await prepareDevDatabase(config.DATABASE_URL);

  const services = {
    translator: createConfiguredTranslator(config) ?? createEchoTranslator(),
    receiptVerifiers: createDevReceiptVerifiers(),
  };
  closeOnTermination(
    await startServer(config, services, createLogger(config.LOG_LEVEL)),
  );
  console.log(`Backend listening on http://localhost:${BACKEND_PORT}`);
};

runDevServer().catch(exitWithError);
