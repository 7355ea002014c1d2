import { existsSync, readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";

import { buildTermRow } from "@/dev/dictionary/buildYomitanZip";

const BASE64_DIGITS =
  "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/";

/** How FreeDict's edition of JMdict names each word class. */
const WORD_CLASS_NAMES = {
  v1: "(Ichidan verb",
  v5: "(Godan verb",
  vk: "(Kuru verb",
  vs: "(suru verb",
  "adj-i": "(keiyoushi)",
};

const parseDictdNumber = (digits: string) =>
  [...digits].reduce(
    (value, digit) => value * 64 + BASE64_DIGITS.indexOf(digit),
    0,
  );

const convertArticle = (headword: string, article: string) => {
  const meanings = article
    .trim()
    .split("\n")
    .slice(1)
    .map((line) => line.replace(/^\d+\. /, ""));
  const wordClasses = Object.keys(WORD_CLASS_NAMES).filter((wordClass) =>
    article.includes(WORD_CLASS_NAMES[wordClass]),
  );
  return buildTermRow(headword, meanings, {
    wordClasses: wordClasses.join(" "),
  });
};

/** Converts Debian's package for `languagePair`, such as "spa-eng", from dictd format to Yomitan rows. */
export const readFreeDictRows = (languagePair: string) => {
  const basePath = `/usr/share/dictd/freedict-${languagePair}`;
  if (!existsSync(`${basePath}.index`))
    throw new Error(
      `${basePath}.index is missing: install dict-freedict-${languagePair}`,
    );
  const articles = gunzipSync(readFileSync(`${basePath}.dict.dz`));
  return readFileSync(`${basePath}.index`, "utf8")
    .split("\n")
    .filter((line) => line !== "" && !line.startsWith("00database"))
    .map((line) => {
      const [headword, ...numbers] = line.split("\t");
      const [offset, length] = numbers.map(parseDictdNumber);
      return convertArticle(
        headword,
        articles.toString("utf8", offset, offset + length),
      );
    });
};
