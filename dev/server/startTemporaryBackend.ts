import express from "express";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import path from "node:path";

export type TemporaryBackend = { url: string; stop(): Promise<void> };

/** Starts a backend for a test or benchmark on a free loopback port, serving `webDirectory`. */
export const startTemporaryBackend = async ({
  webDirectory,
}: {
  webDirectory: string;
}): Promise<TemporaryBackend> => {
  const app = express();
  app.use((_request, response, next) => {
    response.set({
      "Cross-Origin-Opener-Policy": "same-origin",
      "Cross-Origin-Embedder-Policy": "credentialless",
    });
    next();
  });
  app.use(express.static(webDirectory));
  app.use((_request, response) =>
    response.sendFile(path.resolve(webDirectory, "index.html")),
  );
  const server = app.listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.closeAllConnections();
      server.close();
    },
  };
};
