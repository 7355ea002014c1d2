import memoize from "lodash/memoize";
import noop from "lodash/noop";
import once from "lodash/once";

import { isHttpsUri } from "@/src/domain/media/remoteUri";

import { fetchFromOffset } from "./fetchFromOffset";
import { relayResource } from "./relayResource";
import {
  createHttpConnection,
  type HttpConnection,
} from "../../dlna/createHttpConnection";
import type { Sockets } from "../../dlna/sockets";

const LOOPBACK_ADDRESS = "127.0.0.1";
const MAXIMUM_REQUEST_BYTES = 8192;

export type RelayDependencies = { sockets: Sockets; createId(): string };

export type HttpsRelay = {
  /** Returns a loopback http URL that serves the https URL `url`. Other URLs are returned unchanged. */
  getRelayUrl(url: string): string;
  /** Returns the error of each URL whose latest request failed before its body. */
  listFetchErrors(): unknown[];
  close(): void;
};

/** FFmpeg's HLS demuxer checks the extensions of playlists and segments. */
const getUrlExtension = (url: string): string =>
  /\.\w+$/.exec(new URL(url).pathname)?.[0] ?? "";

const parseStartOffset = (rangeHeader = ""): number =>
  Number(/^bytes=(\d+)-/.exec(rangeHeader)?.[1] ?? 0);

/** Other apps can connect to a loopback port, so each relayed URL gets a random path. */
export const startHttpsRelay = async ({
  sockets,
  createId,
}: RelayDependencies): Promise<HttpsRelay> => {
  const urlsByPath = new Map<string, string>();
  const errorsByUrl = new Map<string, unknown>();

  const getRelayUrl = memoize((url: string): string => {
    if (!isHttpsUri(url)) return url;
    const path = `/${createId()}${getUrlExtension(url)}`;
    urlsByPath.set(path, url);
    const { port } = server.address() as { port: number };
    return `http://${LOOPBACK_ADDRESS}:${port}${path}`;
  });

  const serveRequest = async (
    connection: HttpConnection,
    signal: AbortSignal,
  ): Promise<void> => {
    const request = await connection.readMessage(
      "REQUEST",
      MAXIMUM_REQUEST_BYTES,
    );
    const url = urlsByPath.get(request.target ?? "");
    if (!url) return;
    const startOffset = parseStartOffset(request.headers.get("range"));
    const resource = await fetchFromOffset(url, startOffset, signal).catch(
      (error: unknown) => {
        if (!signal.aborted) errorsByUrl.set(url, error);
        throw error;
      },
    );
    errorsByUrl.delete(url);
    await relayResource(connection, resource, startOffset, getRelayUrl);
  };

  const server = sockets.createTcpServer((socket) => {
    const connection = createHttpConnection(socket);
    const controller = new AbortController();
    socket.on("close", () => controller.abort());
    void serveRequest(connection, controller.signal)
      // FFmpeg disconnects at every seek, and itself reports a connection that closes early.
      .catch(noop)
      .finally(() => connection.close());
  });
  await new Promise<void>((resolve, reject) => {
    server.on("error", reject);
    server.listen({ host: LOOPBACK_ADDRESS, port: 0 }, resolve);
  });

  return {
    getRelayUrl,
    listFetchErrors: () => [...errorsByUrl.values()],
    close: once(() => void server.close()),
  };
};
