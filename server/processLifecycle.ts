import once from "lodash/once";

import type { RunningServer } from "./startServer";

/** The app aborts a request after 15 s, so a longer wait would serve no API request. */
const SHUTDOWN_GRACE_PERIOD_MS = 15_000;

export const closeOnTermination = (server: RunningServer): void => {
  // Ctrl+C arrives more than once when a parent process forwards it.
  const closeServer = once(async () => {
    await server.close(SHUTDOWN_GRACE_PERIOD_MS);
    // A model download or an unanswered store request would keep the process alive.
    process.exit(0);
  });
  process.on("SIGINT", closeServer);
  process.on("SIGTERM", closeServer);
};

/** Joins the messages of `error` and its causes. */
export const describeError = (error: unknown): string => {
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join("; ");
  }
  if (!(error instanceof Error)) return String(error);
  return error.cause
    ? `${error.message}: ${describeError(error.cause)}`
    : error.message;
};

export const exitWithError = (error: unknown): never => {
  console.error(describeError(error));
  process.exit(1);
};
