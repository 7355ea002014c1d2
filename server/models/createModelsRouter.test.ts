import express from "express";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import {
  computeSha256,
  serveApp,
} from "@/test/support/server/startMockPublisher";
import { createTemporaryDirectory } from "@/test/support/temporaryDirectory";

import { createModelsRouter } from "./createModelsRouter";
import { createModelRepository } from "./modelRepository";

const CONTENT = "0123456789";
let url;

beforeAll(async () => {
  // The default cache directory is inside a dot directory, which Express refuses by default.
  const directory = path.join(createTemporaryDirectory(), ".data");
  mkdirSync(directory);
  const repository = createModelRepository(directory, {});
  writeFileSync(repository.getModelPath("fast"), CONTENT);
  const origin = await serveApp(
    express().use(createModelsRouter(repository, { error: jest.fn() })),
  );
  url = `${origin}/models`;
});

test("the list has each ready file's size and checksum", async () => {
  expect(await (await fetch(url)).json()).toContainEqual(
    expect.objectContaining({
      id: "fast",
      sizeBytes: 10,
      sha256: computeSha256(CONTENT),
    }),
  );
});

test("a file is served by range", async () => {
  const response = await fetch(`${url}/fast/file`, {
    headers: { Range: "bytes=7-20" },
  });
  expect([response.status, await response.text()]).toEqual([206, "789"]);
});

test.each(["accurate", "unknown", "..%2Ffast"])(
  "the file of %s is not found",
  async (id) => {
    expect((await fetch(`${url}/${id}/file`)).status).toBe(404);
  },
);
