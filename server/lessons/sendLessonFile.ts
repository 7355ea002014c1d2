import type { Request, Response } from "express";
import path from "node:path";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";

import { type ByteRange, findFileLength, readFileRange } from "./lessonFiles";
import type { Database } from "../database/connection";
import { HttpError } from "../errors";

/** What `request.range` returns when no requested range lies inside the file. */
const UNSATISFIABLE_RANGE = -1;

/** Sets the status and Content-Range for the request's Range header, and returns the range to send. */
const negotiateRange = (
  request: Request,
  response: Response,
  byteLength: number,
): ByteRange => {
  const ranges = request.range(byteLength, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set("Content-Range", `bytes */${byteLength}`);
    throw new HttpError(416, "The requested range is outside the file");
  }
  // HTTP permits ignoring a Range header that is malformed or lists several ranges.
  if (!Array.isArray(ranges) || ranges.type !== "bytes" || ranges.length > 1) {
    return { start: 0, end: byteLength - 1 };
  }
  const [{ start, end }] = ranges;
  response
    .status(206)
    .set("Content-Range", `bytes ${start}-${end}/${byteLength}`);
  return { start, end };
};

export const sendLessonFile = async (
  database: Database,
  request: Request<{ fileName: string }>,
  response: Response,
): Promise<void> => {
  const { fileName } = request.params;
  const byteLength = await findFileLength(database, fileName);
  if (byteLength === undefined) throw new HttpError(404, "File not found");

  const range = negotiateRange(request, response, byteLength);
  response.type(path.extname(fileName)).set({
    "Accept-Ranges": "bytes",
    // The name is a hash of the content.
    "Cache-Control": "public, max-age=31536000, immutable",
    "Content-Length": range.end - range.start + 1,
    ETag: `"${fileName}"`,
  });
  if (request.fresh) return void response.status(304).end();
  if (request.method === "HEAD") return void response.end();

  try {
    // limitDownloadedBytes counts only a source that is a stream.
    const source = Readable.from(readFileRange(database, fileName, range));
    await pipeline(source, response);
  } catch (error) {
    // A player closes its connection on every seek.
    const { code } = error as NodeJS.ErrnoException;
    if (code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
  }
};
