import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import sumBy from "lodash/sumBy";

import type { Dictionary } from "@/src/data/dictionary";

import {
  buildHashIndex,
  type KeyLocation,
  packKeyLocations,
} from "./hashIndex";
import { createTermKey, listSpellings } from "./termKeys";
import { UserFacingError } from "../../errors";
import type { ImportedTerm } from "../archive/convertTermRow";
import {
  assertDictionaryLimit,
  MAX_KEY_COUNT,
  MAX_STORED_BYTES,
} from "../limits";

type DictionaryFileSummary = Pick<
  Dictionary,
  "termCount" | "hasWordClasses" | "sizeBytes" | "indexLayout"
>;

const encodeBatch = (
  batch: ImportedTerm[],
  fileOffset: number,
): { bytes: Uint8Array; keyLocations: KeyLocation[] } => {
  const encodedTerms = batch.map(({ term }) =>
    utf8fromStringLoose(JSON.stringify(term)),
  );
  const bytes = new Uint8Array(sumBy(encodedTerms, "length"));
  const keyLocations: KeyLocation[] = [];
  let offset = fileOffset;
  batch.forEach(({ term, wordClasses }, index) => {
    const { length } = encodedTerms[index];
    bytes.set(encodedTerms[index], offset - fileOffset);
    for (const spelling of listSpellings(term)) {
      for (const wordClass of [null, ...wordClasses])
        keyLocations.push({
          key: createTermKey(spelling, wordClass),
          offset,
          length,
        });
    }
    offset += length;
  });
  return { bytes, keyLocations };
};

/** Writes each term as JSON, then the hash index. Only the index accumulates in memory. */
export const writeDictionaryFile = async (
  termBatches: AsyncIterable<ImportedTerm[]>,
  writeBytes: (bytes: Uint8Array) => Promise<void>,
): Promise<DictionaryFileSummary> => {
  const packedBatches: Uint32Array[] = [];
  let offset = 0;
  let keyCount = 0;
  let termCount = 0;
  let hasWordClasses = false;

  for await (const batch of termBatches) {
    const { bytes, keyLocations } = encodeBatch(batch, offset);
    offset += bytes.length;
    keyCount += keyLocations.length;
    termCount += batch.length;
    hasWordClasses ||= batch.some(({ wordClasses }) => wordClasses.length > 0);
    assertDictionaryLimit(offset, MAX_STORED_BYTES);
    assertDictionaryLimit(keyCount, MAX_KEY_COUNT);
    packedBatches.push(packKeyLocations(keyLocations));
    await writeBytes(bytes);
  }
  if (termCount === 0) {
    throw new UserFacingError(
      "This dictionary has no word meanings. Frequency, pitch and kanji lists aren't supported.",
    );
  }

  const indexBytes = buildHashIndex(packedBatches);
  await writeBytes(indexBytes);
  return {
    termCount,
    hasWordClasses,
    sizeBytes: offset + indexBytes.length,
    indexLayout: { offset, keyCount },
  };
};
