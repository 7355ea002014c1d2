import type { Request, Response } from "express";
import { createHash } from "node:crypto";
import { gzipSync } from "node:zlib";
import QuickLRU from "quick-lru";

import { practiceFilterSchema } from "@/src/data/apiContract";
import {
  EMPTY_LESSON_FILTER,
  filterLessons,
  type LessonFilter,
} from "@/src/domain/practice/lessons";

import { type CatalogueLesson, formatLesson } from "./catalogue";
import { parseInput } from "../http/requestInput";

/** The app always asks for the whole catalogue, so one entry for each of the server's origins suffices. */
const CACHED_BODY_COUNT = 8;

type CatalogueBody = { json: Buffer; gzip: Buffer; etag: string };

/** Handles `GET /practice` for one snapshot of `lessons`, serialising and compressing each body once. */
export const createCatalogueHandler = (
  lessons: CatalogueLesson[],
): ((request: Request, response: Response) => void) => {
  const bodies = new QuickLRU<string, CatalogueBody>({
    maxSize: CACHED_BODY_COUNT,
  });

  const buildBody = (origin: string, filter: LessonFilter): CatalogueBody => {
    const videos = lessons.map((lesson) => formatLesson(lesson, origin));
    const json = Buffer.from(JSON.stringify(filterLessons(videos, filter)));
    const hash = createHash("sha256").update(json).digest("base64url");
    return { json, gzip: gzipSync(json), etag: `W/"${hash}"` };
  };

  return (request, response) => {
    const origin = `${request.protocol}://${request.host}`;
    const filter = {
      ...EMPTY_LESSON_FILTER,
      ...parseInput(practiceFilterSchema, request.query),
    };
    const key = JSON.stringify([origin, filter]);
    const body = bodies.get(key) ?? buildBody(origin, filter);
    bodies.set(key, body);

    response
      .type("json")
      .vary("Accept-Encoding")
      .set({ "Cache-Control": "no-cache", ETag: body.etag });
    if (request.acceptsEncodings("gzip"))
      response.set("Content-Encoding", "gzip").send(body.gzip);
    else response.send(body.json);
  };
};
