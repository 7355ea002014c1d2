/** JMdict's codes for ichidan verbs, godan verbs, 来る, する and i-adjectives. */
export const WORD_CLASSES = ["v1", "v5", "vk", "vs", "adj-i"] as const;

export type WordClass = (typeof WORD_CLASSES)[number];

/** A possible headword of an inflected form. Only a dictionary can confirm that it exists. */
export type LemmaCandidate = {
  spelling: string;
  /** The class that the headword must have; null when any will do. */
  wordClass: WordClass | null;
  /** A description for the learner, such as "polite past". */
  inflection: string;
};
