import compression from "compression";
import express, { type Response, Router } from "express";
import path from "node:path";

/** Expo puts an MD5 of the content in the names of bundles and assets. */
const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;

const setCacheControl = (response: Response, filePath: string): void => {
  response.set(
    "Cache-Control",
    CONTENT_HASH_PATTERN.test(path.basename(filePath))
      ? "public, max-age=31536000, immutable"
      : "no-cache",
  );
};

/** Serves the exported web app from `webDirectory`. */
export const createWebAppRouter = (webDirectory: string): Router => {
  const root = path.resolve(webDirectory);
  return Router()
    .use(compression())
    .use(express.static(root, { redirect: false, setHeaders: setCacheControl }))
    .get("/*screenPath", (request, response, next) => {
      // Only a page navigation prefers HTML. A missing script or API route remains a 404.
      response.vary("Accept");
      if (request.accepts(["json", "html"]) !== "html") return next();
      response
        .set("Cache-Control", "no-cache")
        .sendFile("index.html", { root });
    });
};
