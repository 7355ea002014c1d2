import { Buffer } from "buffer";
import { HTTPParser } from "http-parser-js";
import chunk from "lodash/chunk";

export type HttpHeaders = Record<string, string | number>;

type HttpHead = {
  /** `method` and `target` are set in a request, `statusCode` in a response. */
  method?: string;
  target?: string;
  statusCode?: number;
  /** The keys are in lower case. */
  headers: Map<string, string>;
};

export type HttpMessage = HttpHead & { body: string };

/** Both methods throw when the input is malformed or exceeds `maximumBytes`. */
type HttpParser = {
  /** Returns null until the first message is complete. */
  pushBytes(bytes: Uint8Array): HttpMessage | null;
  /** Marks the end of the input, which completes a response that declares no length. */
  finishInput(): HttpMessage;
};

export const createHttpParser = (
  type: "REQUEST" | "RESPONSE",
  maximumBytes: number,
): HttpParser => {
  const parser = new HTTPParser(type);
  const bodyChunks: Uint8Array[] = [];
  let head: HttpHead;
  let message: HttpMessage | null = null;
  let byteCount = 0;

  // The library takes quadratic time on a header or trailer line that consists of whitespace.
  const parseHeader = parser.parseHeader.bind(parser);
  parser.parseHeader = (line, headers) => {
    if (line.trim() === "")
      throw new Error("HTTP header line is only whitespace");
    parseHeader(line, headers);
  };
  parser[HTTPParser.kOnHeadersComplete] = (info) => {
    head = {
      method: HTTPParser.methods[info.method],
      target: info.url,
      statusCode: info.statusCode,
      headers: new Map(
        chunk(info.headers, 2).map(([name, value]) => [
          name.toLowerCase(),
          value,
        ]),
      ),
    };
  };
  parser[HTTPParser.kOnBody] = (bytes) => bodyChunks.push(bytes);
  parser[HTTPParser.kOnMessageComplete] = () => {
    const isInterim = head.statusCode !== undefined && head.statusCode < 200;
    if (!isInterim)
      message ??= { ...head, body: Buffer.concat(bodyChunks).toString() };
  };

  return {
    pushBytes(bytes) {
      byteCount += bytes.length;
      if (byteCount > maximumBytes)
        throw new Error(`HTTP message exceeds maximumBytes (${maximumBytes})`);
      const result = parser.execute(Buffer.from(bytes));
      if (!message && typeof result !== "number") throw result;
      return message;
    },
    finishInput() {
      parser.finish();
      if (!message) throw new Error("Input ended inside an HTTP message");
      return message;
    },
  };
};

export const encodeHttpMessage = (
  startLine: string,
  headers: HttpHeaders,
  body = "",
): Uint8Array => {
  const headerLines = Object.entries(headers).map(
    ([name, value]) => `${name}: ${value}`,
  );
  return Buffer.from([startLine, ...headerLines, "", body].join("\r\n"));
};
