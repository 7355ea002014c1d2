import parseRange from "range-parser";

import type { HttpHeaders, HttpMessage } from "./httpMessage";

type FileResponse = {
  status: string;
  headers: HttpHeaders;
  /** The part of the file to send as the body; `endOffset` is exclusive. */
  startOffset: number;
  endOffset: number;
};

const planRefusal = (
  status: string,
  headers: HttpHeaders = {},
): FileResponse => ({
  status,
  headers: { ...headers, "Content-Length": 0 },
  startOffset: 0,
  endOffset: 0,
});

/** `file` is undefined when nothing is served at the request's target. */
export const planFileResponse = (
  { method, headers }: HttpMessage,
  file: { sizeBytes: number; headers: HttpHeaders } | undefined,
): FileResponse => {
  if (!file) return planRefusal("404 Not Found");
  if (method !== "GET" && method !== "HEAD")
    return planRefusal("405 Method Not Allowed", { Allow: "GET, HEAD" });

  const { sizeBytes } = file;
  const ranges = parseRange(sizeBytes, headers.get("range") ?? "");
  const isUnsatisfiable = ranges === -1;
  if (isUnsatisfiable)
    return planRefusal("416 Range Not Satisfiable", {
      "Content-Range": `bytes */${sizeBytes}`,
    });

  // HTTP allows a server to answer a malformed or multiple range with the whole file.
  const isPartial =
    Array.isArray(ranges) && ranges.type === "bytes" && ranges.length === 1;
  const { start, end } = isPartial
    ? ranges[0]
    : { start: 0, end: sizeBytes - 1 };
  return {
    status: isPartial ? "206 Partial Content" : "200 OK",
    headers: {
      ...file.headers,
      "Accept-Ranges": "bytes",
      "Content-Length": end + 1 - start,
      ...(isPartial && {
        "Content-Range": `bytes ${start}-${end}/${sizeBytes}`,
      }),
    },
    startOffset: start,
    endOffset: method === "HEAD" ? start : end + 1,
  };
};
