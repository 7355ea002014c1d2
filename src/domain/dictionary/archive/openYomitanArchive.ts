import { utf8toStringLoose } from "@exodus/bytes/utf8.js";
import { concatBytes } from "@noble/hashes/utils.js";
import minBy from "lodash/minBy";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import { z } from "zod";

import type { Dictionary } from "@/src/data/dictionary";
import {
  yomitanIndexSchema,
  yomitanTagRowSchema,
  type YomitanTermRow,
  yomitanTermRowSchema,
  yomitanTermRowV1Schema,
} from "@/src/data/yomitan";

import {
  convertTermRow,
  type ImportedTerm,
  truncateText,
} from "./convertTermRow";
import { splitJsonArray } from "./splitJsonArray";
import { streamZipEntry } from "./streamZipEntry";
import { readZipDirectory, type ZipEntry } from "./zipDirectory";
import type { TaskOptions } from "../../cancellation";
import { UserFacingError } from "../../errors";
import type { ByteReader } from "../../files/byteReader";
import { normalizeLanguageTag } from "../../text/normalizeLanguageTag";
import { CorruptDictionaryError, NotADictionaryError } from "../errors";
import {
  assertDictionaryLimit,
  MAX_ARCHIVE_BYTES,
  MAX_COMPRESSION_RATIO,
  MAX_JSON_VALUE_BYTES,
  MAX_LABEL_LENGTH,
  MAX_MEANING_LENGTH,
  MAX_TAG_COUNT,
  MAX_TERM_COUNT,
  MAX_UNPACKED_BYTES,
} from "../limits";
import { parseJson } from "../parseJson";

// An archive that was unpacked and zipped again has its files inside a directory.
const INDEX_PATH = /(?:^|\/)index\.json$/;
const TERM_BANK_PATH = /(?:^|\/)term_bank_(\d+)\.json$/;
const TAG_BANK_PATH = /(?:^|\/)tag_bank_(\d+)\.json$/;
const SUPPORTED_FORMATS = [1, 2, 3];

type YomitanArchive = {
  metadata: Pick<Dictionary, "title" | "attribution" | "language">;
  termBatches: AsyncIterable<ImportedTerm[]>;
};

const listBanks = (entries: ZipEntry[], pathPattern: RegExp): ZipEntry[] =>
  sortBy(
    entries.filter(({ path }) => pathPattern.test(path)),
    ({ path }) => Number(pathPattern.exec(path)?.[1]),
  );

const assertSafeSizes = (entries: ZipEntry[], archiveBytes: number): void => {
  // The sum exceeds the archive's size only when entries overlap.
  if (sumBy(entries, "compressedBytes") > archiveBytes)
    throw new CorruptDictionaryError();
  assertDictionaryLimit(
    sumBy(entries, "unpackedBytes"),
    Math.min(MAX_UNPACKED_BYTES, archiveBytes * MAX_COMPRESSION_RATIO),
  );
};

const readIndex = async (
  reader: ByteReader,
  entries: ZipEntry[],
): Promise<z.infer<typeof yomitanIndexSchema>> => {
  const entry = minBy(
    entries.filter(({ path }) => INDEX_PATH.test(path)),
    ({ path }) => path.length,
  );
  if (!entry) throw new NotADictionaryError();
  assertDictionaryLimit(entry.unpackedBytes, MAX_JSON_VALUE_BYTES);
  const chunks: Uint8Array[] = [];
  for await (const chunk of streamZipEntry(reader, entry)) chunks.push(chunk);
  return parseJson(
    utf8toStringLoose(concatBytes(...chunks)),
    yomitanIndexSchema,
  );
};

type BankOptions<Row> = Pick<TaskOptions, "onProgress"> & {
  rowSchema: z.ZodType<Row>;
  maxRowCount: number;
};

async function* streamRows<Row>(
  reader: ByteReader,
  banks: ZipEntry[],
  { rowSchema, maxRowCount, onProgress }: BankOptions<Row>,
): AsyncGenerator<Row[]> {
  const totalBytes = sumBy(banks, "unpackedBytes");
  let completedBytes = 0;
  async function* streamBank(bank: ZipEntry): AsyncGenerator<Uint8Array> {
    for await (const chunk of streamZipEntry(reader, bank)) {
      yield chunk;
      completedBytes += chunk.length;
      onProgress?.(completedBytes / totalBytes);
    }
  }

  // z.array(rowSchema) would allocate issues for every invalid row instead of stopping at the first.
  const rowsSchema = z
    .array(z.unknown())
    .transform((rows) => rows.map((row) => rowSchema.parse(row)));
  let rowCount = 0;
  for (const bank of banks) {
    for await (const json of splitJsonArray(streamBank(bank))) {
      const rows = parseJson(json, rowsSchema);
      rowCount += rows.length;
      assertDictionaryLimit(rowCount, maxRowCount);
      yield rows;
    }
  }
}

/** Maps part-of-speech abbreviations, such as "vt", to their descriptions. */
const readTagLabels = async (
  reader: ByteReader,
  entries: ZipEntry[],
): Promise<Map<string, string>> => {
  const labels = new Map<string, string>();
  const rowBatches = streamRows(reader, listBanks(entries, TAG_BANK_PATH), {
    rowSchema: yomitanTagRowSchema,
    maxRowCount: MAX_TAG_COUNT,
  });
  for await (const rows of rowBatches) {
    for (const [name, category, , description] of rows) {
      const isShort = name.length + description.length <= MAX_LABEL_LENGTH;
      if (category === "partOfSpeech" && description !== "" && isShort)
        labels.set(name, description);
    }
  }
  return labels;
};

async function* convertRowBatches(
  rowBatches: AsyncIterable<YomitanTermRow[]>,
  tagLabels: ReadonlyMap<string, string>,
): AsyncGenerator<ImportedTerm[]> {
  for await (const rows of rowBatches)
    yield rows
      .map((row) => convertTermRow(row, tagLabels))
      .filter((term) => term !== null);
}

/** Validates the archive's sizes and index. Terms are read while `termBatches` is iterated. */
export const openYomitanArchive = async (
  reader: ByteReader,
  onProgress: TaskOptions["onProgress"],
): Promise<YomitanArchive> => {
  assertDictionaryLimit(reader.sizeBytes, MAX_ARCHIVE_BYTES);
  const entries = await readZipDirectory(reader);
  assertSafeSizes(entries, reader.sizeBytes);
  const index = await readIndex(reader, entries);
  const format = index.format ?? index.version;
  if (format === undefined) throw new NotADictionaryError();
  if (!SUPPORTED_FORMATS.includes(format))
    throw new UserFacingError(
      "Cuewren can't read this version of Yomitan's format yet",
    );

  const rowBatches = streamRows<YomitanTermRow>(
    reader,
    listBanks(entries, TERM_BANK_PATH),
    {
      rowSchema: format === 1 ? yomitanTermRowV1Schema : yomitanTermRowSchema,
      maxRowCount: MAX_TERM_COUNT,
      onProgress,
    },
  );
  return {
    metadata: {
      title: truncateText(index.title, MAX_LABEL_LENGTH),
      attribution: truncateText(index.attribution ?? "", MAX_MEANING_LENGTH),
      language: normalizeLanguageTag(index.sourceLanguage),
    },
    termBatches: convertRowBatches(
      rowBatches,
      await readTagLabels(reader, entries),
    ),
  };
};
