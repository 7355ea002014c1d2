import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import groupBy from "lodash/groupBy";
import takeWhile from "lodash/takeWhile";
import unionBy from "lodash/unionBy";
import { z } from "zod";

import {
  type CachedTranslation,
  cachedTranslationSchema,
} from "@/src/data/translationCache";
import type { LanguagePair } from "@/src/domain/translate/languageMatching";
import type { Translations } from "@/src/domain/translate/segments";

import type { Database } from "../database";

// The first byte of a key selects one of 256 buckets. Each bucket is a document, newest entry first.
const DOCUMENT_PREFIX = "translation-cache/";
const KEY_BYTE_COUNT = 8;
const MAX_BUCKET_JSON_LENGTH = 24_000;

const bucketSchema = z.array(cachedTranslationSchema);

const createKey = (text: string, { source, target }: LanguagePair): string =>
  bytesToHex(
    sha256(utf8ToBytes(`${source} ${target} ${text}`)).subarray(
      0,
      KEY_BYTE_COUNT,
    ),
  );

const getBucketName = (key: string): string =>
  DOCUMENT_PREFIX + key.slice(0, 2);

const loadBucket = async (
  database: Database,
  name: string,
): Promise<CachedTranslation[]> =>
  (await database.loadDocument(name, bucketSchema)) ?? [];

const evictOldestEntries = (
  bucket: CachedTranslation[],
): CachedTranslation[] => {
  let jsonLength = 0;
  return takeWhile(bucket, (entry) => {
    jsonLength += JSON.stringify(entry).length;
    return jsonLength <= MAX_BUCKET_JSON_LENGTH;
  });
};

/** Returns the translations of those `texts` that are cached. Reads only the buckets of `texts`. */
export const loadCachedTranslations = async (
  database: Database,
  languages: LanguagePair,
  texts: readonly string[],
): Promise<Map<string, string>> => {
  const keys = new Set(texts.map((text) => createKey(text, languages)));
  const translations = new Map<string, string>();
  for (const name of new Set([...keys].map(getBucketName))) {
    for (const { key, text, result } of await loadBucket(database, name)) {
      if (keys.has(key)) translations.set(text, result);
    }
  }
  return translations;
};

export const cacheTranslations = async (
  database: Database,
  languages: LanguagePair,
  translations: Translations,
): Promise<void> => {
  const entries = [...translations].map(([text, result]) => ({
    key: createKey(text, languages),
    text,
    target: languages.target,
    result,
  }));
  const entriesByBucket = groupBy(entries, ({ key }) => getBucketName(key));
  const buckets = new Map<string, CachedTranslation[]>();
  for (const [name, newEntries] of Object.entries(entriesByBucket)) {
    const storedEntries = await loadBucket(database, name);
    buckets.set(
      name,
      evictOldestEntries(unionBy(newEntries, storedEntries, "key")),
    );
  }
  await database.runTransaction((transaction) => {
    for (const [name, bucket] of buckets) transaction.putDocument(name, bucket);
  });
};
