import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import chunk from "lodash/chunk";
import compact from "lodash/compact";
import groupBy from "lodash/groupBy";
import takeWhile from "lodash/takeWhile";
import unionBy from "lodash/unionBy";
import uniq from "lodash/uniq";
import { z } from "zod";

import {
  type CachedTranslation,
  cachedTranslationSchema,
} from "@/src/data/translationCache";
import type { LanguagePair } from "@/src/domain/translate/languageMatching";
import type { Translations } from "@/src/domain/translate/segments";

import type { Database } from "../database";

// The first byte of a key selects one of 256 buckets. Each bucket is a document, newest entry first.
const BUCKET_PREFIX = "translation-cache/";
const KEY_BYTE_COUNT = 8;
const MAX_BUCKET_JSON_LENGTH = 24_000;

// Caching a line rewrites its whole bucket, so a track's batches first go to a journal, one document each.
const JOURNAL_PREFIX = "translation-journal/";
/** SQLite before 3.32, as on Android 11, accepts 999 parameters in a statement. */
const MAX_DELETIONS_PER_TRANSACTION = 500;

const entriesSchema = z.array(cachedTranslationSchema);

const createKey = (text: string, { source, target }: LanguagePair): string =>
  bytesToHex(
    sha256(utf8ToBytes(`${source} ${target} ${text}`)).subarray(
      0,
      KEY_BYTE_COUNT,
    ),
  );

const createEntries = (
  languages: LanguagePair,
  translations: Translations,
): CachedTranslation[] =>
  [...translations].map(([text, result]) => ({
    key: createKey(text, languages),
    text,
    target: languages.target,
    result,
  }));

const getBucketName = (key: string): string => BUCKET_PREFIX + key.slice(0, 2);

const loadEntries = async (
  database: Database,
  names: string[],
): Promise<CachedTranslation[]> =>
  compact(await database.loadDocuments(names, entriesSchema)).flat();

const loadBuckets = (
  database: Database,
  keys: readonly string[],
): Promise<CachedTranslation[]> =>
  loadEntries(database, uniq(keys.map(getBucketName)));

const evictOldestEntries = (
  bucket: CachedTranslation[],
): CachedTranslation[] => {
  let jsonLength = 0;
  return takeWhile(bucket, (entry) => {
    jsonLength += JSON.stringify(entry).length;
    return jsonLength <= MAX_BUCKET_JSON_LENGTH;
  });
};

const addToBuckets = async (
  database: Database,
  entries: CachedTranslation[],
): Promise<void> => {
  const storedEntries = await loadBuckets(
    database,
    entries.map(({ key }) => key),
  );
  const buckets = groupBy(unionBy(entries, storedEntries, "key"), ({ key }) =>
    getBucketName(key),
  );
  await database.runTransaction((transaction) => {
    for (const [name, bucket] of Object.entries(buckets))
      transaction.putDocument(name, evictOldestEntries(bucket));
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
  for (const { key, text, result } of await loadBuckets(database, [...keys])) {
    if (keys.has(key)) translations.set(text, result);
  }
  return translations;
};

export const cacheTranslations = (
  database: Database,
  languages: LanguagePair,
  translations: Translations,
): Promise<void> =>
  addToBuckets(database, createEntries(languages, translations));

/** Stores a non-empty `batch` durably. Lookups find it after `mergeJournal`. */
export const appendToJournal = (
  database: Database,
  languages: LanguagePair,
  batch: Translations,
): Promise<void> => {
  const entries = createEntries(languages, batch);
  return database.runTransaction((transaction) =>
    transaction.putDocument(JOURNAL_PREFIX + entries[0].key, entries),
  );
};

/** Moves the journal's entries to their buckets. Repeating an interrupted call is safe. */
export const mergeJournal = async (database: Database): Promise<void> => {
  const names = database.listDocumentNames(JOURNAL_PREFIX);
  if (names.length === 0) return;
  await addToBuckets(database, await loadEntries(database, names));
  for (const chunkNames of chunk(names, MAX_DELETIONS_PER_TRANSACTION)) {
    await database.runTransaction((transaction) => {
      for (const name of chunkNames) transaction.deleteDocument(name);
    });
  }
};
