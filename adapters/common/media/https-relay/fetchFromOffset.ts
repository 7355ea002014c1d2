/** expo/fetch has no back-pressure: it buffers a whole response in memory, so each one must be small. */
const RANGE_BYTES = 4 * 1024 * 1024;
/** The limit for a server that ignores the Range header. */
const MAXIMUM_RESPONSE_BYTES = 256 * 1024 * 1024;
const PARTIAL_CONTENT = 206;

export type RemoteResource = {
  /** The URL after redirects. */
  url: string;
  /** False when the server ignored the Range header, so that `chunks` starts at offset 0. */
  isPartial: boolean;
  /** The size of the whole resource, or null when the server does not state it. */
  sizeBytes: number | null;
  chunks: AsyncGenerator<Uint8Array, void>;
};

const fetchRange = async (
  url: string,
  offset: number,
  signal: AbortSignal,
): Promise<Response> => {
  const response = await fetch(url, {
    signal,
    headers: {
      Range: `bytes=${offset}-${offset + RANGE_BYTES - 1}`,
      "Accept-Encoding": "identity",
    },
  });
  const isExpectedStatus =
    offset === 0 ? response.ok : response.status === PARTIAL_CONTENT;
  if (!isExpectedStatus)
    throw new Error(`Received status ${response.status} for offset ${offset}`);
  if (Number(response.headers.get("content-length")) > MAXIMUM_RESPONSE_BYTES)
    throw new Error(`Response exceeds ${MAXIMUM_RESPONSE_BYTES} bytes`);
  return response;
};

const getSizeBytes = ({ status, headers }: Response): number | null => {
  const size =
    status === PARTIAL_CONTENT
      ? headers.get("content-range")?.split("/")[1]
      : headers.get("content-length");
  return Number(size) || null;
};

async function* readBody({ body }: Response): AsyncGenerator<Uint8Array, void> {
  const reader = body?.getReader();
  while (reader) {
    const { done, value } = await reader.read();
    if (done) return;
    yield value;
  }
}

/** Reads `url` from `startOffset` to its end. The next range is requested once the previous one is consumed. */
export const fetchFromOffset = async (
  url: string,
  startOffset: number,
  signal: AbortSignal,
): Promise<RemoteResource> => {
  const firstResponse = await fetchRange(url, startOffset, signal);
  const isPartial = firstResponse.status === PARTIAL_CONTENT;
  const sizeBytes = getSizeBytes(firstResponse);
  if (isPartial && sizeBytes === null)
    throw new Error("Content-Range does not state the resource's size");

  async function* readChunks(): AsyncGenerator<Uint8Array, void> {
    let response = firstResponse;
    let offset = startOffset;
    while (true) {
      const rangeStartOffset = offset;
      for await (const chunk of readBody(response)) {
        offset += chunk.length;
        yield chunk;
      }
      if (sizeBytes === null || offset >= sizeBytes) return;
      if (offset === rangeStartOffset)
        throw new Error(`Received an empty body for offset ${offset}`);
      response = await fetchRange(firstResponse.url, offset, signal);
    }
  }

  return { url: firstResponse.url, isPartial, sizeBytes, chunks: readChunks() };
};
