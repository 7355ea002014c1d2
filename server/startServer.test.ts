import { sql } from "drizzle-orm";
import { EventEmitter, once } from "node:events";

import { administerDatabase } from "@/dev/server/localDatabases";
import { startBackend, startInstance } from "@/test/support/server/backends";
import {
  createPremiumInstall,
  createReceipt,
  fetchJson,
  postReceipt,
  postTranslation,
} from "@/test/support/server/requests";

import type { Environment } from "./config";

describe("two instances on one database", () => {
  const startInstances = async (settings?: Environment) => {
    const first = await startBackend({ settings });
    return {
      first,
      second: await startInstance(first.databaseUrl, { settings }),
    };
  };

  test("share entitlements", async () => {
    const { first, second } = await startInstances();

    const installId = await createPremiumInstall(first);

    expect((await postTranslation(second, installId)).status).toBe(200);
  });

  test("share the translation quota", async () => {
    const { first, second } = await startInstances({
      TRANSLATION_CHARACTERS_PER_DAY: "4",
    });
    const installId = await createPremiumInstall(first);

    expect((await postTranslation(first, installId, ["Hola"])).status).toBe(
      200,
    );
    expect((await postTranslation(second, installId, ["Hola"])).status).toBe(
      429,
    );
  });

  test("share rate limits", async () => {
    const { first, second } = await startInstances({
      VERIFICATIONS_PER_MINUTE: "1",
    });

    await createPremiumInstall(first);

    expect((await postReceipt(second, createReceipt())).status).toBe(429);
  });

  test("share the install limit", async () => {
    const { first, second } = await startInstances({
      INSTALLS_PER_SUBSCRIPTION: "1",
    });

    await createPremiumInstall(first);

    expect((await postReceipt(second, createReceipt())).status).toBe(403);
  });
});

describe("a database outage", () => {
  const startOutage = async (databaseUrl: string) => {
    await administerDatabase(
      databaseUrl,
      (name) => sql`alter database ${name} allow_connections false`,
    );
    await administerDatabase(
      databaseUrl,
      (
        name,
      ) => sql`select pg_terminate_backend(pid, 10000) from pg_stat_activity
                    where datname = ${name.value} and backend_type = 'client backend'`,
    );
  };
  const endOutage = (databaseUrl: string) =>
    administerDatabase(
      databaseUrl,
      (name) => sql`alter database ${name} allow_connections true`,
    );

  test("fails the health check", async () => {
    const backend = await startBackend();
    expect((await fetchJson(`${backend.url}/health`)).status).toBe(200);

    await startOutage(backend.databaseUrl);

    expect((await fetchJson(`${backend.url}/health`)).status).toBe(503);
  });

  test("makes a verification a server error, not a refusal", async () => {
    const backend = await startBackend();

    await startOutage(backend.databaseUrl);

    expect((await postReceipt(backend, createReceipt())).status).toBe(500);
  });

  test("needs no restart after it ends", async () => {
    const backend = await startBackend();
    const installId = await createPremiumInstall(backend);

    await startOutage(backend.databaseUrl);
    await endOutage(backend.databaseUrl);

    expect((await postTranslation(backend, installId)).status).toBe(200);
  });
});

describe("close", () => {
  const startPendingTranslation = async () => {
    const events = new EventEmitter();
    const translateLines = () => {
      events.emit("start");
      return once(events, "finish");
    };
    const { databaseUrl } = await startBackend();
    const instance = await startInstance(databaseUrl, {
      translator: { translateLines },
    });
    const response = postTranslation(
      instance,
      await createPremiumInstall(instance),
    );
    await once(events, "start");
    return {
      instance,
      response,
      finishTranslation: () => events.emit("finish", "Hello"),
    };
  };

  test("completes an active request", async () => {
    const { instance, response, finishTranslation } =
      await startPendingTranslation();

    const closing = instance.close(600_000);
    finishTranslation();
    await closing;

    expect((await response).body).toEqual({ results: ["Hello"] });
  });

  test("drops a request that exceeds the grace period", async () => {
    const { instance, response } = await startPendingTranslation();

    await expect(Promise.all([response, instance.close(0)])).rejects.toThrow(
      "fetch failed",
    );
  });
});
