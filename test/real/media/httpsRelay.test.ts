import express from "express";
import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import https from "node:https";
import path from "node:path";
import { Readable } from "node:stream";

import { decodeAudioWithFfmpeg } from "@/adapters/common/media/ffmpegAudio";
import { addHttpsRelay } from "@/adapters/common/media/https-relay/addHttpsRelay";
import { probeWithFfmpeg } from "@/adapters/common/media/probeWithFfmpeg";
import { createNodeFfmpegRunner } from "@/dev/node/createNodeFfmpegRunner";
import { createNodeFileStore } from "@/dev/node/createNodeFileStore";
import { NODE_SOCKETS } from "@/dev/node/nodeSockets";
import { UnreadableStreamError } from "@/src/domain/media/mediaErrors";
import { createTemporaryDirectory } from "@/test/support/temporaryDirectory";

const FIXTURES_DIRECTORY = path.join(__dirname, "../../fixtures");

const mediaDirectory = createTemporaryDirectory();
const runner = addHttpsRelay(
  createNodeFfmpegRunner(createNodeFileStore(mediaDirectory)),
  {
    sockets: NODE_SOCKETS,
    createId: randomUUID,
  },
);
const servers = [];
const origins = {};

/** Returns a private key and its self-signed certificate as one PEM text. */
const createCredentials = () =>
  execFileSync(
    "openssl",
    [
      ...[
        "req",
        "-x509",
        "-newkey",
        "ec",
        "-pkeyopt",
        "ec_paramgen_curve:P-256",
      ],
      ...["-nodes", "-keyout", "-", "-subj", `/CN=${randomUUID()}`],
      ...["-addext", "subjectAltName=IP:127.0.0.1"],
    ],
    { encoding: "utf8", stdio: "pipe" },
  );

/** Stands in for a platform `fetch` whose trust store holds only `ca`. */
const createTrustingFetch =
  (ca) =>
  async (url, { headers, signal }) => {
    const request = https.get(url, { ca, headers, agent: false });
    signal.addEventListener("abort", () => request.destroy());
    const [message] = await once(request, "response");
    const response = new Response(Readable.toWeb(message), {
      status: message.statusCode,
      headers: message.headers,
    });
    return Object.defineProperty(response, "url", { value: url });
  };

const startServer = async (protocol, server) => {
  servers.push(server);
  await once(server, "listening");
  return `${protocol}://127.0.0.1:${server.address().port}`;
};

const startHttpsServer = (app, credentials) =>
  startServer(
    "https",
    https
      .createServer({ key: credentials, cert: credentials }, app)
      .listen(0, "127.0.0.1"),
  );

const createApp = () => {
  const app = express();
  app.get("/hls/untrusted-:segment.m3u8", ({ params }, response) => {
    const playlist = readFileSync(
      path.join(FIXTURES_DIRECTORY, "hls/index.m3u8"),
      "utf8",
    );
    const fileName = `segment-${params.segment}.m4s`;
    response.send(
      playlist.replace(fileName, `${origins.untrusted}/hls/${fileName}`),
    );
  });
  app.use(
    "/no-range",
    express.static(FIXTURES_DIRECTORY, { acceptRanges: false }),
  );
  app.use(express.static(FIXTURES_DIRECTORY), express.static(mediaDirectory));
  return app;
};

const decodeAudio = async (sourceUri, startMs = 0) => {
  const chunks = [];
  for await (const samples of decodeAudioWithFfmpeg(runner, {
    sourceUri,
    audioTrackIndex: 0,
    startMs,
  }))
    chunks.push(Buffer.from(samples.buffer, 0, samples.byteLength));
  return Buffer.concat(chunks);
};

beforeAll(async () => {
  // 9.6 MB, which the relay reads in three ranges.
  execFileSync("ffmpeg", [
    ...["-v", "error", "-f", "lavfi", "-i", "anoisesrc=duration=100:seed=1"],
    path.join(mediaDirectory, "long.wav"),
  ]);
  const app = createApp();
  const trustedCredentials = createCredentials();
  origins.cleartext = await startServer("http", app.listen(0, "127.0.0.1"));
  origins.trusted = await startHttpsServer(app, trustedCredentials);
  origins.untrusted = await startHttpsServer(app, createCredentials());
  jest
    .spyOn(globalThis, "fetch")
    .mockImplementation(createTrustingFetch(trustedCredentials));
});

afterAll(() => {
  for (const server of servers) {
    server.closeAllConnections();
    server.close();
  }
});

test.each([
  ["film.mp4", 0],
  ["hls/index.m3u8", 0],
  ["no-range/podcast.mp3", 0],
  ["long.wav", 0],
  ["long.wav", 50_000],
])(
  "%s from %i ms decodes as it does without the relay",
  async (filePath, startMs) => {
    const expected = await decodeAudio(
      `${origins.cleartext}/${filePath}`,
      startMs,
    );
    const actual = await decodeAudio(`${origins.trusted}/${filePath}`, startMs);
    expect(expected.length).toBeGreaterThan(0);
    expect(actual.equals(expected)).toBe(true);
  },
);

test("probing rejects an untrusted certificate", async () => {
  await expect(
    probeWithFfmpeg(runner, `${origins.untrusted}/film.mp4`),
  ).rejects.toThrow(UnreadableStreamError);
});

test("decoding rejects an untrusted certificate", async () => {
  await expect(decodeAudio(`${origins.untrusted}/film.mp4`)).rejects.toThrow(
    UnreadableStreamError,
  );
});

test.each([0, 1])(
  "decoding rejects an untrusted certificate for HLS segment %i",
  async (index) => {
    await expect(
      decodeAudio(`${origins.trusted}/hls/untrusted-${index}.m3u8`),
    ).rejects.toThrow(UnreadableStreamError);
  },
);
