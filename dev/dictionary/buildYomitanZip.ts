import type { YomitanTermRow } from "@/src/data/yomitan";
import { strToU8, zipSync } from "fflate";
import chunk from "lodash/chunk";
import mapValues from "lodash/mapValues";

const ROWS_PER_BANK = 10_000;

type TermFields = {
  reading?: string;
  tags?: string;
  wordClasses?: string;
  score?: number;
};

export const buildTermRow = (
  headword: string,
  definitions: unknown[],
  { reading = "", tags = "", wordClasses = "", score = 0 }: TermFields = {},
): YomitanTermRow => [
  headword,
  reading,
  tags,
  wordClasses,
  score,
  definitions,
  0,
  "",
];

/** Zips `files` by path. A string is written verbatim, and any other value as JSON. */
export const buildZip = (
  files: Record<string, unknown>,
  level: 0 | 6 = 6,
): Buffer =>
  Buffer.from(
    zipSync(
      mapValues(files, (content) =>
        strToU8(
          typeof content === "string" ? content : JSON.stringify(content),
        ),
      ),
      { level },
    ),
  );

/** `indexFields` overrides fields of index.json, such as `title` and `sourceLanguage`. */
export const buildYomitanZip = (
  rows: unknown[],
  indexFields: Record<string, unknown> = {},
): Buffer =>
  buildZip({
    ...Object.fromEntries(
      chunk(rows, ROWS_PER_BANK).map((bank, index) => [
        `term_bank_${index + 1}.json`,
        bank,
      ]),
    ),
    "index.json": {
      title: "Test dictionary",
      revision: "1",
      format: 3,
      ...indexFields,
    },
  });
