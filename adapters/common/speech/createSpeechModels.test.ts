import express from "express";
import { randomBytes } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";

import { createNodeFileStore } from "@/dev/node/createNodeFileStore";
import { createModelsRouter } from "@/server/models/createModelsRouter";
import { createModelRepository } from "@/server/models/modelRepository";
import { CancellationError } from "@/src/domain/cancellation";
import {
  computeSha256,
  serveApp,
  startMockPublisher,
} from "@/test/support/server/startMockPublisher";
import { createTemporaryDirectory } from "@/test/support/temporaryDirectory";

import { createSpeechModels } from "./createSpeechModels";

jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  digest: (algorithm, bytes) => crypto.subtle.digest(algorithm, bytes),
}));

const CHUNK_SIZE_BYTES = 2 * 1024 * 1024;
const MODEL_BYTES = randomBytes(2.5 * CHUNK_SIZE_BYTES);

/** The backend has `accurate` and `vad`, and obtains `fast` from the mock publisher. */
const setUpModels = async () => {
  const { publisher, sources } = await startMockPublisher();
  const repository = createModelRepository(createTemporaryDirectory(), sources);
  writeFileSync(repository.getModelPath("accurate"), MODEL_BYTES);
  writeFileSync(repository.getModelPath("vad"), "vad");
  const handleRangeRequest = jest.fn((_request, _response, next) => next());
  const backendUrl = await serveApp(
    express()
      .get("/models/accurate/file", handleRangeRequest)
      .use(createModelsRouter(repository, { error: jest.fn() })),
  );
  const files = createNodeFileStore(createTemporaryDirectory());
  return {
    publisher,
    files,
    handleRangeRequest,
    models: createSpeechModels({ backendUrl, files }),
  };
};

const downloadFirstChunk = async (models) => {
  const controller = new AbortController();
  const download = models.downloadModel("accurate", {
    signal: controller.signal,
    onProgress: (fraction) => fraction > 0 && controller.abort(),
  });
  await expect(download).rejects.toThrow(CancellationError);
};

const hashStoredModel = async (models) =>
  computeSha256(
    readFileSync((await models.resolveModelPaths("accurate")).whisperPath),
  );

test("the download size includes the detector", async () => {
  const { models } = await setUpModels();
  expect(await models.fetchDownloadSize("accurate")).toBe(
    MODEL_BYTES.length + "vad".length,
  );
});

test("a downloaded model equals the backend's file", async () => {
  const { models } = await setUpModels();
  await models.downloadModel("accurate");
  expect(await hashStoredModel(models)).toBe(computeSha256(MODEL_BYTES));
});

test("a finished download leaves no staging files", async () => {
  const { models, files } = await setUpModels();
  await models.downloadModel("accurate");
  expect(await files.listFiles("models")).toEqual([
    "app://models/accurate.bin",
    "app://models/vad.bin",
  ]);
});

test("an interrupted download is listed as incomplete", async () => {
  const { models } = await setUpModels();
  await downloadFirstChunk(models);
  expect(await models.listStoredModels()).toEqual([
    { model: "accurate", sizeBytes: CHUNK_SIZE_BYTES, isComplete: false },
  ]);
});

test("a resumed download requests only the missing chunks", async () => {
  const { models, handleRangeRequest } = await setUpModels();
  await downloadFirstChunk(models);
  handleRangeRequest.mockClear();
  await models.downloadModel("accurate");
  expect(handleRangeRequest).toHaveBeenCalledTimes(2);
});

test("a chunk that a kill truncated is downloaded again", async () => {
  const { models, files } = await setUpModels();
  await files.writeFile(
    "app://models/accurate.bin.chunk-0",
    MODEL_BYTES.subarray(0, 100),
  );
  await models.downloadModel("accurate");
  expect(await hashStoredModel(models)).toBe(computeSha256(MODEL_BYTES));
});

test("a chunk with another checksum fails the download", async () => {
  const { models, handleRangeRequest } = await setUpModels();
  handleRangeRequest.mockImplementation((_request, response) =>
    response.status(206).send("other"),
  );
  await expect(models.downloadModel("accurate")).rejects.toThrow("damaged");
  expect(await models.listStoredModels()).toEqual([]);
});

test("a dropped connection is reported to the learner", async () => {
  const { models, handleRangeRequest } = await setUpModels();
  handleRangeRequest.mockImplementation((request) => request.socket.destroy());
  await expect(models.downloadModel("accurate")).rejects.toThrow(
    "Check your connection",
  );
});

test("a download that would not fit is refused before its first request", async () => {
  const { models, files, handleRangeRequest } = await setUpModels();
  files.getFreeBytes = async () => MODEL_BYTES.length;
  await expect(models.downloadModel("accurate")).rejects.toThrow(
    "Not enough storage",
  );
  expect(handleRangeRequest).not.toHaveBeenCalled();
});

test("a model that the backend lacks is prepared first", async () => {
  const { models } = await setUpModels();
  const stages = new Set();
  await models.downloadModel("fast", { onStage: (stage) => stages.add(stage) });
  expect([...stages]).toEqual(["preparing", "downloading"]);
});

test("a failed preparation is reported to the learner", async () => {
  const { models, publisher } = await setUpModels();
  publisher.isAvailable = false;
  await expect(models.downloadModel("fast")).rejects.toThrow(
    "couldn't prepare",
  );
});

test("deleting one model keeps the other usable", async () => {
  const { models } = await setUpModels();
  await models.downloadModel("fast");
  await models.downloadModel("accurate");
  await models.deleteModel("accurate");
  expect(await models.listStoredModels()).toMatchObject([
    { model: "fast", isComplete: true },
  ]);
});

test("deleting the last model also deletes its chunks and the detector", async () => {
  const { models, files } = await setUpModels();
  await downloadFirstChunk(models);
  await models.deleteModel("accurate");
  expect(await files.listFiles("models")).toEqual([]);
});

test("a refused download shows the backend's message", async () => {
  const { models, handleRangeRequest } = await setUpModels();
  handleRangeRequest.mockImplementation((_request, response) =>
    response.status(429).json({ message: "Too many downloads" }),
  );
  await expect(models.downloadModel("accurate")).rejects.toThrow(
    "Too many downloads",
  );
});
