import { createReadStream } from "node:fs";
import path from "node:path";

import type { CueContent } from "@/src/data/cue";
import {
  assertWithinLimit,
  MAX_SUBTITLE_BYTES,
} from "@/src/domain/subtitles/limits";
import { parseSubtitleFile } from "@/src/domain/subtitles/parseSubtitleFile";

import { isHttpUrl } from "./lessonManifest";

const DOWNLOAD_TIMEOUT_MS = 30_000;

const openDownload = async (
  url: string,
): Promise<AsyncIterable<Uint8Array>> => {
  const response = await fetch(url, {
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (!response.ok || !response.body) {
    throw new Error(`GET returned status ${response.status}`);
  }
  return response.body;
};

const readSubtitleBytes = async (
  stream: AsyncIterable<Uint8Array>,
): Promise<Uint8Array> => {
  const chunks: Uint8Array[] = [];
  let byteLength = 0;
  for await (const chunk of stream) {
    byteLength += chunk.length;
    assertWithinLimit(byteLength, MAX_SUBTITLE_BYTES);
    chunks.push(chunk);
  }
  return new Uint8Array(Buffer.concat(chunks));
};

/** Parses the subtitles at `location`: an http(s) URL, or a path relative to `manifestDirectory`. */
export const loadLessonCues = async (
  location: string,
  manifestDirectory: string,
  mediaDurationMs: number,
): Promise<CueContent[]> => {
  try {
    const stream = isHttpUrl(location)
      ? await openDownload(location)
      : createReadStream(path.resolve(manifestDirectory, location));
    return parseSubtitleFile(await readSubtitleBytes(stream), mediaDurationMs)
      .cues;
  } catch (cause) {
    throw new Error(`Cannot load subtitles from ${location}`, { cause });
  }
};
