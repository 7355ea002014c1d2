import { concatBytes } from "@noble/hashes/utils.js";

import {
  encodeHttpMessage,
  type HttpHeaders,
} from "@/src/domain/dlna/httpMessage";
import {
  isHlsPlaylist,
  replacePlaylistUrls,
} from "@/src/domain/media/hlsPlaylist";

import type { RemoteResource } from "./fetchFromOffset";
import type { HttpConnection } from "../../dlna/createHttpConnection";

const MAXIMUM_PLAYLIST_BYTES = 8 * 1024 * 1024;

const encodeResponseHead = (status: string, headers: HttpHeaders): Uint8Array =>
  encodeHttpMessage(`HTTP/1.1 ${status}`, { ...headers, Connection: "close" });

const encodeMediaHead = (
  { isPartial, sizeBytes }: RemoteResource,
  startOffset: number,
): Uint8Array => {
  if (sizeBytes === null) return encodeResponseHead("200 OK", {});
  if (!isPartial)
    return encodeResponseHead("200 OK", { "Content-Length": sizeBytes });
  return encodeResponseHead("206 Partial Content", {
    "Content-Length": sizeBytes - startOffset,
    "Content-Range": `bytes ${startOffset}-${sizeBytes - 1}/${sizeBytes}`,
  });
};

const readPlaylist = async (
  firstChunk: Uint8Array,
  laterChunks: AsyncIterable<Uint8Array>,
): Promise<string> => {
  const chunks = [firstChunk];
  let byteCount = firstChunk.length;
  for await (const chunk of laterChunks) {
    byteCount += chunk.length;
    if (byteCount > MAXIMUM_PLAYLIST_BYTES)
      throw new Error(`Playlist exceeds ${MAXIMUM_PLAYLIST_BYTES} bytes`);
    chunks.push(chunk);
  }
  return new TextDecoder().decode(concatBytes(...chunks));
};

/** Writes `resource` as an HTTP response. The URLs in an HLS playlist pass through `getRelayUrl`. */
export const relayResource = async (
  connection: HttpConnection,
  resource: RemoteResource,
  startOffset: number,
  getRelayUrl: (url: string) => string,
): Promise<void> => {
  const firstChunk = (await resource.chunks.next()).value ?? new Uint8Array(0);

  if (startOffset === 0 && isHlsPlaylist(firstChunk)) {
    const playlist = await readPlaylist(firstChunk, resource.chunks);
    const body = new TextEncoder().encode(
      replacePlaylistUrls(playlist, resource.url, getRelayUrl),
    );
    const head = encodeResponseHead("200 OK", {
      "Content-Length": body.length,
    });
    return connection.writeBytes(concatBytes(head, body));
  }

  await connection.writeBytes(
    concatBytes(encodeMediaHead(resource, startOffset), firstChunk),
  );
  for await (const chunk of resource.chunks) await connection.writeBytes(chunk);
};
