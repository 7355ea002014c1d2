/**
 * A unit that no word boundary divides: Thai or Lao leading vowels, one character, then its marks,
 * following vowels, small kana and length marks.
 */
const CLUSTER =
  /[เ-ไເ-ໄ]*.[\p{M}ะาำๅະາຳゃゅょァィゥェォャュョー\uFF9E\uFF9F]*/gu;
const HAN_OR_HIRAGANA = /[\u3041-\u3096\u3400-\u9FFF\u{20000}-\u{323AF}]/u;
const KATAKANA = /^[\u30A1-\u30FC]/;
const SINGLE_LETTER = /^[\u3041-\u30FAก-ฮ]$/;
const JAPANESE_PARTICLE = /^[はがをにのでともへかねよだな]$/;
const MAX_WORD_CLUSTERS = 16;

/**
 * The split with the lowest total cost wins. Dictionaries list every kana and Thai consonant as a
 * word, but only Japanese particles commonly stand alone.
 */
const COSTS = { particle: 6, word: 10, singleLetter: 18, unknownCluster: 25 };

type Segment = { text: string; isKnown: boolean };

/** The cheapest split of a suffix of the text: its first segment and the cluster index after it. */
type Split = { cost: number; segment: Segment; nextIndex: number };

export const isSingleLetter = (text: string): boolean =>
  SINGLE_LETTER.test(text);

const getSegmentCost = ({ text, isKnown }: Segment): number => {
  if (JAPANESE_PARTICLE.test(text)) return COSTS.particle;
  if (!isKnown) return COSTS.unknownCluster;
  return isSingleLetter(text) ? COSTS.singleLetter : COSTS.word;
};

const findCheapestSegments = (
  clusters: string[],
  isWord: (text: string) => boolean,
): Segment[] => {
  const splits = new Array<Split>(clusters.length);
  for (let start = clusters.length - 1; start >= 0; start--) {
    const maxEnd = Math.min(clusters.length, start + MAX_WORD_CLUSTERS);
    for (let end = start + 1; end <= maxEnd; end++) {
      const text = clusters.slice(start, end).join("");
      const segment = { text, isKnown: isWord(text) };
      if (!segment.isKnown && end > start + 1) continue;
      const cost = getSegmentCost(segment) + (splits[end]?.cost ?? 0);
      // On a tie, the longer first word wins.
      if (cost <= (splits[start]?.cost ?? Infinity))
        splits[start] = { cost, segment, nextIndex: end };
    }
  }

  const segments: Segment[] = [];
  for (let index = 0; index < clusters.length; index = splits[index].nextIndex)
    segments.push(splits[index].segment);
  return segments;
};

/** Consecutive fragments are usually one name that the dictionary lacks. */
const isFragment = ({ text, isKnown }: Segment): boolean =>
  !HAN_OR_HIRAGANA.test(text) &&
  (!isKnown ||
    isSingleLetter(text) ||
    (KATAKANA.test(text) && text.length <= 2));

/** Splits Japanese, Chinese or Thai `text` into the words that `isWord` recognises and the remainders. */
export const segmentUnspacedText = (
  text: string,
  isWord: (text: string) => boolean,
): string[] => {
  const segments = findCheapestSegments(text.match(CLUSTER) ?? [], isWord);
  const words: string[] = [];
  segments.forEach((segment, index) => {
    if (index > 0 && isFragment(segment) && isFragment(segments[index - 1]))
      words[words.length - 1] += segment.text;
    else words.push(segment.text);
  });
  return words;
};
