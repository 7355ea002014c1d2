const MIN_STEM_LENGTH = 2;

/**
 * Lists are space-separated, and "-" is the empty ending. All text is spelled as
 * `normalizeSpelling` returns it: lower case, without stress accents.
 */
export type SuffixGrammar = {
  /** Maps a list of headword endings to the inflected endings that replace them. */
  endings: Record<string, string>;
  /** Maps a headword to its irregular forms. */
  irregularForms: Record<string, string>;
  /** Each converts an inflected stem to the headword's stem. */
  stemChanges: [pattern: RegExp, replacement: string][];
  /** Matches the pronouns or contractions that attach to the end of a word. */
  enclitic?: RegExp;
};

const splitList = (list: string): string[] =>
  list.split(" ").map((item) => (item === "-" ? "" : item));

const listIrregularLemmas = (
  word: string,
  { irregularForms }: SuffixGrammar,
): string[] =>
  Object.keys(irregularForms).filter((lemma) =>
    splitList(irregularForms[lemma]).includes(word),
  );

const listRegularLemmas = (
  word: string,
  { endings, stemChanges }: SuffixGrammar,
): string[] => {
  const analyses = Object.entries(endings).flatMap(
    ([lemmaEndings, inflectedEndings]) =>
      splitList(inflectedEndings)
        .filter((ending) => word.endsWith(ending))
        .map((ending) => word.slice(0, word.length - ending.length))
        .filter((stem) => stem.length >= MIN_STEM_LENGTH)
        .flatMap((stem) =>
          splitList(lemmaEndings).map((lemmaEnding) => ({ stem, lemmaEnding })),
        ),
  );
  return [
    ...analyses.map(({ stem, lemmaEnding }) => stem + lemmaEnding),
    ...stemChanges.flatMap(([pattern, replacement]) =>
      analyses.map(
        ({ stem, lemmaEnding }) =>
          stem.replace(pattern, replacement) + lemmaEnding,
      ),
    ),
  ];
};

/** Lists possible headwords of the normalized `word`: irregular forms first, changed stems last. */
export const deinflectBySuffix = (
  word: string,
  grammar: SuffixGrammar,
): string[] => {
  const bareWord = grammar.enclitic ? word.replace(grammar.enclitic, "") : word;
  const lemmas = [...new Set([word, bareWord])].flatMap((form) => [
    ...listIrregularLemmas(form, grammar),
    form,
    ...listRegularLemmas(form, grammar),
  ]);
  return [...new Set(lemmas)].filter((lemma) => lemma !== word && lemma !== "");
};
