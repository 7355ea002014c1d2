import type { Logger } from "pino";

import type { ServerConfig } from "./config";
import type { PooledDatabase } from "./database/connection";
import type { ReceiptVerifiers } from "./entitlement/receiptVerifier";
import type { RateLimiters } from "./http/rateLimits";
import type { Translator } from "./translation/translator";

/** The services outside the server. An entry point supplies them. */
export type ExternalServices = {
  /** Null when no engine is configured. */
  translator: Translator | null;
  receiptVerifiers: ReceiptVerifiers;
};

/** The argument of every router factory. */
export type ServerContext = ExternalServices & {
  config: ServerConfig;
  database: PooledDatabase;
  logger: Logger;
  rateLimiters: RateLimiters;
};
