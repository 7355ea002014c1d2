import { and, eq, notExists, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { createHash } from "node:crypto";
import { readFile, stat } from "node:fs/promises";
import path from "node:path";

import type { Database } from "../database/connection";
import { lessonFileChunks, lessonFiles, lessons } from "../database/schema";

/** Both offsets are inclusive, as in a Range header. */
export type ByteRange = { start: number; end: number };

/** Stored chunks are addressed by this size, so changing it requires a migration. */
const CHUNK_BYTES = 256 * 1024;
const MAX_FILE_BYTES = 200_000_000;

/** The files are served from the web app's origin, so types that can run scripts are excluded. */
const ALLOWED_EXTENSION_PATTERN = /^\.(mp4|webm|m4a|mp3|ogg|jpe?g|png|webp)$/;

/**
 * Copies a file into the database, the only storage that instances share, and returns its name.
 * Identical content is stored once.
 */
export const storeLessonFile = async (
  database: Database,
  filePath: string,
): Promise<string> => {
  const extension = path.extname(filePath).toLowerCase();
  if (!ALLOWED_EXTENSION_PATTERN.test(extension)) {
    throw new Error(`${filePath} has the unsupported extension "${extension}"`);
  }
  const { size } = await stat(filePath);
  if (size === 0 || size > MAX_FILE_BYTES) {
    throw new Error(
      `${filePath} has ${size} bytes; expected 1 to ${MAX_FILE_BYTES}`,
    );
  }

  const bytes = await readFile(filePath);
  const name = createHash("sha256").update(bytes).digest("hex") + extension;
  if ((await findFileLength(database, name)) !== undefined) return name;

  await database.insert(lessonFiles).values({ name, byteLength: bytes.length });
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    await database.insert(lessonFileChunks).values({
      fileName: name,
      chunkIndex: offset / CHUNK_BYTES,
      bytes: bytes.subarray(offset, offset + CHUNK_BYTES),
    });
  }
  return name;
};

export const findFileLength = async (
  database: Database,
  fileName: string,
): Promise<number | undefined> => {
  const files = await database
    .select()
    .from(lessonFiles)
    .where(eq(lessonFiles.name, fileName));
  return files.at(0)?.byteLength;
};

/** Runs one query for each chunk, so a slow client holds no database connection. */
export async function* readFileRange(
  database: Database,
  fileName: string,
  { start, end }: ByteRange,
): AsyncGenerator<Buffer> {
  const firstIndex = Math.floor(start / CHUNK_BYTES);
  const lastIndex = Math.floor(end / CHUNK_BYTES);
  for (let chunkIndex = firstIndex; chunkIndex <= lastIndex; chunkIndex++) {
    const [{ bytes }] = await database
      .select({ bytes: lessonFileChunks.bytes })
      .from(lessonFileChunks)
      .where(
        and(
          eq(lessonFileChunks.fileName, fileName),
          eq(lessonFileChunks.chunkIndex, chunkIndex),
        ),
      );
    const offset = chunkIndex * CHUNK_BYTES;
    yield bytes.subarray(Math.max(start - offset, 0), end + 1 - offset);
  }
}

export const deleteUnreferencedFiles = async (
  database: Database,
): Promise<void> => {
  const isAbsentFrom = (column: PgColumn): SQL =>
    notExists(
      database
        .select({ id: lessons.id })
        .from(lessons)
        .where(eq(column, lessonFiles.name)),
    );
  // One subquery with OR would make PostgreSQL compare every file with every lesson.
  await database
    .delete(lessonFiles)
    .where(
      and(isAbsentFrom(lessons.mediaRef), isAbsentFrom(lessons.thumbnailRef)),
    );
};
