import type { Express } from "express";
import { once } from "node:events";
import type { AddressInfo } from "node:net";

import {
  type InstanceOptions,
  startLoopbackInstance,
  startTemporaryBackend,
  type TemporaryBackendOptions,
} from "@/dev/server/startTemporaryBackend";
import { runWithConnection } from "@/server/database/connection";

export const FIXTURE_MANIFEST_PATH = "test/fixtures/lessons/manifest.json";

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
});

/** Starts a backend that is stopped after the current Jest test. */
export const startBackend = async (options?: TemporaryBackendOptions) => {
  const backend = await startTemporaryBackend({
    lessonManifestPath: FIXTURE_MANIFEST_PATH,
    ...options,
  });
  cleanups.push(backend.stop);
  return backend;
};

/** Starts a further instance on an existing database. It is closed after the current Jest test. */
export const startInstance = async (
  databaseUrl: string,
  options?: InstanceOptions,
) => {
  const server = await startLoopbackInstance(databaseUrl, 0, options);
  let closing: Promise<void> | undefined;
  const close = (gracePeriodMs: number) =>
    (closing ??= server.close(gracePeriodMs));
  cleanups.push(() => close(0));
  return { url: `http://127.0.0.1:${server.port}`, close };
};

/** Serves `app` on loopback until the current Jest test ends, and returns its origin. */
export const startMockServer = async (app: Express) => {
  const server = app.listen(0, "127.0.0.1");
  await once(server, "listening");
  cleanups.push(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
};

export const executeSql = async (databaseUrl: string, statement: string) =>
  (
    await runWithConnection(databaseUrl, (database) =>
      database.execute(statement),
    )
  ).rows;
