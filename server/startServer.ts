import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import type { Logger } from "pino";

import type { ServerConfig } from "./config";
import { createApp } from "./createApp";
import { openDatabasePool } from "./database/connection";
import { createRateLimiters } from "./http/rateLimits";
import type { ExternalServices } from "./serverContext";

export type RunningServer = {
  port: number;
  /** Stops listening, waits up to `gracePeriodMs` for active requests, then closes the database pool. */
  close(gracePeriodMs: number): Promise<void>;
};

/** Exceeds the 60 s idle timeout of common load balancers, which must close a connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const REQUEST_TIMEOUT_MS = 30_000;
const IDLE_CHECK_INTERVAL_MS = 50;

const drainConnections = async (
  httpServer: Server,
  gracePeriodMs: number,
): Promise<void> => {
  // close() leaves a keep-alive connection open if it becomes idle after the call.
  const idleCheck = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const deadline = setTimeout(
    () => httpServer.closeAllConnections(),
    gracePeriodMs,
  );
  await once(httpServer.close(), "close");
  clearInterval(idleCheck);
  clearTimeout(deadline);
};

/** Starts one instance. It expects that `prepareDatabase` has run. */
export const startServer = async (
  config: ServerConfig,
  services: ExternalServices,
  logger: Logger,
): Promise<RunningServer> => {
  const database = openDatabasePool(config.DATABASE_URL, logger);
  const rateLimiters = createRateLimiters(database.$client, config);
  const httpServer = createServer(
    {
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      requestTimeout: REQUEST_TIMEOUT_MS,
    },
    createApp({ ...services, config, database, logger, rateLimiters }),
  );
  await once(httpServer.listen(config.PORT, config.HOST), "listening");
  const { port } = httpServer.address() as AddressInfo;
  logger.info({ port }, "Server listening");

  return {
    port,
    async close(gracePeriodMs) {
      await drainConnections(httpServer, gracePeriodMs);
      await database.$client.end();
      logger.info("Server closed");
    },
  };
};
