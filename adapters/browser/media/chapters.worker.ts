import { expose } from "comlink";

import { MAX_CHAPTER_COUNT } from "@/src/data/chapter";
import { readMatroskaChapters } from "@/src/domain/embedded-subtitles/matroska/readMatroskaChapters";
import type { ChapterMarker } from "@/src/domain/media/chapters";
import type { Container } from "@/src/domain/media/mediaProbe";

import { createBlobReader } from "../files/createBlobReader";

const readTaggedChapters = async (file: Blob): Promise<ChapterMarker[]> => {
  const { parseBlob } = await import("music-metadata");
  // A slice has no MIME type, so the parser is chosen by content and not by the file's extension.
  const { common } = await parseBlob(file.slice(), {
    includeChapters: true,
    maxChapterCount: MAX_CHAPTER_COUNT,
    skipCovers: true,
    skipPostHeaders: true,
  });
  return (common.chapters ?? []).map(({ start, timeScale = 1, title }) => ({
    startMs: (start / timeScale) * 1000,
    title,
  }));
};

const chaptersApi = {
  /** music-metadata does not read Matroska's chapters. */
  readChapters: (file: Blob, container: Container): Promise<ChapterMarker[]> =>
    container === "matroska"
      ? readMatroskaChapters(createBlobReader(file))
      : readTaggedChapters(file),
};

export type ChaptersApi = typeof chaptersApi;

expose(chaptersApi);
