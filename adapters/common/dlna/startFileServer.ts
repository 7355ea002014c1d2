import noop from "lodash/noop";
import once from "lodash/once";
import pTimeout from "p-timeout";

import {
  encodeHttpMessage,
  type HttpHeaders,
} from "@/src/domain/dlna/httpMessage";
import { planFileResponse } from "@/src/domain/dlna/planFileResponse";
import type { ByteReader } from "@/src/domain/files/byteReader";

import {
  createHttpConnection,
  type HttpConnection,
} from "./createHttpConnection";
import type { Sockets } from "./sockets";

const MAXIMUM_REQUEST_BYTES = 8192;
const MAXIMUM_CONNECTION_COUNT = 16;
/** Responses have no timeout, because a paused TV holds its connection open without reading. */
const REQUEST_TIMEOUT_MS = 10_000;
/** A phone encodes each chunk as Base64 on the JavaScript thread, which must stay responsive. */
const CHUNK_BYTES = 64 * 1024;

export type ServedFile = ByteReader & { headers: HttpHeaders };

type FileServer = {
  origin: string;
  /** Serves `file` at exactly `path` until the server closes. */
  addFile(path: string, file: ServedFile): void;
  /** Also ends the transfers in progress. */
  close(): void;
};

const serveRequest = async (
  connection: HttpConnection,
  files: Map<string, ServedFile>,
): Promise<void> => {
  const request = await pTimeout(
    connection.readMessage("REQUEST", MAXIMUM_REQUEST_BYTES),
    {
      milliseconds: REQUEST_TIMEOUT_MS,
    },
  );
  const file = files.get(request.target ?? "");
  const { status, headers, startOffset, endOffset } = planFileResponse(
    request,
    file,
  );
  await connection.writeBytes(
    encodeHttpMessage(`HTTP/1.1 ${status}`, {
      ...headers,
      Connection: "close",
    }),
  );
  if (!file) return;

  for (let offset = startOffset; offset < endOffset; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, endOffset - offset);
    const bytes = await file.readBytes(offset, length);
    if (bytes.length < length)
      throw new Error(`File ends before offset ${offset + length}`);
    await connection.writeBytes(bytes);
  }
};

/** Listens on a free port of `localAddress` and accepts connections from `clientAddress` only. */
export const startFileServer = async (
  sockets: Sockets,
  {
    localAddress,
    clientAddress,
  }: { localAddress: string; clientAddress: string },
): Promise<FileServer> => {
  const files = new Map<string, ServedFile>();
  const connections = new Set<HttpConnection>();

  const server = sockets.createTcpServer((socket) => {
    const connection = createHttpConnection(socket);
    if (
      socket.remoteAddress !== clientAddress ||
      connections.size >= MAXIMUM_CONNECTION_COUNT
    )
      return connection.close();
    connections.add(connection);
    void serveRequest(connection, files)
      // A TV aborts its transfer at every seek. A lasting failure is detected as a stall.
      .catch(noop)
      .finally(() => {
        connections.delete(connection);
        connection.close();
      });
  });
  await new Promise<void>((resolve, reject) => {
    server.on("error", reject);
    server.listen({ host: localAddress, port: 0 }, resolve);
  });
  const { port } = server.address() as { port: number };

  return {
    origin: `http://${localAddress}:${port}`,
    addFile: (path, file) => files.set(path, file),
    // react-native-tcp-socket's Android module throws when a server is closed twice.
    close: once(() => {
      files.clear();
      server.close();
      connections.forEach((connection) => connection.close());
    }),
  };
};
