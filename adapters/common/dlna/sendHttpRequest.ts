import { Buffer } from "buffer";
import pTimeout from "p-timeout";

import { throwIfCancelled } from "@/src/domain/cancellation";
import {
  encodeHttpMessage,
  type HttpHeaders,
  type HttpMessage,
} from "@/src/domain/dlna/httpMessage";
import { rejectOnAbort } from "@/src/domain/rejectOnAbort";

import { createHttpConnection } from "./createHttpConnection";
import type { Sockets } from "./sockets";

const MAXIMUM_RESPONSE_BYTES = 256 * 1024;
const DEFAULT_TIMEOUT_MS = 3000;
/** A busy TV's kernel still accepts connections at once. This allows for one retransmission, after 1 s. */
const CONNECT_TIMEOUT_MS = 1400;

type HttpRequest = {
  method: "GET" | "POST";
  url: string;
  headers?: HttpHeaders;
  body?: string;
};

/** `timeoutMs` covers the whole exchange. */
export type RequestOptions = { timeoutMs?: number; signal?: AbortSignal };

type HttpResponse = HttpMessage & { localAddress: string };

/** Unlike `fetch`, this bounds the response, follows no redirect and reveals the local address. */
export const sendHttpRequest = async (
  sockets: Sockets,
  { method, url, headers, body = "" }: HttpRequest,
  { timeoutMs = DEFAULT_TIMEOUT_MS, signal }: RequestOptions,
): Promise<HttpResponse> => {
  throwIfCancelled(signal);
  const { host, hostname, port, pathname, search } = new URL(url);
  const request = encodeHttpMessage(
    `${method} ${pathname}${search} HTTP/1.1`,
    {
      Host: host,
      "User-Agent": "Cuewren/1 UPnP/1.0 DLNADOC/1.50",
      Connection: "close",
      ...(body && { "Content-Length": Buffer.byteLength(body) }),
      ...headers,
    },
    body,
  );
  const socket = sockets.connectTcp({
    host: hostname,
    port: Number(port || 80),
  });
  const connection = createHttpConnection(socket);

  const exchangeMessages = async (): Promise<HttpResponse> => {
    await pTimeout(connection.waitUntilConnected(), {
      milliseconds: CONNECT_TIMEOUT_MS,
    });
    const { localAddress } = socket;
    if (!localAddress) throw new Error(`Socket to ${host} has no localAddress`);
    const [response] = await Promise.all([
      connection.readMessage("RESPONSE", MAXIMUM_RESPONSE_BYTES),
      connection.writeBytes(request),
    ]);
    return { ...response, localAddress };
  };

  try {
    return await pTimeout(rejectOnAbort(exchangeMessages(), signal), {
      milliseconds: timeoutMs,
    });
  } finally {
    connection.close();
  }
};
