import { readdirSync, readFileSync, writeFileSync } from "node:fs";

import {
  readCheckpointFixture,
  startMockPublisher,
} from "@/test/support/server/startMockPublisher";
import { createTemporaryDirectory } from "@/test/support/temporaryDirectory";

import { createModelRepository, openModelRepository } from "./modelRepository";
import { modelsConfigSchema } from "./modelsConfig";
import { getPublisherSources } from "./modelSources";

const setUpRepository = async () => {
  const { publisher, sources } = await startMockPublisher();
  const directory = createTemporaryDirectory();
  return {
    publisher,
    sources,
    directory,
    repository: createModelRepository(directory, sources),
  };
};

test("a converted checkpoint is identical to the output of whisper.cpp's tools", async () => {
  const { repository } = await setUpRepository();
  await repository.prepareModel("fast");
  expect(readFileSync(repository.getModelPath("fast"))).toEqual(
    readCheckpointFixture("expected.bin"),
  );
});

test("preparation leaves only the model file", async () => {
  const { repository, directory } = await setUpRepository();
  await repository.prepareModel("fast");
  expect(readdirSync(directory)).toEqual(["fast.bin"]);
});

test("describing a model does not contact its publisher", async () => {
  const { repository, publisher } = await setUpRepository();
  expect(await repository.describeModel("fast")).toMatchObject({
    status: "unprepared",
  });
  expect(publisher.requestedPaths).toEqual([]);
});

test("concurrent and later preparations share one download", async () => {
  const { repository, publisher } = await setUpRepository();
  await Promise.all([
    repository.prepareModel("vad"),
    repository.prepareModel("vad"),
  ]);
  await repository.prepareModel("vad");
  expect(publisher.requestedPaths).toHaveLength(1);
});

test("a download with another checksum is discarded", async () => {
  const { repository, sources, directory } = await setUpRepository();
  sources.fast.checkpoint.sha256 = "0".repeat(64);
  await expect(repository.prepareModel("fast")).rejects.toThrow("SHA-256");
  expect(readdirSync(directory)).toEqual([]);
});

test("a failed preparation can be retried", async () => {
  const { repository, publisher } = await setUpRepository();
  publisher.isAvailable = false;
  await expect(repository.prepareModel("vad")).rejects.toThrow("status 503");
  publisher.isAvailable = true;
  await repository.prepareModel("vad");
  expect(await repository.describeModel("vad")).toMatchObject({
    status: "ready",
  });
});

test("with SPEECH_MODEL_DIR, only the files in it are available", async () => {
  const config = modelsConfigSchema.parse({
    SPEECH_MODEL_DIR: createTemporaryDirectory(),
  });
  const repository = openModelRepository(config);
  writeFileSync(repository.getModelPath("fast"), "weights");
  expect(await repository.describeModel("fast")).toMatchObject({
    status: "ready",
    sizeBytes: 7,
  });
  expect(await repository.describeModel("accurate")).toMatchObject({
    status: "unavailable",
  });
});

test("a configured base address replaces the publisher's", () => {
  const config = modelsConfigSchema.parse({
    WHISPER_CHECKPOINT_BASE_URL: "https://mirror.test/whisper/",
  });
  const { url, sha256 } = getPublisherSources(config).fast.checkpoint;
  expect(url).toBe(`https://mirror.test/whisper/${sha256}/base.pt`);
});
