import { MAX_CHAPTER_COUNT } from "@/src/data/chapter";

import {
  getChild,
  getStringChild,
  getUnsignedChild,
  listChildren,
} from "./ebml";
import { ELEMENT_ID } from "./elementIds";
import { openSegment, readTopLevelElement } from "./segment";
import type { ByteReader } from "../../files/byteReader";
import type { ChapterMarker } from "../../media/chapters";

const MAX_EDITION_COUNT = 100;
const NANOSECONDS_PER_MILLISECOND = 1_000_000;

const isDefaultEdition = (edition: Uint8Array): boolean =>
  getUnsignedChild(edition, ELEMENT_ID.editionFlagDefault) === 1;

const parseChapterAtom = (atom: Uint8Array): ChapterMarker => ({
  startMs:
    (getUnsignedChild(atom, ELEMENT_ID.chapterTimeStart) ?? 0) /
    NANOSECONDS_PER_MILLISECOND,
  title: getStringChild(
    getChild(atom, ELEMENT_ID.chapterDisplay),
    ELEMENT_ID.chapString,
  ),
});

/** Reads the top-level chapters of the default edition, or else of the first. */
export const readMatroskaChapters = async (
  reader: ByteReader,
): Promise<ChapterMarker[]> => {
  const segment = await openSegment(reader);
  if (!segment) return [];
  const editions = listChildren(
    await readTopLevelElement(segment, ELEMENT_ID.chapters),
    ELEMENT_ID.editionEntry,
    MAX_EDITION_COUNT,
  );
  const edition = editions.find(isDefaultEdition) ?? editions.at(0);
  if (!edition) return [];
  return listChildren(edition, ELEMENT_ID.chapterAtom, MAX_CHAPTER_COUNT).map(
    parseChapterAtom,
  );
};
