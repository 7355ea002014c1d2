import cors from "cors";
import express from "express";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import type { AddressInfo } from "node:net";
import path from "node:path";

const FIXTURES_DIRECTORY = path.join(__dirname, "../../fixtures");
const STALL_FRACTION = 0.5;

/**
 * Serves test/fixtures (`/film.mp4`, `/hls/index.m3u8`) on a loopback port, and these variants of the film:
 * - `/no-range/film.mp4` ignores Range headers.
 * - `/stall/film.mp4` stops sending halfway through the file until `restoreService` is called.
 * - `/unavailable/film.mp4` answers 404 until `restoreService` is called.
 * - `/redirect` redirects to the film and `/episode` to the podcast, and `/page` is an HTML document.
 * Only `/hls` and `/cors` send CORS headers, as most servers of media files send none.
 */
export const startStreamServer = async () => {
  const film = readFileSync(path.join(FIXTURES_DIRECTORY, "film.mp4"));
  const stallOffset = Math.floor(film.length * STALL_FRACTION);
  let isRestored = false;

  const app = express();
  app.use((_request, response, next) => {
    response.set("Cache-Control", "no-store");
    next();
  });
  app.use(["/hls", "/cors"], cors());
  app.get("/redirect", (_request, response) => response.redirect("/film.mp4"));
  app.get("/episode", (_request, response) =>
    response.redirect("/podcast.mp3"),
  );
  app.get("/page", (_request, response) =>
    response.send("<!doctype html><title>Watch</title>"),
  );
  app.get("/no-range/film.mp4", (_request, response) =>
    response.type("mp4").send(film),
  );
  app.get("/unavailable/film.mp4", (_request, response, next) =>
    isRestored ? next() : response.sendStatus(404),
  );
  app.get("/stall/film.mp4", (request, response, next) => {
    if (isRestored) return next();
    const start = request.range(film.length)?.[0]?.start ?? 0;
    response.writeHead(206, {
      "Accept-Ranges": "bytes",
      "Content-Type": "video/mp4",
      "Content-Length": film.length - start,
      "Content-Range": `bytes ${start}-${film.length - 1}/${film.length}`,
    });
    response.write(film.subarray(start, stallOffset));
  });
  app.use(
    ["/stall", "/unavailable", "/cors"],
    express.static(FIXTURES_DIRECTORY),
  );
  app.use(express.static(FIXTURES_DIRECTORY));

  const server = app.listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    restoreService() {
      isRestored = true;
    },
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
};
