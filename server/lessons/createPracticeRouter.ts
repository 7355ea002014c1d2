import compression from "compression";
import { type Request, type RequestParamHandler, Router } from "express";

import { LESSON_FILES_PATH, selectLessons, selectTracks } from "./catalogue";
import { createCachedLoader } from "./createCachedLoader";
import { createCatalogueHandler } from "./createCatalogueHandler";
import { sendLessonFile } from "./sendLessonFile";
import { HttpError } from "../errors";
import { limitByAddress } from "../http/addressLimits";
import type { ServerContext } from "../serverContext";

const CATALOGUE_MAX_AGE_MS = 5000;

/** PostgreSQL raises an error for a NUL in a parameter, so a malformed id must not reach a query. */
const skipMalformedId: RequestParamHandler = (_request, _response, next, id) =>
  /^[\w.-]+$/.test(id) ? next() : next("route");

export const createPracticeRouter = ({
  database,
  logger,
  rateLimiters,
}: ServerContext): Router => {
  const router = Router();
  const getCatalogueHandler = createCachedLoader(
    async () => createCatalogueHandler(await selectLessons(database)),
    CATALOGUE_MAX_AGE_MS,
    (error) => logger.warn({ err: error }, "Catalogue reload failed"),
  );
  router.param("lessonId", skipMalformedId);
  router.param("fileName", skipMalformedId);

  router.get("/practice", async (request, response) => {
    const handleRequest = await getCatalogueHandler();
    handleRequest(request, response);
  });

  router.get(
    "/practice/:lessonId/tracks",
    limitByAddress(rateLimiters.requests),
    compression(),
    async (request: Request<{ lessonId: string }>, response) => {
      const tracks = await selectTracks(database, request.params.lessonId);
      if (tracks.length === 0) {
        throw new HttpError(404, "This lesson is no longer available");
      }
      response.set("Cache-Control", "no-cache").json(tracks);
    },
  );

  router.get(
    `${LESSON_FILES_PATH}/:fileName`,
    (request: Request<{ fileName: string }>, response) =>
      sendLessonFile(database, request, response),
  );

  return router;
};
