import compression from "compression";
import express, { Router } from "express";
import path from "node:path";

import type { ServerConfig } from "../config";

/** Serves Cuewren for TV, which is by default the one in the web build. */
export const createTvRouter = ({
  TV_DIRECTORY,
  WEB_DIRECTORY = "dist/web",
}: ServerConfig): Router => {
  const root = path.resolve(TV_DIRECTORY ?? path.join(WEB_DIRECTORY, "tv"));
  return Router()
    .use("/tv", compression())
    .get("/tv", (_request, response) =>
      response.sendFile("index.html", { root }),
    )
    .use(
      "/tv",
      express.static(root, {
        // A service worker's default scope, /tv/, would exclude the page at /tv.
        setHeaders: (response) => response.set("Service-Worker-Allowed", "/tv"),
      }),
    );
};
