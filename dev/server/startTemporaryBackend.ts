import { type Environment, parseConfig } from "@/server/config";
import { prepareDatabase } from "@/server/database/prepareDatabase";
import { BUNDLED_MANIFEST_PATH } from "@/server/lessons/lessonManifest";
import { createLogger } from "@/server/logging";
import type { ExternalServices } from "@/server/serverContext";
import { type RunningServer, startServer } from "@/server/startServer";
import path from "node:path";
import type { Logger } from "pino";

import { createTemporaryDatabase } from "./localDatabases";
import { createDevReceiptVerifiers } from "../stand-ins/createDevReceiptVerifiers";
import { createEchoTranslator } from "../stand-ins/createEchoTranslator";

export type InstanceOptions = Partial<ExternalServices> & {
  webDirectory?: string;
  speechModelDirectory?: string;
  /** Server settings by environment variable name. */
  settings?: Environment;
  logger?: Logger;
};

export type TemporaryBackendOptions = InstanceOptions & {
  /** Defaults to the bundled lessons. */
  lessonManifestPath?: string;
};

export type TemporaryBackend = {
  url: string;
  databaseUrl: string;
  /** Closes the port and every connection. The database is kept. */
  suspend(): Promise<void>;
  /** Starts a new instance on the same port and database. */
  resume(): Promise<void>;
  /** Closes the port and drops the database. */
  stop(): Promise<void>;
};

/** With SPEECH_MODEL_DIR set, even to a missing directory, the server never contacts a model publisher. */
const MISSING_MODEL_DIRECTORY = path.join(__dirname, "missing-speech-models");

/** Starts the real server on loopback. The dev store and the echoing translator are the defaults. */
export const startLoopbackInstance = (
  databaseUrl: string,
  port: number,
  {
    webDirectory,
    speechModelDirectory = MISSING_MODEL_DIRECTORY,
    settings,
    logger = createLogger("silent"),
    translator = createEchoTranslator(),
    receiptVerifiers = createDevReceiptVerifiers(),
  }: InstanceOptions = {},
): Promise<RunningServer> => {
  const config = parseConfig({
    WEB_DIRECTORY: webDirectory,
    SPEECH_MODEL_DIR: speechModelDirectory,
    ...settings,
    DATABASE_URL: databaseUrl,
    HOST: "127.0.0.1",
    PORT: String(port),
  });
  return startServer(config, { translator, receiptVerifiers }, logger);
};

/** Starts a backend for a test or benchmark, on a free port and a new database. */
export const startTemporaryBackend = async ({
  lessonManifestPath = BUNDLED_MANIFEST_PATH,
  ...instanceOptions
}: TemporaryBackendOptions = {}): Promise<TemporaryBackend> => {
  const database = await createTemporaryDatabase();
  let server: RunningServer | undefined;
  let port = 0;

  const resume = async (): Promise<void> => {
    server ??= await startLoopbackInstance(database.url, port, instanceOptions);
    port = server.port;
  };
  const suspend = async (): Promise<void> => {
    const closingServer = server;
    server = undefined;
    await closingServer?.close(0);
  };
  const stop = async (): Promise<void> => {
    await suspend();
    await database.drop();
  };

  try {
    await prepareDatabase(database.url, lessonManifestPath);
    await resume();
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    url: `http://127.0.0.1:${port}`,
    databaseUrl: database.url,
    suspend,
    resume,
    stop,
  };
};
