import compression from "compression";
import { type Request, type RequestParamHandler, Router } from "express";

import { practiceFilterSchema } from "@/src/data/apiContract";

import {
  formatLesson,
  LESSON_FILES_PATH,
  selectLessons,
  selectTracks,
} from "./catalogue";
import { createCachedLoader } from "./createCachedLoader";
import { sendLessonFile } from "./sendLessonFile";
import { HttpError } from "../errors";
import { limitByAddress } from "../http/addressLimits";
import { parseInput } from "../http/requestInput";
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
  const getLessons = createCachedLoader(
    () => selectLessons(database),
    CATALOGUE_MAX_AGE_MS,
    (error) => logger.warn({ err: error }, "Catalogue reload failed"),
  );
  router.param("lessonId", skipMalformedId);
  router.param("fileName", skipMalformedId);

  router.get("/practice", compression(), async (request, response) => {
    const { level, topic } = parseInput(practiceFilterSchema, request.query);
    const origin = `${request.protocol}://${request.host}`;
    const videos = (await getLessons())
      .filter((lesson) => !level || lesson.level === level)
      .filter((lesson) => !topic || lesson.topic === topic)
      .map((lesson) => formatLesson(lesson, origin));
    response.set("Cache-Control", "no-cache").json(videos);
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
