import express from "express";
import { createHash } from "node:crypto";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import path from "node:path";

/**
 * `random.pt` holds six random tensors that PyTorch saved, some as strided views. `expected.bin` is
 * the output of whisper.cpp's convert-pt-to-ggml.py and `whisper-quantize q8_0` for these files.
 */
const FIXTURE_DIRECTORY = path.join(__dirname, "../../fixtures/checkpoint");

const servers = [];

afterAll(() =>
  servers.forEach((server) => {
    server.closeAllConnections();
    server.close();
  }),
);

export const readCheckpointFixture = (fileName) =>
  readFileSync(path.join(FIXTURE_DIRECTORY, fileName));

export const computeSha256 = (bytes) =>
  createHash("sha256").update(bytes).digest("hex");

/** Serves an Express app on loopback until the test file ends, and returns its URL. */
export const serveApp = async (app) => {
  const server = app.listen(0, "127.0.0.1");
  servers.push(server);
  await once(server, "listening");
  return `http://127.0.0.1:${server.address().port}`;
};

/** Publishes a checkpoint as the `fast` model and a ggml file as `vad`. */
export const startMockPublisher = async () => {
  const publisher = { requestedPaths: [], isAvailable: true };
  const baseUrl = await serveApp(
    express()
      .use((request, response, next) => {
        publisher.requestedPaths.push(request.path);
        if (publisher.isAvailable) next();
        else response.sendStatus(503);
      })
      .use(express.static(FIXTURE_DIRECTORY)),
  );
  const pinFile = (fileName) => ({
    url: `${baseUrl}/${fileName}`,
    sha256: computeSha256(readCheckpointFixture(fileName)),
  });
  const sources = {
    fast: {
      format: "checkpoint",
      checkpoint: pinFile("random.pt"),
      tokenizer: pinFile("multilingual.tiktoken"),
      melFilters: pinFile("mel_filters.npz"),
    },
    vad: { format: "ggml", file: pinFile("expected.bin") },
  };
  return { publisher, sources };
};
