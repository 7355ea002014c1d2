import { utf8toStringLoose } from "@exodus/bytes/utf8.js";
import { concatBytes } from "@noble/hashes/utils.js";

import { assertDictionaryLimit, MAX_JSON_VALUE_BYTES } from "../limits";

const QUOTE = 0x22;
const COMMA = 0x2c;
const BACKSLASH = 0x5c;
const OPEN_BRACKET = 0x5b;
const CLOSE_BRACKET = 0x5d;
const OPEN_BRACE = 0x7b;
const CLOSE_BRACE = 0x7d;

/** The returned function takes consecutive chunks and finds the last top-level comma in each, or -1. */
const createSeparatorScanner = (): ((chunk: Uint8Array) => number) => {
  let depth = 0;
  let isInString = false;
  let isEscaped = false;
  return (chunk) => {
    let separatorIndex = -1;
    const { length } = chunk;
    for (let index = 0; index < length; index++) {
      const byte = chunk[index];
      if (isEscaped) isEscaped = false;
      else if (byte === QUOTE) isInString = !isInString;
      else if (isInString) isEscaped = byte === BACKSLASH;
      else if (byte === OPEN_BRACKET || byte === OPEN_BRACE) depth++;
      else if (byte === CLOSE_BRACKET || byte === CLOSE_BRACE) depth--;
      else if (byte === COMMA && depth === 1) separatorIndex = index;
    }
    return separatorIndex;
  };
};

/** Splits one streamed JSON array into short JSON arrays, so that memory use is independent of its size. */
export async function* splitJsonArray(
  chunks: AsyncIterable<Uint8Array>,
): AsyncGenerator<string> {
  const findLastSeparator = createSeparatorScanner();
  let pendingBytes: Uint8Array = new Uint8Array();
  // The first part has the source's own opening bracket, and the last part its closing bracket.
  let prefix = "";
  for await (const chunk of chunks) {
    const separatorIndex = findLastSeparator(chunk);
    if (separatorIndex === -1) {
      pendingBytes = concatBytes(pendingBytes, chunk);
      assertDictionaryLimit(pendingBytes.length, MAX_JSON_VALUE_BYTES);
      continue;
    }
    const elementBytes = concatBytes(
      pendingBytes,
      chunk.subarray(0, separatorIndex),
    );
    yield `${prefix}${utf8toStringLoose(elementBytes)}]`;
    prefix = "[";
    pendingBytes = chunk.subarray(separatorIndex + 1);
  }
  yield prefix + utf8toStringLoose(pendingBytes);
}
