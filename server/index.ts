import { parseConfig } from "./config";
import { prepareDatabase } from "./database/prepareDatabase";
import { createConfiguredVerifiers } from "./entitlement/createConfiguredVerifiers";
import { BUNDLED_MANIFEST_PATH } from "./lessons/lessonManifest";
import { createLogger } from "./logging";
import { closeOnTermination, exitWithError } from "./processLifecycle";
import { startServer } from "./startServer";
import { createConfiguredTranslator } from "./translation/createChatTranslator";

const runServer = async (): Promise<void> => {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const translator = createConfiguredTranslator(config);
  const receiptVerifiers = createConfiguredVerifiers(config);
  const optionalServices = { translator, ...receiptVerifiers };
  for (const [name, service] of Object.entries(optionalServices)) {
    if (!service) logger.warn({ service: name }, "Service is not configured");
  }

  await prepareDatabase(config.DATABASE_URL, BUNDLED_MANIFEST_PATH);
  closeOnTermination(
    await startServer(config, { translator, receiptVerifiers }, logger),
  );
};

runServer().catch(exitWithError);
