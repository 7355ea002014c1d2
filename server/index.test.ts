import express from "express";
import { type ChildProcess, spawn } from "node:child_process";
import { EventEmitter, once } from "node:events";
import { readdirSync } from "node:fs";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";

import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from "@/dev/server/localDatabases";
import { startMockServer } from "@/test/support/server/backends";
import {
  createReceipt,
  fetchJson,
  postReceipt,
} from "@/test/support/server/requests";
import { createTemporaryDirectory } from "@/test/support/temporaryDirectory";

import type { Environment } from "./config";
import { BUNDLED_MANIFEST_PATH, readManifest } from "./lessons/lessonManifest";

let database: TemporaryDatabase;
let serverProcess: ChildProcess;

const spawnReleaseServer = (settings?: Environment) => {
  const child = spawn(
    process.execPath,
    ["--import", "tsx", "server/index.ts"],
    {
      env: {
        NODE_ENV: "test",
        DATABASE_URL: database.url,
        HOST: "127.0.0.1",
        PORT: "0",
        ...settings,
      },
    },
  );
  serverProcess = child;
  return child;
};

const startReleaseServer = async (settings?: Environment) => {
  const { stdout, stderr } = spawnReleaseServer(settings);
  for await (const line of createInterface(stdout)) {
    const { port } = JSON.parse(line);
    if (port) return { url: `http://127.0.0.1:${port}` };
  }
  throw new Error(`The server exited before listening: ${await text(stderr)}`);
};

beforeAll(async () => {
  database = await createTemporaryDatabase();
});
afterEach(() => serverProcess.kill("SIGKILL"));
afterAll(() => database.drop());

test("serves the bundled lessons on its first run", async () => {
  const { lessons } = await readManifest(BUNDLED_MANIFEST_PATH);
  const server = await startReleaseServer();

  expect((await fetchJson(`${server.url}/practice`)).body).toHaveLength(
    lessons.length,
  );
});

test("does not fall back to the dev store when no store is configured", async () => {
  const server = await startReleaseServer();

  expect((await postReceipt(server, createReceipt())).status).toBe(503);
});

test("exits with status 0 on SIGTERM", async () => {
  const server = await startReleaseServer();
  await fetchJson(`${server.url}/health`);

  serverProcess.kill("SIGTERM");

  expect(await once(serverProcess, "exit")).toEqual([0, null]);
});

test("exits on SIGTERM during a model download and leaves no partial file", async () => {
  const events = new EventEmitter();
  const cacheDirectory = createTemporaryDirectory();
  const server = await startReleaseServer({
    SPEECH_MODEL_CACHE_DIR: cacheDirectory,
    SILERO_BASE_URL: await startMockServer(
      express().use(() => events.emit("request")),
    ),
  });
  await Promise.all([
    once(events, "request"),
    fetchJson(`${server.url}/models/vad/preparation`, { method: "POST" }),
  ]);

  serverProcess.kill("SIGTERM");
  await once(serverProcess, "exit");

  expect(readdirSync(cacheDirectory)).toEqual([]);
});

test("exits with status 1 and names an invalid setting", async () => {
  const child = spawnReleaseServer({ PORT: "http" });

  const [output, [exitCode]] = await Promise.all([
    text(child.stderr),
    once(child, "exit"),
  ]);

  expect([exitCode, output]).toEqual([1, expect.stringContaining("PORT")]);
});
