import {
  FILE_PATH_PREFIX,
  type RangeRequest,
  type RangeResponse,
} from "./fileWorkerProtocol";

// TypeScript's WebWorker library conflicts with the DOM library, so the members in use are declared here.
type WorkerEvent = {
  request: Request;
  clientId: string;
  respondWith(response: Promise<Response>): void;
  waitUntil(promise: Promise<void>): void;
};
type Client = Pick<MessagePort, "postMessage">;
declare const self: {
  clients: {
    claim(): Promise<void>;
    get(clientId: string): Promise<Client | undefined>;
  };
  skipWaiting(): Promise<void>;
  addEventListener(type: string, listener: (event: WorkerEvent) => void): void;
};

const parseRangeRequest = ({ url, headers }: Request): RangeRequest => {
  const [, first, last] =
    /^bytes=(\d+)-(\d*)$/.exec(headers.get("Range") ?? "") ?? [];
  const offset = Number(first ?? 0);
  const length = last ? Number(last) - offset + 1 : Infinity;
  return { path: new URL(url).pathname, offset, length };
};

const requestRange = (
  client: Client,
  request: RangeRequest,
): Promise<RangeResponse> =>
  new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }) => resolve(data);
    client.postMessage(request, [port2]);
  });

/** Responds with the start of the requested range. The media element then requests the remainder. */
const createFileResponse = async (event: WorkerEvent): Promise<Response> => {
  const request = parseRangeRequest(event.request);
  const client = await self.clients.get(event.clientId);
  const range = client && (await requestRange(client, request));
  if (!range) return new Response(null, { status: 404 });
  const { bytes, sizeBytes } = range;
  if (bytes.length === 0) return new Response(null, { status: 416 });
  const lastOffset = request.offset + bytes.length - 1;
  return new Response(bytes as Uint8Array<ArrayBuffer>, {
    status: 206,
    headers: {
      "Accept-Ranges": "bytes",
      "Content-Length": String(bytes.length),
      "Content-Range": `bytes ${request.offset}-${lastOffset}/${sizeBytes}`,
    },
  });
};

self.addEventListener("install", (event) =>
  event.waitUntil(self.skipWaiting()),
);
self.addEventListener("activate", (event) =>
  event.waitUntil(self.clients.claim()),
);
self.addEventListener("fetch", (event) => {
  if (event.request.url.startsWith(location.origin + FILE_PATH_PREFIX))
    event.respondWith(createFileResponse(event));
});
